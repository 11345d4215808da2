import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { builtInExercises } from '@/server/catalogue/exercises';
import { starterTemplates } from '@/server/catalogue/templates';
import { intakeOf, library } from '@/server/catalogue/templates/examples';
import { addDays, weekdayOf } from '../calendar';
import { estimateMinutes, isStrength } from './estimate';
import { EQUIPMENT, JOINTS, LEVELS, usesReps } from './exercise';
import { fitPlan, type Shortfall } from './fit';
import type { Intake } from './intake';
import { planItemSchema, SECTIONS, workoutOutlineSchema, type PlanItem } from './plan';
import type { PlanOutline } from './template';

const intakes = (mostJoints: number) =>
  fc
    .record({
      experience: fc.constantFrom(...LEVELS),
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      minutes: fc.oneof(fc.integer({ min: 10, max: 30 }), fc.integer({ min: 10, max: 180 })),
      equipment: fc.subarray([...EQUIPMENT]),
      soreJoints: fc.subarray([...JOINTS], { maxLength: mostJoints }),
      healthFlags: fc.subarray(['heart' as const]),
    })
    .map(intakeOf);
const startDates = fc.nat(6).map((day) => addDays('2027-01-04', day));

const anyItem = fc
  .tuple(
    fc.constantFrom(...builtInExercises),
    fc.integer({ min: 1, max: 20 }),
    fc.integer({ min: 1, max: 200 }),
    fc.nat(900),
    fc.constantFrom('main', ...SECTIONS),
    fc.option(fc.constant(1), { freq: 2 }),
  )
  .map(([{ id, kind }, sets, amount, restSec, section, supersetGroup]) => {
    const measure = usesReps(kind)
      ? { reps: amount }
      : { [kind === 'timed' ? 'durationSec' : 'distanceM']: amount ** 2 };
    return planItemSchema.parse({ exerciseId: id, sets, restSec, section, supersetGroup, ...measure });
  });
const anyPlan = fc
  .array(
    fc.record({
      dayIndex: fc.nat(13),
      easier: fc.boolean(),
      items: fc.uniqueArray(anyItem, { minLength: 1, maxLength: 12, selector: (item) => item.exerciseId }),
    }),
    { minLength: 1 },
  )
  .map((workouts) => ({
    title: 'Plan',
    description: '',
    weeks: 2,
    workouts: workouts.map((workout, index) => ({ ...workout, title: String(index) })),
  }));

const exercisesIn = (items: PlanItem[]) => items.flatMap(({ exerciseId }) => library.get(exerciseId) ?? []);
const strengthIn = (items: PlanItem[]) =>
  exercisesIn(items.filter(({ section }) => section === 'main')).filter(isStrength).length;

/** Checks every guarantee, excusing only what a shortfall admits for that workout. */
function checkFit(plan: PlanOutline, intake: Intake, startDate: string): Shortfall[] {
  const { outline, changes, shortfalls } = fitPlan(plan, intake, startDate, library);
  const faults: string[] = [];
  outline.workouts.forEach((workout, index) => {
    const { title, dayIndex, items } = workoutOutlineSchema.parse(workout);
    const admits = (type: Shortfall['type']) =>
      shortfalls.some((each) => each.type === type && 'title' in each && each.title === title);
    const used = exercisesIn(items);
    const written = plan.workouts.find((each) => each.title === title)?.items ?? [];
    const holds = {
      equipment: used.every(({ equipment }) => equipment.every((piece) => intake.equipment.includes(piece))),
      joints: used.every(({ joints }) => joints.every((joint) => !intake.soreJoints.includes(joint))),
      noRepeats: new Set(used).size === items.length,
      measures: items.every(({ reps }, at) => (reps !== null) === usesReps(used[at]?.kind ?? 'load')),
      herDay: intake.weekdays.includes(weekdayOf(addDays(startDate, dayIndex))) && dayIndex < plan.weeks * 7,
      oneADay: dayIndex > (outline.workouts[index - 1]?.dayIndex ?? -1),
      threeExercises: strengthIn(items) >= Math.min(3, strengthIn(written)) || admits('tooFewExercises'),
      herMinutes: estimateMinutes(items, library) <= intake.minutes || admits('overTime'),
    };
    for (const [guarantee, held] of Object.entries(holds))
      if (!held) faults.push([plan.title, title, dayIndex, guarantee].join(' '));
  });
  expect(faults).toEqual([]);
  expect(new Set(changes.map((change) => JSON.stringify(change))).size).toBe(changes.length);
  return shortfalls;
}

describe('a fitted plan', () => {
  it('suits her equipment, joints, days and minutes for every starter plan, or says where it cannot', () => {
    fc.assert(
      fc.property(intakes(JOINTS.length), startDates, (intake, start) => {
        for (const template of starterTemplates) checkFit(template, intake, start);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it('has no shortfall with any starter plan when she has at most one sore joint', () => {
    fc.assert(
      fc.property(intakes(1), startDates, (intake, start) => {
        expect(starterTemplates.flatMap((template) => checkFit(template, intake, start))).toEqual([]);
      }),
      { seed: 2, numRuns: 100 },
    );
  });

  it('keeps the same guarantees for whatever a coach writes', () => {
    fc.assert(
      fc.property(
        anyPlan,
        intakes(JOINTS.length),
        startDates,
        (plan, intake, start) => void checkFit(plan, intake, start),
      ),
      { seed: 3, numRuns: 300 },
    );
  });
});
