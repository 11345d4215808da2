import { alternatesWith } from '../estimate';
import type { Exercise } from '../exercise';
import { retarget } from '../suitability';
import { changeSet } from './sets';
import {
  freeItem,
  isOpen,
  prepareExercise,
  type ActiveExercise,
  type ActiveWorkout,
  type SetPlace,
  type Timer,
  type Trainee,
} from './workout';

/** A countdown names its set by position, so it stops if that exercise gains or loses one. */
export function changeExercise(
  workout: ActiveWorkout,
  index: number,
  change: (entry: ActiveExercise) => ActiveExercise,
): ActiveWorkout {
  const exercises = workout.exercises.map((entry, at) => (at === index ? change(entry) : entry));
  const shifted =
    workout.timer?.place?.exercise === index &&
    exercises[index]?.sets.length !== workout.exercises[index]?.sets.length;
  return { ...workout, exercises, timer: shifted ? null : workout.timer };
}

/** The positions of the superset that an exercise is in, or just its own. */
function groupOf({ exercises }: ActiveWorkout, index: number): number[] {
  const linked = (at: number): boolean =>
    Boolean(exercises[at] && alternatesWith(exercises[at].item, exercises[at + 1]?.item));
  let [first, last] = [index, index];
  while (linked(first - 1)) first--;
  while (linked(last)) last++;
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** The set to do next in the exercise in view, or else in the first one that has any left. */
export function nextSet({ exercises, focus }: ActiveWorkout): SetPlace | undefined {
  const order = exercises.map((_, offset) => (focus + offset) % exercises.length);
  return order
    .map((exercise) => ({ exercise, set: exercises[exercise]?.sets.findIndex(isOpen) ?? -1 }))
    .find(({ set }) => set >= 0);
}

/** The set that she logged most recently. */
export function latestSet({ exercises }: ActiveWorkout): SetPlace | undefined {
  const logged = exercises.flatMap(({ sets }, exercise) =>
    sets.flatMap(({ doneAt }, set) => (doneAt === null ? [] : { doneAt, place: { exercise, set } })),
  );
  return logged.sort((a, b) => a.doneAt - b.doneAt).at(-1)?.place;
}

const timerOf = (totalSec: number, now: number): Timer => ({ totalSec, endsAt: now + totalSec * 1000 });

/** Logs a set and moves on. A superset alternates, and rests once a round. Nothing rests before a drop set, or at the end. */
export function tickSet(workout: ActiveWorkout, place: SetPlace, now: number): ActiveWorkout {
  const ticked = changeExercise(workout, place.exercise, (entry) =>
    changeSet(entry, place.set, { doneAt: now }),
  );
  const { exercises } = ticked;
  if (exercises[place.exercise]?.sets.find(isOpen)?.type === 'drop')
    return { ...ticked, focus: place.exercise, timer: null };

  const group = groupOf(ticked, place.exercise);
  const unfinished = group.filter((index) => exercises[index]?.sets.some(isOpen));
  const partner = unfinished.find((index) => index > place.exercise);
  if (partner !== undefined) return { ...ticked, focus: partner, timer: null };

  const focus = unfinished[0] ?? nextSet({ ...ticked, focus: place.exercise })?.exercise;
  const restSec =
    focus === undefined ? 0 : Math.max(...group.map((index) => exercises[index]?.item.restSec ?? 0));
  return { ...ticked, focus: focus ?? place.exercise, timer: restSec > 0 ? timerOf(restSec, now) : null };
}

export const secondsLeft = ({ endsAt }: Timer, now: number): number => Math.max(0, (endsAt - now) / 1000);

export function extendRest(workout: ActiveWorkout, seconds: number, now: number): ActiveWorkout {
  if (!workout.timer) return workout;
  const timer = { endsAt: workout.timer.endsAt + seconds * 1000, totalSec: workout.timer.totalSec + seconds };
  return { ...workout, timer: timer.endsAt > now ? timer : null };
}

/** Counts a timed set down, once for each of its `sides`. */
export function startCountdown(
  workout: ActiveWorkout,
  place: SetPlace,
  sides: number,
  now: number,
): ActiveWorkout {
  const seconds = workout.exercises[place.exercise]?.sets[place.set]?.durationSec;
  return seconds
    ? { ...workout, focus: place.exercise, timer: { ...timerOf(seconds * sides, now), place } }
    : workout;
}

// Stopped any sooner, it was a false start or a double tap.
const SHORTEST_HOLD_SEC = 3;

/** Ends the timer. A timed set is logged as of its end, or for as long as she held it if she stopped early. */
export function endTimer(workout: ActiveWorkout, now: number): ActiveWorkout {
  const { timer } = workout;
  const planned = timer?.place && workout.exercises[timer.place.exercise]?.sets[timer.place.set]?.durationSec;
  if (!timer?.place || !planned) return { ...workout, timer: null };
  const { place } = timer;
  const left = secondsLeft(timer, now);
  const durationSec = Math.round(planned * (1 - left / timer.totalSec));
  if (left > 0 && durationSec < SHORTEST_HOLD_SEC) return { ...workout, timer: null };
  return tickSet(
    changeExercise(workout, place.exercise, (entry) => changeSet(entry, place.set, { durationSec })),
    place,
    Math.min(now, timer.endsAt),
  );
}

/** Puts the exercises in a new order, keeping the same one in view. A countdown names its set by position, so it stops. */
function rearrange(workout: ActiveWorkout, exercises: ActiveExercise[]): ActiveWorkout {
  const focus = exercises.findIndex(({ key }) => key === workout.exercises[workout.focus]?.key);
  const timer = workout.timer?.place ? null : workout.timer;
  return {
    ...workout,
    exercises,
    timer,
    focus: focus >= 0 ? focus : Math.max(0, Math.min(workout.focus, exercises.length - 1)),
  };
}

export function insertExercise(workout: ActiveWorkout, index: number, entry: ActiveExercise): ActiveWorkout {
  const others = workout.exercises.filter(({ key }) => key !== entry.key);
  return rearrange(workout, [...others.slice(0, index), entry, ...others.slice(index)]);
}

export const removeExercise = (workout: ActiveWorkout, key: number): ActiveWorkout =>
  rearrange(
    workout,
    workout.exercises.filter((entry) => entry.key !== key),
  );

export function addExercise(
  workout: ActiveWorkout,
  exercise: Exercise,
  key: number,
  trainee: Trainee,
): ActiveWorkout {
  const index = workout.exercises.length;
  return {
    ...insertExercise(workout, index, prepareExercise(key, freeItem(exercise), workout, trainee)),
    focus: index,
  };
}

/** The sets still to do go to the new exercise. Any already done stay with the old one, and no other exercise changes. */
export function swapExercise(
  workout: ActiveWorkout,
  index: number,
  to: Exercise,
  key: number,
  trainee: Trainee,
): ActiveWorkout {
  const entry = workout.exercises[index];
  const from = entry && trainee.exercises.get(entry.item.exerciseId);
  if (!entry || !from) return workout;
  const done = entry.sets.filter((set) => !isOpen(set));
  const item = retarget({ ...entry.item, sets: Math.max(1, entry.sets.length - done.length) }, from, to);
  const kept = done.length > 0 ? [{ ...entry, sets: done }] : [];
  const exercises = workout.exercises.flatMap((other) =>
    other === entry ? [...kept, prepareExercise(key, item, workout, trainee)] : other,
  );
  return { ...rearrange(workout, exercises), focus: index + kept.length };
}
