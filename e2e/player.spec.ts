import { expect, test } from './fixtures';
import { assignItems, assignSquats, button, field, finishWorkout, logSets, londonDate, text } from './steps';

const RANGE = { sets: 3, reps: 8, repsMax: 12 };

async function pair(server, intake) {
  const coach = await server.coach();
  const member = await server.member();
  if (intake)
    await member.save(
      'intake',
      { experience: 'beginner', weekdays: [1, 2, 3, 4, 5, 6, 7], minutes: 90, ...intake },
      { id: `${member.id}:intake` },
    );
  return { coach, member };
}

function logLastTime(member, exerciseId, weightKg, reps) {
  const day = londonDate(-3);
  const sets = Array(3).fill({ exerciseId, weightKg, reps });
  return member.save('workoutLog', {
    title: 'Legs 1',
    startedAt: `${day}T10:00:00Z`,
    endedAt: `${day}T10:30:00Z`,
    sets,
  });
}

test('a prescribed 15-set workout takes 18 taps from Today to its summary, with no typing', async ({
  server,
  open,
}) => {
  const { coach, member } = await pair(server);
  const slugs = [
    'goblet-squat',
    'one-arm-dumbbell-row',
    'dumbbell-shoulder-press',
    'dumbbell-romanian-deadlift',
    'dumbbell-biceps-curl',
  ];
  await assignItems(
    coach,
    member,
    slugs.map((slug) => ({ slug, ...RANGE, loadKg: 6 })),
  );
  const page = await open(member);
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });

  await button(page, 'Start').click();
  for (let done = 0; done < 15; done++) {
    await expect(text(page, `${done} of 15 sets`)).toBeVisible();
    await button(page, new RegExp(`^Log set ${(done % 3) + 1}: 6 kg × 8`)).click();
  }
  await finishWorkout(page);
  await expect(text(page, 'Workout done')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(18);
  await expect.poll(async () => (await member.list('workouts')).map(({ sets }) => sets.length)).toEqual([15]);
});

test('a reload mid-set keeps what was typed, a reload mid-rest keeps the time, and neither saves a log', async ({
  server,
  open,
}) => {
  const { coach, member } = await pair(server);
  await assignSquats(coach, member);
  const page = await open(member);
  await button(page, 'Start').click();
  await logSets(page, 1, 2);
  await button(page, '15 seconds more').click();
  await field(page, 'Reps, set 3').fill('7');
  await expect(button(page, 'Log set 3: 8 kg × 7')).toBeVisible();

  await page.reload();
  await expect(field(page, 'Reps, set 3')).toHaveValue('7');
  await expect(page.getByRole('timer')).toContainText(/1:[01]\d/);
  await expect(page.getByRole('timer')).toContainText('Rest, then set 3');
  await page.goto('/app/progress');
  await button(page, 'Resume').click();
  await expect(text(page, '2 of 3 sets')).toBeVisible();
  expect(await member.list('workouts')).toEqual([]);
});

test('sets are filled in by the progression rule, steppers follow her weights, and a record is marked at once', async ({
  server,
  open,
}) => {
  const { coach, member } = await pair(server, { equipment: ['dumbbells'], weightsKg: [8, 10, 11, 14] });
  const [squat] = await assignItems(coach, member, [{ slug: 'goblet-squat', ...RANGE }]);
  await logLastTime(member, squat, 10, 12);
  const page = await open(member);
  await button(page, 'Start').click();

  await expect(text(page, 'You did all 12s last time: try 11 kg.')).toBeVisible();
  await button(page, 'Load up').click();
  await expect(field(page, 'Load, set 3')).toHaveValue('14');
  await logSets(page, 1);
  await expect(text(page, 'New record: heaviest load')).toBeVisible();
  await field(page, 'A note for next time').fill('Heels down');
  await logSets(page, 2, 3);
  await button(page, 'Finish workout').click();
  await page.getByRole('radio', { name: 'Hard', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Hard', exact: true })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Goblet squat' }).click();
  await button(page, 'Continue').click();

  await expect(text(page, 'Personal best')).toBeVisible();
  await expect(text(page, 'Heaviest load: 14 kg')).toBeVisible();
  await expect(text(page, '−24 kg')).toBeVisible();
  await expect
    .poll(async () => (await member.list('workouts')).at(-1))
    .toMatchObject({ effort: 4, painIn: [squat] });

  await button(page, 'Done').click();
  await button(page, 'Log another activity').click();
  await button(page.getByRole('dialog'), /^Legs 1/).click();
  await expect(text(page, /This hurt last time/)).toBeVisible();
  await expect(field(page, 'A note for next time')).toHaveValue('Heels down');
});

