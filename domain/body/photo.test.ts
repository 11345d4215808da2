import { expect, test } from 'vitest';
import { weighInNear } from './photo';

const entry = (date, kind = 'weight') => ({ id: date, date, kind, valueMetric: 90, takenAt: date });
const entries = [entry('2026-03-10'), entry('2026-03-14'), entry('2026-03-11', 'waist')];

test.each([
  ['2026-03-02', undefined],
  ['2026-03-03', '2026-03-10'],
  ['2026-03-11', '2026-03-10'],
  ['2026-03-12', '2026-03-14'],
  ['2026-03-22', undefined],
])('a photo of %s goes with the weigh-in of %s', (date, wanted) => {
  expect(weighInNear(entries, date)?.date).toBe(wanted);
});
