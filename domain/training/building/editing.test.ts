import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { byId } from '@/domain/collections';
import { builtInExercises } from '@/server/catalogue/exercises';
import { starterTemplates } from '@/server/catalogue/templates';
import { MAX_ITEMS, planItemSchema, SECTIONS } from '../plan';
import { itemProblem } from './check';
import { changeDay, copyDay, copyWeek, moveDay, repeatUntil, replaceExercise } from './days';
import { checkDraft, draftOf, placeOf } from './draft';
import { record, redo, startHistory, undo } from './history';
import { addItem, moveItem, newItem, removeItem, setSection, toggleSuperset } from './items';
import { AS_TYPED, readTyped, showNumber, withReading } from './numbers';
import { pack, unpack } from './packing';

const exercises = byId(builtInExercises);
const [lift, hold] = ['load', 'timed'].map((kind) =>
  builtInExercises.find((exercise) => exercise.kind === kind),
);
const day = (dayIndex, title, more) => ({ dayIndex, title, easier: false, items: [newItem(lift)], ...more });
const plan = (weeks, ...workouts) => draftOf({ title: 'Plan', weeks, workouts });
const layout = ({ workouts }) =>
  workouts.map(({ dayIndex, title, id = '' }) => `${dayIndex}${title}${id}`).join(' ');

describe('a workout', () => {
  const items = [...'abcd'].map((note) => ({ ...newItem(lift), note }));
  const order = (list) => list.map(({ note, supersetGroup }) => note + (supersetGroup ?? '')).join(' ');
  const paired = toggleSuperset(items, 2);

  test('every exercise starts with a prescription that can be saved', () => {
    expect(builtInExercises.filter((exercise) => itemProblem(newItem(exercise), exercises))).toEqual([]);
  });

  test('a superset is joined, grown and parted', () => {
    expect(order(paired)).toBe('a b1 c1 d');
    expect(order(toggleSuperset(paired, 3))).toBe('a b1 c1 d1');
    expect(order(toggleSuperset(paired, 2))).toBe('a b c d');
    expect(order(removeItem(paired, 1))).toBe('a c d');
  });

  test('reordering never splits a superset', () => {
    expect(order(moveItem(paired, 0, 1))).toBe('b1 c1 a d');
    expect(order(moveItem(paired, 1, 1))).toBe('a c1 b1 d');
    expect(order(moveItem(paired, 2, 1))).toBe('a d b1 c1');
    expect(order(moveItem(paired, 0, -1))).toBe('a b1 c1 d');
  });

  test('a new exercise goes in before the cool-down', () => {
    expect(order(addItem(setSection(items, 0, 'cooldown'), { ...items[0], note: 'e' }))).toBe('b c d e a');
  });

  test('no run of rearranging loses an exercise, mixes the sections or leaves a superset of one', () => {
    const step = fc.constantFrom(
      toggleSuperset,
      ...[-1, 1].map((by) => (list, at) => moveItem(list, at, by)),
      ...SECTIONS.map((section) => (list, at) => setSection(list, at, section)),
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(step, fc.nat(3)), { maxLength: 30 }), (steps) => {
        const list = steps.reduce((held, [change, at]) => change(held, at), items);
        expect(list.map(({ note }) => note).sort()).toEqual([...'abcd']);
        const sections = list.map(({ section }) => SECTIONS.indexOf(section));
        expect(sections).toEqual([...sections].sort());
        for (const [at, { supersetGroup }] of list.entries())
          if (supersetGroup)
            expect([list[at - 1]?.supersetGroup, list[at + 1]?.supersetGroup]).toContain(supersetGroup);
      }),
    );
  });
});

