import { randomUUID } from 'node:crypto';
import { builtInId } from '../server/catalogue/built-in-id';
import { film, videoFile, videoPath } from '../test/videos';
import { expect, setOffline, test } from './fixtures';

const WIDE = { viewport: { width: 1280, height: 800 } };
const SIT_TO_STAND = builtInId('exercise', 'sit-to-stand');

const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).filter({ visible: true });

async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}: `))
    .last()
    .click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

async function pickFile(page, title, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, title).click();
  await (await chooser).setFiles(file);
}

async function expectPlaying(page) {
  const video = page.locator('video').filter({ visible: true });
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.2);
  expect(await video.evaluate((element) => element.muted)).toBe(true);
  return video;
}

const savedVideos = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('weight-loss-coaching-videos'));
    return result(database.transaction('videos').objectStore('videos').count());
  });

test('search forgives a typo, and filters by muscle and equipment', async ({ server, open }) => {
  const page = await open(await server.member());
  await page.goto('/app/exercises');
  await page.getByLabel('Search exercises').fill('sqaut');
  await expect(button(page, /^Goblet squat/)).toBeVisible();

  await choose(page, 'Equipment', 'Barbell');
  await expect(button(page, /^Goblet squat/)).toBeHidden();
  await expect(button(page, /squat.*Barbell/i).first()).toBeVisible();

  await choose(page, 'Muscle', 'Chest');
  await expect(page.getByText('No exercise matches')).toBeVisible();
});

test('a demonstration moves until it is paused', async ({ server, open }) => {
  const page = await open(await server.member());
  await page.goto(`/app/exercises/${SIT_TO_STAND}`);
  const isMoving = () =>
    page.locator('canvas').evaluate(async (canvas) => {
      const before = canvas.toDataURL();
      for (let frame = 0; frame < 20; frame++) await new Promise(requestAnimationFrame);
      return canvas.toDataURL() !== before;
    });
  await expect.poll(isMoving).toBe(true);
  await button(page, /^Pause/).click();
  await expect(button(page, /^Play/)).toBeVisible();
  await expect.poll(isMoving).toBe(false);
});

test('a search shows its best match, however far the list was scrolled', async ({ server, open }) => {
  const page = await open(await server.member());
  await page.goto('/app/exercises');
  const list = page.getByTestId('long-list');
  await list.getByRole('button').nth(20).scrollIntoViewIfNeeded();
  await expect(list.getByRole('button').first()).not.toBeInViewport();
  const count = list.getByText(/^\d+\sexercises$/);
  const before = await count.innerText();
  await page.getByLabel('Search exercises').fill('a');
  await expect(count).not.toHaveText(before);
  await expect(list.getByRole('button').first()).toBeInViewport();
});

test('a coach adds an exercise and gives it a video, which plays and seeks', async ({ server, open }) => {
  const page = await open(await server.coach(), WIDE);
  await page.goto('/app/exercises');
  await button(page, 'Add an exercise').click();
  await page.getByLabel('Title').fill('Tin-can press');
  await button(page, 'Save').click();
  await expect(page.getByText('Main muscle is needed.', { exact: true })).toBeVisible();
  await choose(page, 'Type of set', 'Reps');
  await choose(page, 'Movement', 'Overhead push');
  await choose(page, 'Main muscle', 'Shoulders');
  await page.getByLabel('Steps').fill('Hold a tin in each hand.\n\nPress up.');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tin-can press' })).toBeVisible();
  await expect(page.getByText('Press up.', { exact: true })).toBeVisible();

  await pickFile(page, 'Upload a video', {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('Not a film at all.'),
  });
  await expect(page.getByRole('alert')).toContainText('not a video that will play here. Use an MP4');

  await pickFile(page, 'Upload a video', videoPath('index-last.mp4'));
  const video = await expectPlaying(page);
  await expect(page.getByRole('alert')).toBeHidden();
  const landedAt = await video.evaluate((element) => {
    element.pause();
    element.currentTime = 2.5;
    return new Promise((resolve) => element.addEventListener('seeked', () => resolve(element.currentTime)));
  });
  expect(landedAt).toBeCloseTo(2.5);
});

test("a member downloads her plan's videos, plays one offline, and leaves none on signing out", async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  await film(server, coach, SIT_TO_STAND);
  const workouts = [{ dayIndex: 0, title: 'Legs', items: [{ exerciseId: SIT_TO_STAND, sets: 2, reps: 8 }] }];
  const template = await coach.post('/plan-templates', { title: 'Standing strong', weeks: 1, workouts });
  const { items } = await coach.post('/plan-assignments', {
    memberIds: [member.id],
    startDate: new Date().toLocaleDateString('sv', { timeZone: 'Europe/London' }),
    requestId: randomUUID(),
    templateId: template.id,
  });
  const page = await open(member);
  await page.goto(`/app/plans/${items[0].planId}`);
  await button(page, 'Download 0.1 MB').click();
  await expect(page.getByText('ready to watch offline')).toBeVisible();

  async function openExercise() {
    await button(page, /Legs/).first().click();
    await button(page, /^Sit to stand/).click();
  }
  async function backToPlan() {
    for (let step = 0; step < 2; step++) await button(page, 'Back').click();
  }

  await film(server, coach, SIT_TO_STAND, videoFile('quicktime.mov'));
  await expect(page.getByText('1 has a newer version.')).toBeVisible();
  await setOffline(page, true);
  await openExercise();
  await expect(page.getByText('The video needs a connection')).toBeVisible();
  await backToPlan();

  await setOffline(page, false);
  await button(page, 'Download 0.1 MB').click();
  await expect(page.getByText('ready to watch offline')).toBeVisible();
  await setOffline(page, true);
  await openExercise();
  await expectPlaying(page);
  expect(await savedVideos(page)).toBe(1);

  await setOffline(page, false);
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await expect.poll(() => savedVideos(page)).toBe(0);
});
