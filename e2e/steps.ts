import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { expect } from './fixtures';

// Screens that are stacked or tabbed away stay in the page, so everything here looks only at what is in view.
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true }).last();
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });
export const mainTab = (page, name) =>
  page.getByRole('tablist').and(page.locator(':not([aria-label])')).getByRole('tab', { name });

export const londonDate = (daysFromNow = 0) =>
  DateTime.now().setZone('Europe/London').plus({ days: daysFromNow }).toISODate();

export async function weighIn(page, typed) {
  await button(page, /Weigh in/).click();
  await field(page, 'Weight').fill(typed);
  await button(page, 'Save').click();
}

export async function templateId(person, title) {
  return (await person.get('/plan-templates')).items.find((template) => template.title === title).id;
}

/** Assigns a plan of three sets of goblet squats, on each of `days` counted from its start. */
export async function assignSquats(coach, member, { days = [0], startDate = londonDate() } = {}) {
  const { id: exerciseId } = (await coach.get('/exercises')).items.find(
    ({ slug }) => slug === 'goblet-squat',
  );
  const id = randomUUID();
  const items = [{ exerciseId, sets: 3, reps: 10, loadKg: 8, restSec: 60 }];
  const workouts = days.map((dayIndex, index) => ({ dayIndex, title: `Legs ${index + 1}`, items }));
  await coach.put(`/plan-templates/${id}`, { title: 'Squat starter', weeks: 2, workouts });
  await coach.post('/plan-assignments', {
    requestId: randomUUID(),
    templateId: id,
    memberIds: [member.id],
    startDate,
  });
}

export async function logSets(page, ...numbers) {
  for (const number of numbers) {
    const tick = page.getByRole('checkbox', { name: `Log set ${number}` });
    await tick.click();
    await expect(tick).toBeChecked();
  }
}
