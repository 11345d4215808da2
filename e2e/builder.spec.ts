import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { addDays, localDate } from '../domain/calendar';
import { expect, setOffline, test } from './fixtures';

const DESK = { viewport: { width: 1280, height: 800 } };

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const box = (page, name) => page.getByRole('textbox', { name, exact: typeof name === 'string' });
const ownTemplates = async (coach) =>
  (await coach.get('/plan-templates')).items.filter(({ coachId }) => coachId);

async function exerciseIds(coach) {
  const { items } = await coach.get('/exercises');
  return Object.fromEntries(items.map(({ title, id }) => [title, id]));
}

/** With the keyboard alone, starting and ending in the search box. */
async function typeExercise(page, name, numbers = []) {
  await expect(page.getByLabel('Type to add an exercise')).toBeFocused();
  await page.keyboard.type(`${name}\n`);
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Sets, /);
  for (const [index, number] of numbers.entries()) {
    if (index > 0) await page.keyboard.press('Tab');
    await page.keyboard.insertText(number);
  }
  await page.keyboard.press('Enter');
}

async function pick(page, title) {
  await page.getByLabel('Search exercises').fill(title);
  await page.getByRole('dialog').getByText(title, { exact: true }).click();
}

test('a coach builds a 3-day, 12-week plan with progression by entering only its first week', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const page = await open(coach, DESK);
  await page.getByRole('tab', { name: 'Plans' }).click();
  await button(page, 'New plan').click();
  await box(page, 'Plan title').fill('Twelve strong weeks');

  await page.getByLabel('Type to add an exercise').click();
  await typeExercise(page, 'goblet sqat', ['3', '8', '12', '10', '90']);
  await typeExercise(page, 'wall push');
  await page.keyboard.press('Alt+ArrowDown');
  await page.keyboard.press('Alt+ArrowDown');
  await typeExercise(page, 'brisk walk', ['1', '20']);
  await button(page, /^Week 1, Day 1/).click();
  await button(page, 'Copy day').click();
  await page.getByRole('checkbox', { name: 'Day 5' }).click();
  await button(page, 'Copy').click();

  await button(page, 'Repeat week').click();
  await box(page, 'Load').fill('1,5');
  await expect(page.getByRole('dialog')).toContainText('3 sets · 8–12 reps · 16 kg');
  await button(page, 'Repeat').click();
  await expect(button(page, /^Week 12, Day 5: Workout A/)).toBeAttached();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await page.keyboard.press('Control+s');
  await expect(page.getByRole('heading', { name: 'Twelve strong weeks' })).toBeVisible();
  await expect(page.getByText('Unsaved drafts')).toBeHidden();

  const ids = await exerciseIds(coach);
  const [{ weeks, workouts }, ...others] = await ownTemplates(coach);
  const on = (week, day) => workouts.find(({ dayIndex }) => dayIndex === (week - 1) * 7 + day - 1);
  expect([weeks, workouts.length, others]).toEqual([12, 36, []]);
  expect(on(1, 1).items).toMatchObject([
    { exerciseId: ids['Goblet squat'], sets: 3, reps: 8, repsMax: 12, loadKg: 10, restSec: 90 },
    { exerciseId: ids['Wall push-up'], reps: 10 },
  ]);
  expect(on(11, 5).items).toMatchObject([{ reps: 8, loadKg: 16 }, { reps: 14 }]);
  expect(on(11, 3).items).toMatchObject([{ durationSec: 28 * 60 }]);
  expect(on(12, 1)).toMatchObject({ easier: true, items: [{ sets: 2 }, { sets: 2 }] });
});

test('on a phone, a draft survives a reload and a failed save, bad numbers and all', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const page = await open(coach);
  await page.goto('/app/builder');
  await button(page, 'Save template').click();
  await expect(page.getByText('Title is needed.').first()).toBeVisible();
  await box(page, 'Plan title').fill('First plan');
  for (const title of ['Goblet squat', 'Wall push-up']) {
    await button(page, 'Add an exercise').click();
    await pick(page, title);
  }
  await button(page, 'Move up, Wall push-up').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Move up, Goblet squat')).toBeDisabled();
  await button(page, 'Redo').click();
  await box(page, 'Sets, Goblet squat').fill('99');
  await button(page, 'Save template').click();
  await expect(page.getByText('Week 1, Day 1 · Goblet squat: Sets must be in the range 1–20.')).toBeVisible();

  await page.goto('/app/plans');
  await button(page, /^First plan/).click();
  await page.reload();
  await expect(box(page, 'Sets, Goblet squat')).toHaveValue('99');
  await box(page, 'Sets, Goblet squat').fill('4');
  await setOffline(page, true);
  await button(page, 'Save template').click();
  await expect(page.getByText("You're offline. Your changes are still here.")).toBeVisible();
  await setOffline(page, false);
  await button(page, 'Save template').click();
  await expect(button(page, 'Assign')).toBeVisible();
  expect(await ownTemplates(coach)).toMatchObject([
    { title: 'First plan', workouts: [{ items: [{ sets: 3 }, { sets: 4 }] }] },
  ]);

  await button(page, 'Edit').click();
  await box(page, 'Plan title').fill('Renamed');
  await expect(page.getByText('Draft kept on this device')).toBeVisible();
  await page.keyboard.press('Control+z');
  await expect(box(page, 'Plan title')).toHaveValue('First plan');
  await expect(page.getByText('Draft kept on this device')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Build a plan, or copy a starter plan')).toBeVisible();
  await expect(page.getByText('Unsaved drafts')).toBeHidden();
  expect(await ownTemplates(coach)).toEqual([]);
});

