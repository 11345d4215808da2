import { addDays, weekdayOf, type IsoDate } from '../calendar';
import { groupBy } from '../collections';
import { alternatesWith, estimateSeconds } from './estimate';
import type { ExerciseLookup } from './exercise';
import { placeOnDays, type Placed } from './fitting/days';
import { draftWorkouts, type Draft } from './fitting/draft';
import { FitReport, type FitChange, type Shortfall } from './fitting/report';
import { countStrength, type Slot } from './fitting/slot';
import { createTrimmer } from './fitting/trim';
import type { Intake } from './intake';
import type { PlanItem, WorkoutOutline } from './plan';
import type { PlanOutline } from './template';

export type { FitChange, Shortfall, Trim } from './fitting/report';
export type { SwapReason } from './fitting/swaps';

export interface FittedPlan {
  /** It has no workouts when every one of them is `nothingSuitable`, and then cannot be assigned. */
  outline: PlanOutline;
  changes: FitChange[];
  shortfalls: Shortfall[];
}

function dayChanges(
  drafts: Draft[],
  placed: Placed<Draft>[],
  intake: Intake,
  startDate: IsoDate,
): FitChange[] {
  const changes: FitChange[] = [];
  if (placed.some(({ workout, dayIndex }) => dayIndex !== workout.dayIndex)) {
    const used = [...new Set(placed.map(({ dayIndex }) => dayIndex % 7))];
    changes.push({
      type: 'movedDays',
      weekdays: used.map((day) => weekdayOf(addDays(startDate, day))).sort((a, b) => a - b),
    });
  }
  if (placed.length < drafts.length) {
    const weeks = [...groupBy(drafts, ({ dayIndex }) => Math.floor(dayIndex / 7)).values()];
    changes.push({
      type: 'fewerDays',
      planned: Math.max(...weeks.map((week) => week.length)),
      available: new Set(intake.weekdays).size,
      workoutsLeftOut: drafts.length - placed.length,
    });
  }
  return changes;
}

/** An exercise that lost its partner is a superset no longer. */
function itemsOf(slots: readonly Slot[]): PlanItem[] {
  return slots.map(({ item }, index) => {
    const isPaired =
      alternatesWith(item, slots[index - 1]?.item) || alternatesWith(item, slots[index + 1]?.item);
    return item.supersetGroup === null || isPaired ? item : { ...item, supersetGroup: null };
  });
}

/** Swaps what she cannot do, puts the workouts on her days, and trims them to her time. */
export function fitPlan(
  outline: PlanOutline,
  intake: Intake,
  startDate: IsoDate,
  exercises: ExerciseLookup,
): FittedPlan {
  const report = new FitReport();
  const drafts = draftWorkouts(outline.workouts, intake, exercises).filter(({ title, slots, shape }) => {
    const hasMain = (some: readonly Slot[]) => some.some(({ item }) => item.section === 'main');
    if (hasMain(shape.slots) ? hasMain(slots) : slots.length > 0) return true;
    report.addWorkout(shape.swaps, [], []);
    report.addShortfall({ type: 'nothingSuitable', title });
    return false;
  });
  const placed = placeOnDays(drafts, intake.weekdays, startDate);

  const workouts: WorkoutOutline[] = [];
  for (const [{ swaps, strengthWanted, slots: written }, versions] of groupBy(
    placed,
    ({ workout }) => workout.shape,
  )) {
    const trim = createTrimmer(
      versions.map(({ workout }) => workout),
      intake.minutes,
    );
    for (const { exercise, originalId } of written)
      if (!exercise) report.addShortfall({ type: 'unknownExercise', exerciseId: originalId });
    // Trimming never takes a workout below the exercises wanted, so only swapping can.
    const count = countStrength(versions[0]?.workout.slots ?? []);
    for (const { workout, dayIndex } of versions) {
      const { title, easier } = workout;
      const slots = trim(workout);
      const minutes = Math.ceil(estimateSeconds(slots) / 60);
      if (minutes > intake.minutes) report.addShortfall({ type: 'overTime', title, minutes });
      if (count < strengthWanted) report.addShortfall({ type: 'tooFewExercises', title, count });
      report.addWorkout(swaps, workout.slots, slots);
      workouts.push({ dayIndex, title, easier, items: itemsOf(slots) });
    }
  }

  const { title, description, weeks } = outline;
  return {
    outline: { title, description, weeks, workouts: workouts.sort((a, b) => a.dayIndex - b.dayIndex) },
    changes: [...dayChanges(drafts, placed, intake, startDate), ...report.changes(intake.minutes)],
    shortfalls: report.shortfalls(),
  };
}