test('a record on an exercise’s last set is shown, though the player has moved on', async ({
  server,
  open,
}) => {
  const { coach, member } = await pair(server);
  const [squat] = await assignItems(coach, member, [
    { slug: 'goblet-squat', sets: 1, reps: 10, loadKg: 12 },
    { slug: 'plank', sets: 1, durationSec: 30 },
  ]);
  await logLastTime(member, squat, 10, 12);
  const page = await open(member);
  await button(page, 'Start').click();
  await button(page, 'Log 12 kg × 10').click();
  await expect(text(page, 'New record on Goblet squat: heaviest load')).toBeVisible();
});

test('impossible reps are refused inline, and a suspicious jump asks first', async ({ server, open }) => {
  const { coach, member } = await pair(server);
  const [squat] = await assignSquats(coach, member);
  await logLastTime(member, squat, 8, 10);
  const page = await open(member);
  await button(page, 'Start').click();
  const tick = page.getByRole('checkbox', { name: 'Log set 1' });

  // A box selects its text a moment after it takes the focus, and a script can type within that moment.
  await field(page, 'Reps, set 1').focus();
  await page.waitForFunction(
    () => document.activeElement.selectionEnd > document.activeElement.selectionStart,
  );
  await page.keyboard.type('5000');
  await tick.click();
  await expect(page.getByRole('alert')).toHaveText('Reps must be in the range 0–1000.');
  await field(page, 'Reps, set 1').fill('10');
  await field(page, 'Load, set 1').fill('80');
  await tick.click();
  await button(page, 'Change it').click();
  await expect(tick).not.toBeChecked();
  await tick.click();
  await button(page, 'Yes, log it').click();
  await logSets(page, 2);
  await expect(text(page, '2 of 3 sets')).toBeVisible();
});

test('a timed set counts down and logs itself, a superset alternates, and a barbell shows its plates', async ({
  server,
  open,
}) => {
  const { coach, member } = await pair(server);
  await assignItems(coach, member, [
    { slug: 'plank', sets: 2, durationSec: 2, supersetGroup: 1 },
    { slug: 'barbell-back-squat', sets: 2, reps: 5, loadKg: 62.5, supersetGroup: 1 },
  ]);
  const page = await open(member);
  await button(page, 'Start').click();
  await button(page, 'Start set 1: 2 s').click();
  await expect(text(page, '20 kg bar · each side: 20, 1.25')).toBeVisible();
  await button(page, 'Log set 1: 62.5 kg × 5').click();
  await expect(page.getByRole('timer')).toContainText('Rest, then Plank');
});

test('she adds, swaps, reorders and removes exercises mid-workout, can undo, and is asked before discarding', async ({
  server,
  open,
}) => {
  const { coach, member } = await pair(server);
  await assignSquats(coach, member);
  const page = await open(member);
  await button(page, 'Start').click();
  await logSets(page, 1);
  await button(page, 'Swap this exercise').click();
  await button(page.getByRole('dialog'), /Bodyweight squat/).click();
  await button(page, 'All exercises').click();
  await button(page, 'Add an exercise').click();
  await page.getByRole('dialog').getByRole('textbox').fill('glute bridge');
  await page.keyboard.press('Enter');
  await button(page, 'All exercises').click();
  await button(page, 'Move Glute bridge up').click();
  await button(page, 'Remove Goblet squat').click();
  await expect(text(page, '0 of 5 sets')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /of \d set/)).toContainText([
    /Goblet squat.*1 of 1/,
    /Glute bridge/,
    /Bodyweight squat.*0 of 2/,
  ]);

  await button(page, 'Discard workout').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Start')).toBeVisible();
  expect(await member.list('workouts')).toEqual([]);
});

test('a full disk says so and takes a tick back, and the workout is still there to finish', async ({
  server,
  open,
}) => {
  const { coach, member } = await pair(server);
  await assignSquats(coach, member);
  const page = await open(member);
  await button(page, 'Start').click();
  await logSets(page, 1, 2);
  const fillDisk = () =>
    page.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      window.freeSpace = () => (IDBObjectStore.prototype.put = put);
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });

  await fillDisk();
  const tick = page.getByRole('checkbox', { name: 'Log set 3' });
  await tick.click();
  await expect(text(page, /Free some space/).first()).toBeVisible();
  await expect(tick).not.toBeChecked();
  await page.reload();
  await logSets(page, 3);

  await fillDisk();
  await button(page, 'Finish workout').click();
  await expect(text(page, /Free some space/).first()).toBeVisible();
  await expect(text(page, '3 of 3 sets')).toBeVisible();
  await page.evaluate(() => window.freeSpace());
  await finishWorkout(page);
  await expect.poll(() => member.list('workouts')).toHaveLength(1);
});