describe('days and weeks', () => {
  const live = plan(2, day(0, 'A', { id: '#' }), day(2, 'B'), day(8, 'C'));

  test('a copy replaces what was there and has no id, and a move swaps days and keeps it', () => {
    expect(layout(copyDay(live, 0, [0, 2, 4]))).toBe('0A# 2A 4A 8C');
    expect(layout(moveDay(live, 0, 2))).toBe('0B 2A# 8C');
    expect(layout(copyWeek(live, 1, [2, 3]))).toBe('0A# 2B 7A 9B 14A 16B');
    expect(copyWeek(live, 1, [3]).weeks).toBe(3);
  });

  test('emptying a day makes it a rest day, and leaves the other days untouched', () => {
    const changed = changeDay(live, 2, '', (workout) => ({ ...workout, items: [] }));
    expect(layout(changed)).toBe('0A# 8C');
    expect(changed.workouts[0]).toBe(live.workouts[0]);
  });

  test('repeating a week progresses it, replaces the weeks after it and lengthens the plan', () => {
    const repeated = repeatUntil(live, 1, 3, { reps: 2 }, exercises);
    expect(layout(repeated)).toBe('0A# 2B 7A 9B 14A 16B');
    expect(repeated.workouts.map(({ items }) => items[0].reps)).toEqual([10, 10, 12, 12, 14, 14]);
    expect(repeated.weeks).toBe(3);
  });

  test('an exercise is replaced throughout by one measured another way', () => {
    const { value } = checkDraft(replaceExercise(live, lift, hold), exercises);
    expect(value.workouts.map(({ items }) => items[0].exerciseId)).toEqual([hold.id, hold.id, hold.id]);
  });

  test('workouts after the last week are left out only of what is saved', () => {
    expect(layout(checkDraft({ ...live, weeks: 1 }, exercises).value)).toBe('0A 2B');
  });
});

describe('typing', () => {
  const { sets, durationSec } = planItemSchema.shape;
  const minutes = { each: 60, decimals: 2, whole: true };

  test('a bad number is kept, blocks saving, and is found again', () => {
    const item = withReading(newItem(lift), 'sets', readTyped('99', sets, AS_TYPED));
    const draft = unpack(
      JSON.parse(JSON.stringify(pack(plan(1, day(0, 'A'), day(3, 'B', { items: [item] }))))),
    );
    const [problem] = checkDraft(draft, exercises).problems;
    expect(problem).toMatchObject({ code: 'outOfRange', params: { min: 1, max: 20 } });
    expect(placeOf(problem, draft)).toMatchObject({
      workout: { dayIndex: 3 },
      item: { sets: 3, unread: { sets: { text: '99' } } },
    });
    expect(withReading(item, 'sets', readTyped('3', sets, AS_TYPED))).toEqual(newItem(lift));
  });

  test('minutes read back as the same seconds, and their limits are in minutes', () => {
    for (let value = 1; value <= 600; value++)
      expect(readTyped(showNumber(value, minutes), durationSec, minutes)).toEqual({ value });
    expect(readTyped('2000', durationSec, minutes).problem.params).toEqual({ min: 0.02, max: 1440 });
  });

  test('undo takes back a run of keystrokes at once, and a new edit ends redo', () => {
    const typed = ['a', 'ab'].reduce((held, text) => record(held, text, 'title'), startHistory(''));
    expect(undo(typed).present).toBe('');
    expect(redo(undo(typed)).present).toBe('ab');
    expect(undo(record(redo(undo(typed)), 'abc', 'title')).present).toBe('ab');
    expect(redo(record(undo(typed), 'x')).present).toBe('x');
  });
});

describe('packing', () => {
  test('loses nothing', () => {
    for (const draft of starterTemplates.map(draftOf)) expect(unpack(pack(draft))).toEqual(draft);
  });

  test('keeps the longest plan well under 2 MB', () => {
    const items = builtInExercises.slice(0, MAX_ITEMS).map((exercise, at) => ({
      ...newItem(exercise),
      loadKg: 10 / 2.2046,
      note: String(at).padEnd(300, '.'),
    }));
    const longest = plan(52, ...Array.from({ length: 364 }, (_, dayIndex) => day(dayIndex, 'A', { items })));
    expect(JSON.stringify(pack(longest)).length).toBeLessThan(650_000);
  });
});
