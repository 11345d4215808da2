import { expect, test } from 'vitest';
import { BODY_WEIGHT_KG, LOAD_KG } from '@/domain/fields';
import { toMetric, unitsOf } from '@/domain/units/convert';
import { formatAmount, formatLoad, formatWeight } from './amounts';
import { describeProblem } from './describe-problem';

const metric = unitsOf();
const pounds = unitsOf({ units: 'imperial' });
const stone = unitsOf({ units: 'imperial', bodyUnit: 'st' });

test('amounts are shown in the reader’s units', () => {
  expect(formatWeight(toMetric(198, 'lb'), pounds)).toBe('198 lb');
  expect(formatWeight(88.89, stone)).toBe('14 st 0 lb');
  expect(formatAmount(165, 'height', pounds)).toBe('5 ft 5 in');
  expect(formatLoad(0, metric)).toBe('0 kg');
});

test.each([
  ['25–350 kg', BODY_WEIGHT_KG, metric],
  ['55.2–771.6 lb', BODY_WEIGHT_KG, pounds],
  ['3 st 13.2 lb to 55 st 1.6 lb', BODY_WEIGHT_KG, stone],
  ['0–1000 kg', LOAD_KG, metric],
])('a range message says %s, rounded inwards', (range, params, units) => {
  expect(describeProblem({ code: 'outOfRange', field: 'valueMetric', params }, units)).toContain(range);
});
