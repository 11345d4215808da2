import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { expect } from './fixtures';

// Screens that are stacked or tabbed away stay in the page, so everything here looks only at what is in view.
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true }).last();
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).filter({ visible: true });
/** Lets a pattern's spaces match the no-break space before a unit, as a string's do. */
export const anySpace = ({ source, flags }) => new RegExp(source.replaceAll(' ', '\\s'), flags);
export const text = (page, words) =>
  page
    .getByText(typeof words === 'string' ? words : anySpace(words), { exact: true })
    .filter({ visible: true });
export const mainTab = (page, name) =>
  page.getByRole('tablist').and(page.locator(':not([aria-label])')).getByRole('tab', { name });

export const londonDate = (daysFromNow = 0) =>
  DateTime.now().setZone('Europe/London').plus({ days: daysFromNow }).toISODate();

export async function weighIn(page, typed) {
  await button(page, /Weigh in$/).click();
  await field(page, 'Weight').fill(typed);
  await button(page, 'Save').click();
}

export async function templateId(person, title) {
  return (await person.get('/plan-templates')).items.find((template) => template.title === title).id;
}

/** Assigns a plan of the same `items`, named by slug, on each of `days` counted from its start. */
export async function assignItems(
  coach,
  member,
  items,
  { days = [0], startDate = londonDate(), whenRunning } = {},
) {
  const library = (await coach.get('/exercises')).items;
  const prescribed = items.map(({ slug, ...item }) => ({
    ...item,
    exerciseId: library.find((exercise) => exercise.slug === slug).id,
  }));
  const id = randomUUID();
  const workouts = days.map((dayIndex, index) => ({
    dayIndex,
    title: `Legs ${index + 1}`,
    items: prescribed,
  }));
  await coach.put(`/plan-templates/${id}`, { title: 'Squat starter', weeks: 2, workouts });
  await coach.post('/plan-assignments', {
    requestId: randomUUID(),
    templateId: id,
    memberIds: [member.id],
    startDate,
    whenRunning,
  });
  return prescribed.map(({ exerciseId }) => exerciseId);
}

export const assignSquats = (coach, member, when) =>
  assignItems(coach, member, [{ slug: 'goblet-squat', sets: 3, reps: 10, loadKg: 8 }], when);

export async function finishWorkout(page) {
  await button(page, 'Finish workout').click();
  await button(page, 'Skip this').click();
}

export async function logSets(page, ...numbers) {
  for (const number of numbers) {
    const tick = page.getByRole('checkbox', { name: `Log set ${number}` });
    await tick.click();
    await expect(tick.and(page.getByTestId('saved-set'))).toBeChecked();
  }
}
