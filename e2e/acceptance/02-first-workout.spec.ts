import { expect, test } from '../fixtures';
import { assignSquats, button, field, finishWorkout, logSets, mainTab, tab, text } from '../steps';

test.use({ celebrations: 'stay' });

test('2. a member logs 3 sets of her assigned plan, a log exists, and the first-workout badge appears', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  const page = await open(member);
  await expect(text(page, /No plan assigned yet/)).toBeVisible();
  await assignSquats(coach, member);

  await button(page, 'Start').click();
  await field(page, 'Load, set 1').fill('7,5');
  await logSets(page, 1, 2);
  await field(page, 'Reps, set 3').fill('8');
  await logSets(page, 3);
  await finishWorkout(page);

  await expect(page.getByRole('dialog', { name: /^You earned/ })).toContainText('First workout');
  await button(page, 'Lovely').click();
  await expect(text(page, 'First workout')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await expect
    .poll(() => member.list('workouts'))
    .toMatchObject([{ sets: [10, 10, 8].map((reps) => ({ reps, weightKg: 7.5 })) }]);
  await expect
    .poll(() => member.list('badges'))
    .toContainEqual(expect.objectContaining({ code: 'workouts-1' }));

  await mainTab(page, 'Progress').click();
  await tab(page, 'Badges').click();
  await expect(button(page, /^First workout, earned on/)).toBeVisible();
});
