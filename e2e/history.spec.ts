import { DateTime } from 'luxon';
import { expect, test } from './fixtures';
import { anySpace, assignSquats, button, field, londonDate, tab, text } from './steps';

async function plannedWorkout(coach, member) {
  await assignSquats(coach, member);
  return (await member.list('records')).find(({ type }) => type === 'planWorkout').id;
}

async function withLifts(server, loads, more) {
  const coach = await server.coach();
  const member = await server.member();
  const { id: exerciseId } = (await member.get('/exercises')).items.find(
    ({ slug }) => slug === 'goblet-squat',
  );
  const planned = more && (await plannedWorkout(coach, member));
  const writes = loads.map((weightKg, index) => {
    const day = londonDate(index - loads.length);
    const value = {
      title: `Day ${index + 1}`,
      startedAt: `${day}T10:00:00Z`,
      endedAt: `${day}T10:30:00Z`,
      sets: [{ exerciseId, weightKg, reps: 8 }],
    };
    return { type: 'workoutLog', value: { ...value, planWorkoutId: planned, ...more?.(exerciseId) } };
  });
  for (let start = 0; start < writes.length; start += 500)
    await member.sync(writes.slice(start, start + 500));
  return { coach, member, exerciseId };
}

test('a walk on a past date is logged by its duration, and a future one is refused', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member);
  await button(page, 'Log another activity').click();
  await button(page, /^Something already done/).click();
  await page.getByRole('radio', { name: 'Walk' }).click();
  await field(page, 'Date').fill(londonDate(1));
  await field(page, 'Start time').fill('6.30pm');
  await field(page, 'Minutes').fill('45');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Date cannot be in the future.');
  await field(page, 'Date').fill(londonDate(-2));
  await button(page, 'Save').click();

  await expect(text(page, 'First workout')).toBeVisible();
  const endedAt = DateTime.fromISO(`${londonDate(-2)}T19:15`, { zone: 'Europe/London' })
    .toUTC()
    .toISO();
  await expect
    .poll(() => member.list('workouts'))
    .toMatchObject([{ title: 'Walk', date: londonDate(-2), endedAt, sets: [] }]);
});

test('correcting 375 to 37.5 makes the next day’s 40 a record, and a deletion can be undone', async ({
  server,
  open,
}) => {
  const { member } = await withLifts(server, [375, 40]);
  const page = await open(member);
  await page.goto('/app/plans?view=history');
  await button(page, /Day 1/).click();
  await button(page, 'Edit').click();
  await field(page, 'Load, set 1').fill('37,5');
  await button(page, 'Save').click();
  await button(page, 'Delete workout').click();
  await expect(button(page, /Day 1/)).toHaveCount(0);
  await button(page, 'Undo').click();

  await button(page, /Day 2/).click();
  await button(page, /Heaviest load: 40 kg/).click();
  await expect(text(page, /^From 37.5 kg on .* to 40 kg on/)).toBeVisible();
  await expect
    .poll(async () => (await member.list('workouts')).map(({ sets }) => sets[0].weightKg))
    .toEqual([37.5, 40]);
});

test('with 2,000 workouts the list draws only a few, and the training view adds them up', async ({
  server,
  open,
}) => {
  const { member } = await withLifts(server, Array(2000).fill(10));
  const page = await open(member);
  await expect(button(page, /Weigh in/)).toBeVisible();
  await page.goto('/app/plans?view=history');
  await expect(button(page, /Day 2000/)).toBeVisible();
  expect(await button(page, /Day \d+/).count()).toBeLessThan(100);

  await button(page, 'Previous month').click();
  await page.getByRole('checkbox').first().click();
  await expect(button(page, /Day \d+/)).toHaveCount(1);

  await page.goto('/app/progress?view=training');
  await tab(page, '52 weeks').click();
  await expect(text(page, /The most was 7,/)).toBeVisible();
  await expect(button(page, /Goblet squat/)).toContainText('Heaviest load: 10 kg');
});

test('a coach sees prescribed beside done, with effort and pain, and her comment reaches the member', async ({
  server,
  open,
}) => {
  const { coach, member } = await withLifts(server, [10], (exerciseId) => ({
    effort: 5,
    painIn: [exerciseId],
    prescribed: [{ exerciseId, sets: 3, reps: 12 }],
  }));
  const memberPage = await open(member);
  const page = await open(coach);
  await button(page, /Ann Archer/).click();
  await tab(page, 'History').click();
  await button(page, /Day 1.*Pain/).click();
  await expect(text(page, /felt too hard/)).toBeVisible();
  await expect(button(page, /Goblet squat/)).toContainText(anySpace(/Planned: 3 sets · 12 reps.*10 kg × 8/));
  await expect(button(page, 'Delete workout')).toHaveCount(0);

  await button(page, 'Leave a comment').click();
  await field(page, 'Comment').fill('Try a <b>box</b> squat');
  await button(page, 'Save').click();
  await expect(text(memberPage, 'Try a <b>box</b> squat')).toBeVisible();
});
