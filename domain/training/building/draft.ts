import { check, problemIn, type Checked, type Problem } from '../../problem';
import type { ExerciseLookup } from '../exercise';
import { planItemSchema, type PlanItem, type WorkoutOutline } from '../plan';
import { templateDetailsSchema, type TemplateDetails } from '../template';
import { checkOutline, itemProblem } from './check';

export const ITEM_NUMBERS = [
  'sets',
  'reps',
  'repsMax',
  'loadKg',
  'durationSec',
  'distanceM',
  'restSec',
] as const;
export type ItemNumber = (typeof ITEM_NUMBERS)[number];

/** Text that is not yet an acceptable number. The field keeps its last good value beneath it. */
export interface Unread {
  text: string;
  problem: Problem;
}

export type DraftItem = PlanItem & { unread?: Partial<Record<ItemNumber, Unread>> };

/** Only a workout in a member's plan has an id. */
export type DraftWorkout = Omit<WorkoutOutline, 'items'> & { id?: string; items: DraftItem[] };

/**
 * A plan being edited. Its workouts are in day order, one a day. Those after the last week are kept until it is
 * saved, so that typing "1" on the way to "12" weeks loses nothing.
 */
export type PlanDraft = Omit<TemplateDetails, 'workouts'> & {
  workouts: DraftWorkout[];
  unread?: { weeks?: Unread };
};

export const weekOf = (dayIndex: number): number => Math.floor(dayIndex / 7) + 1;
export const firstDayOf = (week: number): number => (week - 1) * 7;
export const daysOf = (week: number): number[] =>
  Array.from({ length: 7 }, (_, day) => firstDayOf(week) + day);
export const weeksUpTo = (last: number): number[] => Array.from({ length: last }, (_, index) => index + 1);

export const workoutsIn = ({ workouts }: PlanDraft, week: number): DraftWorkout[] =>
  workouts.filter(({ dayIndex }) => weekOf(dayIndex) === week);

export const keptWorkouts = ({ workouts, weeks }: PlanDraft): DraftWorkout[] =>
  workouts.filter(({ dayIndex }) => weekOf(dayIndex) <= weeks);

export const inDayOrder = (workouts: readonly DraftWorkout[]): DraftWorkout[] =>
  [...workouts].sort((a, b) => a.dayIndex - b.dayIndex);

export function draftOf(source: Partial<Omit<PlanDraft, 'unread'>> = {}): PlanDraft {
  const {
    title = '',
    description = '',
    weeks = 1,
    level = 'beginner',
    focus = 'general',
    gentle = false,
  } = source;
  return { title, description, weeks, level, focus, gentle, workouts: inDayOrder(source.workouts ?? []) };
}

function unreadProblems(unread: Partial<Record<string, Unread>> = {}, path = ''): Problem[] {
  return Object.entries(unread).flatMap(([field, entry]) =>
    entry ? [{ ...entry.problem, field: path + field }] : [],
  );
}

/** Everything to show beside one item. */
export function problemsOf(item: DraftItem, exercises: ExerciseLookup): Problem[] {
  const shape = check(planItemSchema, item);
  const rule = itemProblem(item, exercises);
  const isUnread = Object.keys(item.unread ?? {}).some((field) => field === rule?.field);
  return [
    ...unreadProblems(item.unread),
    ...(shape.ok ? [] : shape.problems),
    ...(rule && !isUnread ? [rule] : []),
  ];
}

/** As the server would judge it. A problem's path counts within `keptWorkouts`. */
export function checkDraft(draft: PlanDraft, exercises: ExerciseLookup): Checked<TemplateDetails> {
  const workouts = keptWorkouts(draft);
  const [unread] = [
    ...unreadProblems(draft.unread),
    ...workouts.flatMap(({ items }, at) =>
      items.flatMap((item, index) => unreadProblems(item.unread, `workouts.${at}.items.${index}.`)),
    ),
  ];
  if (unread) return { ok: false, problems: [unread] };
  const result = check(templateDetailsSchema, { ...draft, workouts });
  try {
    if (result.ok) checkOutline(result.value, exercises);
    return result;
  } catch (error) {
    return { ok: false, problems: [problemIn(error)] };
  }
}

/** The workout and the item that a problem from `checkDraft` is about. */
export function placeOf(
  { field = '' }: Problem,
  draft: PlanDraft,
): { workout?: DraftWorkout; item?: DraftItem } {
  const [, at, , index] = field.split('.');
  const workout = keptWorkouts(draft)[Number(at)];
  return { workout, item: workout?.items[Number(index)] };
}
