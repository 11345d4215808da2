import fc from 'fast-check';
import { addDays } from '@/domain/calendar';
import { builtInId } from '@/server/catalogue/built-in-id';
import { habitDays, stored, upTo, weighIn, workout } from './records';

const DAYS = 200;
const exerciseId = builtInId('exercise', 'goblet-squat');

// Most fall in the last fortnight, so that days and weeks are shared.
const daysAgo = fc.oneof(fc.nat(DAYS), fc.nat(14));
const some = (item, maxLength) => fc.array(fc.record(item), { maxLength, size: 'max' });

const GOALS = [
  { type: 'weight', startValue: 90, targets: [80, 84, 90, 97] },
  { type: 'weight', startValue: 90, targets: [85], maintains: true },
  { type: 'custom', startValue: 90, targets: [82, 95], girth: 'waist' },
  { type: 'workoutsPerWeek', startValue: 0, targets: [1, 3, 4] },
  { type: 'workoutsPerWeek', startValue: 0, targets: [2], repeats: true },
  { type: 'steps', startValue: 0, targets: [9000, 11_500] },
  { type: 'steps', startValue: 0, targets: [6000], repeats: true },
  { type: 'habitStreak', startValue: 0, targets: [3, 70, 120] },
];

/** Months of logs and goals of every kind, as a function from a member's id to the changes that would store them. */
export const anyLife = (today) =>
  fc
    .record({
      measured: some(
        { ago: daysAgo, value: fc.integer({ min: 78, max: 98 }), kind: fc.constantFrom('weight', 'waist') },
        40,
      ),
      lifted: some({ ago: daysAgo, weightKg: fc.integer({ min: 5, max: 30 }) }, 30),
      walked: some({ ago: daysAgo, steps: fc.nat(12_000) }, 30),
      missed: fc.array(daysAgo, { maxLength: 3 }),
      goals: some(
        {
          goal: fc.constantFrom(...GOALS),
          pick: fc.nat(100),
          ago: fc.oneof(daysAgo, fc.constant(-2)),
          status: fc.constantFrom('active', 'achieved', 'archived'),
        },
        8,
      ),
    })
    .map(({ measured, lifted, walked, missed, goals }) => (userId) => {
      const on = (ago) => addDays(today, -ago);
      const habit = stored('habit', { name: 'Water', targetPerDay: 8 });
      const measurement = measured.map(({ ago, value, kind }) => weighIn(on(ago), value, { kind }));
      const steps = new Map(walked.map(({ ago, steps }) => [on(ago), steps]));
      const records = {
        habit: [habit],
        measurement,
        goal: goals.map(({ goal: { targets, ...goal }, pick, ago, status }) =>
          stored('goal', {
            ...goal,
            status,
            unit: '',
            target: targets[pick % targets.length],
            startDate: on(ago),
            habitId: goal.type === 'habitStreak' ? habit.id : null,
            startMeasurementId: measurement[pick]?.id ?? null,
          }),
        ),
        workoutLog: lifted.map(({ ago, weightKg }) => workout(on(ago), [{ exerciseId, reps: 8, weightKg }])),
        stepCount: [...steps].map(([date, count]) =>
          stored('stepCount', { id: `${userId}:${date}:manual`, date, steps: count }),
        ),
        habitLog: habitDays(
          habit.id,
          on(DAYS),
          upTo(DAYS + 1).filter((day) => !missed.includes(DAYS - day)),
        ),
      };
      return Object.entries(records).flatMap(([type, list]) =>
        list.map(({ id, ...value }) => ({ type, id, value })),
      );
    });