test('a plan for a member warns of clashes, is typed in her units and goes on to be assigned', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member({ units: 'imperial' });
  const intake = { experience: 'beginner', weekdays: [1], minutes: 30, soreJoints: ['knee'] };
  await member.save('intake', intake, { id: `${member.id}:intake` });
  const page = await open(coach, DESK);
  await page.goto(`/app/builder?memberId=${member.id}`);
  await box(page, 'Plan title').fill('For Ann');
  await page.getByLabel('Type to add an exercise').click();
  await typeExercise(page, 'goblet squat', ['3', '8', '12', '22.046']);
  await typeExercise(page, 'bodyweight squat');
  await expect(page.getByText('2 exercises may not suit Ann Archer')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Goblet squat' })).toContainText(
    /Needs dumbbells.*Loads sore knees/,
  );
  await button(page, 'Replace Bodyweight squat in every week').click();
  await pick(page, 'Glute bridge');
  await expect(page.getByText('1 exercise may not suit Ann Archer')).toBeVisible();

  await button(page, 'Save and assign').click();
  await expect(page).toHaveURL(/\/app\/assign\?/);
  const [{ id, workouts }] = await ownTemplates(coach);
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toEqual({
    memberId: member.id,
    templateId: id,
  });
  expect(workouts[0].items[0].loadKg).toBeCloseTo(10);
});

test("an edit to a live plan reaches only the member's days to come", async ({ server, open }) => {
  const coach = await server.coach();
  const member = await server.member();
  const ids = await exerciseIds(coach);
  const items = [{ exerciseId: ids['Goblet squat'], sets: 3, reps: 8 }];
  const workouts = [0, 3, 5].map((dayIndex) => ({ dayIndex, title: 'Legs', items }));
  const template = await coach.post('/plan-templates', { title: 'Live', weeks: 1, workouts });
  const startDate = addDays(localDate(Date.now(), 'Europe/London'), -1);
  const assignment = {
    requestId: randomUUID(),
    templateId: template.id,
    memberIds: [member.id],
    startDate,
    fit: false,
  };
  const [{ planId }] = (await coach.post('/plan-assignments', assignment)).items;
  const hers = async () =>
    (await member.list('records'))
      .filter(({ type }) => type === 'planWorkout')
      .sort((a, b) => a.value.dayIndex - b.value.dayIndex)
      .map(({ id, value }) => ({ id, exerciseId: value.items[0].exerciseId, sets: value.items[0].sets }));
  const before = await hers();

  const page = await open(coach, DESK);
  await page.goto(`/app/builder?memberId=${member.id}&planId=${planId}`);
  await box(page, 'Sets, Goblet squat').fill('5');
  await button(page, /Legs .* Past$/).click();
  await expect(page.getByText('This day has passed, so it stays as it was.')).toBeVisible();
  await expect(box(page, 'Sets, Goblet squat')).toBeHidden();
  await button(page, 'Clear week').click();
  await expect(button(page, /: Legs/)).toHaveCount(1);
  await page.keyboard.press('Control+z');
  await button(page, 'Save as a template').click();
  await page.getByRole('dialog').getByLabel('Title').fill('From Ann');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await hers()).toEqual(before);
  await button(page, 'Save changes').click();
  await expect(page.getByText('Plan updated from today on.')).toBeVisible();

  expect(await hers()).toEqual([before[0], { ...before[1], sets: 5 }, before[2]]);
  const templates = await ownTemplates(coach);
  expect(templates).toContainEqual(template);
  expect(templates.find(({ title }) => title === 'From Ann').workouts[1].items[0].sets).toBe(5);
});

test('a copy of a starter plan is rearranged, and its draft can be discarded and brought back', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const page = await open(coach, DESK);
  await page.goto('/app/plans');
  await button(page, /^Dumbbells at home/).click();
  await button(page, 'Copy and edit').click();
  await button(page, /^Week 1, Day 1:/).focus();
  for (const key of ['ArrowRight', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await button(page, 'Move day').click();
  await page.getByRole('radio', { name: 'Day 4' }).click();
  await button(page, 'Note and more, Arm circle').click();
  await box(page, 'Note').fill('Slowly');
  await button(page, 'Copy week').click();
  await page.getByRole('checkbox', { name: '2', exact: true }).click();
  await expect(page.getByText('This replaces 3 workouts.')).toBeVisible();
  await button(page, 'Copy').click();
  await box(page, 'Weeks').fill('2');
  await expect(page.getByText('30 workouts after week 2 will be left out')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Discard the draft/).click();
  await expect(page.getByText('Unsaved drafts')).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, /^Dumbbells at home \(copy\)/).click();
  await button(page, 'Save template').click();
  await expect(page.getByText('Template saved.')).toBeVisible();
  const [{ workouts }] = await ownTemplates(coach);
  expect(workouts.map(({ dayIndex }) => dayIndex)).toEqual([0, 3, 4, 7, 10, 11]);
  expect(workouts[4].items[1].note).toBe('Slowly');
});
