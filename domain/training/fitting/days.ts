import { addDays, weekdayOf, type IsoDate } from '../../calendar';
import { groupBy, sum } from '../../collections';

export interface Booking {
  dayIndex: number;
  title: string;
  isStrength: boolean;
}

function choices(days: readonly number[], count: number): number[][] {
  if (count === 0) return [[]];
  return days.flatMap((day, index) =>
    choices(days.slice(index + 1), count - 1).map((rest) => [day, ...rest]),
  );
}

/** The `count` days with the most even gaps, counting the gap into the next week. Ties start soonest. */
function spread(days: readonly number[], count: number): number[] {
  const unevenness = (chosen: number[]) =>
    sum(chosen.map((day, index) => ((chosen[index + 1] ?? (chosen[0] ?? 0) + 7) - day) ** 2));
  return choices(days, count).reduce((best, chosen) =>
    unevenness(chosen) < unevenness(best) ? chosen : best,
  );
}

/** Returns a function that picks a week's workouts, taking turns across the weeks so that none is always lost. */
function createPicker<T extends Booking>(all: readonly T[]): (week: readonly T[], count: number) => T[] {
  const byTitle = groupBy(all, ({ title }) => title);
  const mostlyStrength = all.filter(({ isStrength }) => isStrength).length * 2 >= all.length;
  const lastPicked = new Map<string | number, number>();
  let turn = 0;

  return (week, count) => {
    // A title used only once, such as "Week 3, day 2", is known by its place in the week.
    const options = week.map((workout, place) => ({
      workout,
      place,
      name: byTitle.get(workout.title)?.length === 1 ? place : workout.title,
    }));
    const picked = new Set<T>();
    let previous = -1;
    while (picked.size < count) {
      // Two days go to what the plan is mostly about, and a third to the other kind of training.
      const wantsStrength = picked.size === 2 ? !mostlyStrength : mostlyStrength;
      const [next] = options
        .filter(({ workout }) => !picked.has(workout))
        .sort(
          (a, b) =>
            Number(b.workout.isStrength === wantsStrength) - Number(a.workout.isStrength === wantsStrength) ||
            (lastPicked.get(a.name) ?? 0) - (lastPicked.get(b.name) ?? 0) ||
            Number(b.place > previous) - Number(a.place > previous),
        );
      if (!next) break;
      picked.add(next.workout);
      lastPicked.set(next.name, ++turn);
      previous = next.place;
    }
    return week.filter((workout) => picked.has(workout));
  };
}

export interface Placed<T> {
  workout: T;
  dayIndex: number;
}

/** Puts each week's workouts on her weekdays, in order and one a day. Those that find no day are left out. */
export function placeOnDays<T extends Booking>(
  workouts: readonly T[],
  weekdays: readonly number[],
  startDate: IsoDate,
): Placed<T>[] {
  const herDays = [0, 1, 2, 3, 4, 5, 6].filter((day) =>
    weekdays.includes(weekdayOf(addDays(startDate, day))),
  );
  const spreads = new Map<number, number[]>();
  const pick = createPicker(workouts);
  const inOrder = [...workouts].sort((a, b) => a.dayIndex - b.dayIndex);

  return [...groupBy(inOrder, ({ dayIndex }) => Math.floor(dayIndex / 7))].flatMap(([week, planned]) => {
    const alreadyFits = planned.every(
      ({ dayIndex }, index) => herDays.includes(dayIndex % 7) && dayIndex !== planned[index - 1]?.dayIndex,
    );
    if (alreadyFits) return planned.map((workout) => ({ workout, dayIndex: workout.dayIndex }));
    const kept = planned.length > herDays.length ? pick(planned, herDays.length) : planned;
    const days = spreads.get(kept.length) ?? spread(herDays, kept.length);
    spreads.set(kept.length, days);
    return kept.map((workout, index) => ({ workout, dayIndex: week * 7 + (days[index] ?? 0) }));
  });
}
