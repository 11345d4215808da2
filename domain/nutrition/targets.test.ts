import { expect, test } from 'vitest';
import { recentFoods, slotAt, totalsOf } from './diary';
import { searchFoods } from './food';
import { targetOn } from './targets';

const TODAY = '2027-06-15';
const basis = {
  date: TODAY,
  sex: 'female',
  birthYear: 1975,
  heightCm: 165,
  hasLossGoal: true,
  isPregnant: false,
};
const weighIn = (date, valueMetric) => ({ id: date, date, kind: 'weight', valueMetric, takenAt: date });
const answers = (more) => [{ date: '2027-06-01', activity: 'light', cautions: [], ...more }];
const evidence = (more) => ({
  measurement: [weighIn('2027-06-01', 90)],
  nutritionAnswers: answers(),
  targetBasis: [],
  coachTarget: [],
  ...more,
});
const target = (more, present, date = TODAY) => targetOn(date, evidence(more), { ...basis, ...present });

test('a woman of 52, 165 cm and 90 kg rests at 1,510.25 kcal and has a target of 1,477', () => {
  expect(target()).toMatchObject({ kcal: 1477, proteinG: 92, carbsG: 166, fatG: 49 });
  expect(target().working.restingKcal).toBe(1510.25);
});

test.each([
  ['male', 'moderate', 1998],
  ['undisclosed', 'light', 1591],
  ['female', 'low', 1212],
])('%s with %s activity has a target of %d', (sex, activity, kcal) => {
  expect(target({ nutritionAnswers: answers({ activity }) }, { sex }).kcal).toBe(kcal);
});

test.each([
  ['female', 1200],
  ['male', 1500],
  ['undisclosed', 1350],
])('the target for %s is never under %d', (sex, kcal) => {
  const light = { measurement: [weighIn(TODAY, 55)], nutritionAnswers: answers({ activity: 'low' }) };
  expect(target(light, { sex })).toMatchObject({ kcal, working: { raisedTo: kcal } });
});

test('there is no deficit before she answers, after a yes, or without a goal to lose weight', () => {
  const targets = [
    target({ nutritionAnswers: [] }),
    target({ nutritionAnswers: answers({ cautions: ['eatingDisorder'] }) }),
    target({}, { isPregnant: true }),
    target({}, { hasLossGoal: false }),
  ];
  expect(targets.map(({ kcal }) => kcal)).toEqual([2077, 2077, 2077, 2077]);
  expect(targets.map(({ working }) => working.aim)).toEqual([
    'unanswered',
    'caution',
    'caution',
    'noLossGoal',
  ]);
});

test.each([
  ['until she answers', { nutritionAnswers: [] }, {}],
  ['after a yes', { nutritionAnswers: answers({ cautions: ['eatingDisorder'] }) }, {}],
  ['when her training answers mention pregnancy', {}, { isPregnant: true }],
])('%s her coach can raise her target, but not lower it', (_when, more, present) => {
  const withCoach = (kcal) => ({ ...more, coachTarget: [{ date: TODAY, kcal, authorName: 'Cora' }] });
  expect(target(withCoach(2076), present)).toEqual(target(more, present));
  expect(target(withCoach(2076), present).kcal).toBe(2077);
  expect(target(withCoach(2400), present)).toMatchObject({ kcal: 2400, setBy: 'Cora' });
  expect(target(withCoach(2400), { ...present, heightCm: null })).toBeUndefined();
});

test('without a height there is only the target that her coach sets', () => {
  expect(target({}, { heightCm: null })).toBeUndefined();
  const coachTarget = [
    { date: TODAY, kcal: 1600, proteinG: 120, carbsG: null, fatG: null, authorName: 'Cora' },
  ];
  expect(target({ coachTarget }, { heightCm: null })).toEqual({
    ...{ kcal: 1600, proteinG: 120, carbsG: 180, fatG: 53 },
    setBy: 'Cora',
  });
});

test('whatever changes today leaves yesterday alone', () => {
  const changed = {
    measurement: [weighIn('2027-06-01', 90), weighIn(TODAY, 85)],
    nutritionAnswers: [...answers(), ...answers({ date: TODAY, activity: 'moderate' })],
    targetBasis: [{ ...basis, date: '2027-06-10' }],
    coachTarget: [{ date: TODAY, kcal: 1900, authorName: 'Cora' }],
  };
  const present = { heightCm: 170, hasLossGoal: false };
  expect(target(changed, present).kcal).toBe(1900);
  expect(target(changed, present, '2027-06-14').kcal).toBe(1477);
  expect(target(changed, present, '2027-06-02').kcal).toBe(1477);
});

const meal = (name, more) => ({
  ...{ name, portion: '', kcal: 100, proteinG: null, carbsG: null, fatG: null, date: TODAY, slot: 'lunch' },
  ...more,
});

test('an unknown macro is not counted as zero', () => {
  expect(totalsOf([meal('Egg', { proteinG: 6, fatG: 0 }), meal('Cake', { fatG: 9 })])).toEqual({
    kcal: 200,
    proteinG: { grams: 6, partial: true },
    carbsG: { grams: null, partial: true },
    fatG: { grams: 9, partial: false },
  });
  expect(totalsOf([]).fatG).toEqual({ grams: 0, partial: false });
});

test('recent foods come once each, as last logged, with those of this meal first', () => {
  const entries = [
    meal('Crème fraîche', { date: '2027-06-01', slot: 'breakfast' }),
    meal('Apple'),
    meal('creme fraiche', { date: '2027-06-02', kcal: 90 }),
  ];
  expect(recentFoods(entries, 'breakfast')).toMatchObject([
    { name: 'creme fraiche', kcal: 90 },
    { name: 'Apple' },
  ]);
  expect(searchFoods(entries, 'FRAÎ cre')).toHaveLength(2);
});

test('the time of day suggests the meal', () => {
  expect(['07:30', '13:00', '16:00', '19:00', '01:00'].map(slotAt)).toEqual([
    'breakfast',
    'lunch',
    'snack',
    'dinner',
    'snack',
  ]);
});
