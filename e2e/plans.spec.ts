import { DateTime } from 'luxon';
import { expect, setOffline, test } from './fixtures';
import {
  assignSquats,
  button,
  field,
  finishWorkout,
  logSets,
  londonDate,
  mainTab,
  tab,
  templateId,
  text,
} from './steps';

const WIDE = { viewport: { width: 1280, height: 800 } };
const longDate = (days) => DateTime.fromISO(londonDate(days)).toFormat('cccc d MMMM');
const INTAKE = {
  experience: 'beginner',
  weekdays: [1, 3, 5],
  minutes: 45,
  equipment: ['dumbbells', 'chair'],
};
const answer = (member, more) => member.save('intake', { ...INTAKE, ...more }, { id: `${member.id}:intake` });
const records = async (member, wanted) =>
  (await member.list('records')).filter(({ type }) => type === wanted).map(({ value }) => value);

test('a coach assigns a fitted 12-week plan from a member’s page in 3 clicks, and it arrives without a reload', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  await answer(member, { soreJoints: ['knee'] });
  const memberPage = await open(member);
  const page = await open(coach, WIDE);
  await button(page, /Ann Archer/).click();

  await button(page, 'Assign plan').click();
  await button(page, /^Dumbbells at home/).click();
  await expect(text(page, /sore knees/).first()).toBeVisible();
  await button(page, 'Assign').click();

  await expect(button(page, /Dumbbells at home.*Week 1 of 12/)).toBeVisible();
  await expect(text(memberPage, /No plan assigned yet/)).toBeHidden();
  expect(await records(member, 'plan')).toMatchObject([{ weeks: 12, coachId: coach.id }]);
});

test('a coach assigns to everyone at once, and is asked about a plan that is running', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const members = [await server.member(), await server.member({ name: 'Bea Brown' })];
  await assignSquats(coach, members[0], { days: [0, 3] });
  const flagged = await server.member({ name: 'Cath Cole' });
  await answer(flagged, { healthFlags: ['pregnancy'] });
  const page = await open(coach, WIDE);
  await page.goto(`/app/assign?templateId=${await templateId(coach, 'Barbell strength')}`);
  await button(page, 'Everyone').click();
  await button(page, 'Assign to 3 members').click();
  await expect(page.getByRole('dialog')).toContainText(/may not suit 1 member.*Cath Cole/);
  await button(page, 'Untick them').click();
  await button(page, 'Assign to 2 members').click();
  await expect(page.getByRole('dialog')).toContainText('For Ann Archer.');
  await button(page, /^Untick them/).click();
  await expect(button(page, 'Assign to 1 member')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Ann Archer/ }).click();
  await expect(button(page, 'As written: Ann Archer')).toBeVisible();
  await button(page, 'Assign to 2 members').click();
  await button(page, /^Replace it/).click();

  await expect(text(page, 'Assigned to 2 members.')).toBeVisible();
  expect(await records(members[0], 'plan')).toMatchObject([
    { archivedOn: londonDate() },
    { title: 'Barbell strength' },
  ]);
  expect(await records(members[1], 'plan')).toHaveLength(1);
});

test('a yes on the health screen advises a doctor, limits her suggestions and flags her coach', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  const page = await open(member);
  await button(page, 'Answer').click();
  for (const name of ['Mon', 'Thu', 'Dumbbells', 'A heart condition or high blood pressure'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await field(page, 'Which weights do you own?').fill('2, 3 and 5 kg');
  await expect(text(page, 'Please see a doctor before you start')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Choose a plan').click();
  await expect(button(page, /^Dumbbells at home/)).toHaveCount(0);
  await button(page, /^Your first month/).click();
  await expect(text(page, 'Workouts on Mon, Thu')).toBeVisible();
  expect(await records(member, 'plan')).toEqual([]);
  await button(page, 'Start this plan').click();
  await expect(text(page, 'Your first month is ready.')).toBeVisible();
  expect(await records(member, 'intake')).toMatchObject([{ weightsKg: [2, 3, 5] }]);
  await expect(button(await open(coach), /Ann Archer/)).toContainText('Health');
});

test('offline she swaps, moves, skips and pauses, and her coach then sees the same', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  await answer(member, { weekdays: [1, 2, 3, 4, 5, 6, 7] });
  await assignSquats(coach, member, { days: [0, 3] });
  const page = await open(member);
  await button(page, 'Details').click();
  await setOffline(page, true);

  await button(page, 'Swap Goblet squat').click();
  await button(page.getByRole('dialog'), /Bodyweight squat/).click();
  await expect(text(page, 'In place of Goblet squat')).toBeVisible();
  await button(page, 'Move').click();
  await button(page, longDate(1)).click();
  await expect(text(page, /^Moved from/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Rest day')).toBeVisible();

  await mainTab(page, 'Plans').click();
  await page.getByRole('tablist', { name: 'Plans' }).getByRole('tab', { name: 'Plans' }).click();
  await button(page, /^Squat starter/).click();
  await button(page, /Legs 2/).click();
  await button(page, 'Skip').click();
  await button(page, 'Away from home').click();
  await button(page, 'Back').click();
  await button(page, 'Pause').click();
  await button(page.getByRole('dialog'), 'Pause').click();
  const pausedUntil = `Paused. It carries on from ${longDate(7)}.`;
  await expect(text(page, pausedUntil)).toBeVisible();

  await setOffline(page, false);
  const coachPage = await open(coach);
  await button(coachPage, /Ann Archer/).click();
  await button(coachPage, /^Squat starter/).click();
  await expect(text(coachPage, pausedUntil)).toBeVisible();
  await expect(button(coachPage, /Legs 1/)).toContainText('Moved');
  await expect(button(coachPage, /Legs 2/)).toContainText('Away from home');
  await button(coachPage, 'Resume').click();
  await expect(text(page, pausedUntil)).toBeHidden();
});

test('yesterday’s missed workout is offered today, and finishing the plan gives a summary and a next one', async ({
  server,
  open,
}) => {
  const coach = await server.coach();
  const member = await server.member();
  await assignSquats(coach, member, { startDate: londonDate(-1) });
  const page = await open(member);
  await expect(text(page, /if you feel like it/)).toBeVisible();
  await button(page, 'Do it today').click();
  await logSets(page, 1, 2, 3);
  await finishWorkout(page);
  await button(page, 'Done').click();
  await tab(page, 'History').click();
  await expect(button(page, /Legs 1/)).toContainText('3 sets');

  await mainTab(page, 'Today').click();
  await expect(text(page, 'Squat starter: finished')).toBeVisible();
  await expect(text(page, 'The next plan carries on from these loads.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Suggested for you' })).toBeVisible();
  await expect
    .poll(async () => (await coach.get('/members')).items[0].plan)
    .toMatchObject({ state: 'finished', adherence: 100 });
});

test('earlier plans show five at a time', async ({ server, open }) => {
  const coach = await server.coach();
  const member = await server.member();
  for (let plan = 0; plan < 7; plan++) await assignSquats(coach, member, { whenRunning: 'replace' });
  const page = await open(coach, WIDE);
  await button(page, /Ann Archer/).click();
  const cards = page.getByRole('button', { name: /^Squat starter/ });
  await expect(cards).toHaveCount(6);
  await button(page, 'Show more').click();
  await expect(cards).toHaveCount(7);
  await expect(button(page, 'Show more')).toBeHidden();
});
