import { expect, test } from 'vitest';
import { BODY_WEIGHT_KG, isWithin } from '../fields';
import { unitsOf } from './convert';
import {
  readAmount,
  readMetric,
  readClockTime,
  readMetricList,
  readNumber,
  typeAmount,
  unclearPart,
} from './typing';

test('198 lb and 14 st 2 lb are both 89.81 kg', () => {
  expect(readMetric('198', 'lb')).toBeCloseTo(89.81, 2);
  expect(readAmount({ large: '14', small: '2' }, 'st')).toBe(198 / 2.2046);
});

test('every 0.1 lb from 55.2 to 771.6 is in range, and reads back unchanged in pounds and in stone', () => {
  for (let tenths = 552; tenths <= 7716; tenths++) {
    const typed = String(tenths / 10);
    const kg = readMetric(typed, 'lb');
    const inStone = readAmount(typeAmount(kg, 'st'), 'st');
    expect([
      isWithin(kg, BODY_WEIGHT_KG),
      typeAmount(kg, 'lb').large,
      typeAmount(inStone, 'lb').large,
    ]).toEqual([true, typed, typed]);
  }
  expect(['55.1', '771.7'].map((typed) => isWithin(readMetric(typed, 'lb'), BODY_WEIGHT_KG))).toEqual([
    false,
    false,
  ]);
});

test('88.89 kg is 14 st 0 lb, and never 13 st 14 lb', () => {
  expect(typeAmount(88.89, 'st')).toEqual({ large: '14', small: '0' });
});

test.each([
  ['93,5', 93.5],
  ['93.5', 93.5],
  ['1,200', 1200],
  ['0,125', 0.125],
  ['2,', 2],
  ['0', 0],
  [' 93.5 kg ', 93.5],
  ['9,3,5', NaN],
  ['1e3', NaN],
  ['93 lb', NaN],
  [' ', undefined],
])('"%s" in a kilogram field reads as %s', (typed, value) => {
  expect(readNumber(typed, 'kg')).toBe(value);
});

test('a two-part amount that cannot be meant as typed names its box', () => {
  expect(unclearPart({ large: '5.10', small: '' }, 'in')).toBe('large');
  expect(unclearPart({ large: '13', small: '14' }, 'st')).toBe('small');
  expect(unclearPart({ large: '', small: '65' }, 'in')).toBeUndefined();
});

test('imperial means pounds and inches, and body weight and load can each be changed', () => {
  expect(unitsOf({ units: 'imperial' })).toEqual({ body: 'lb', load: 'lb', length: 'in' });
  expect(unitsOf({ units: 'imperial', bodyUnit: 'st', loadUnit: 'kg' })).toEqual({
    body: 'st',
    load: 'kg',
    length: 'in',
  });
});

test.each([
  ['2 3 5', [2, 3, 5]],
  ['2, 3 and 5 kg', [2, 3, 5]],
  ['2,3,5', [2, 3, 5]],
  ['2,5 4kg', [2.5, 4]],
  ['7.5', [7.5]],
  ['', []],
  ['2,5', [NaN]],
])('the list of weights "%s" reads as %j', (typed, weights) => {
  expect(readMetricList(typed, 'kg')).toEqual(weights);
});

test('a time of day reads the same however it is typed', () => {
  expect(['18:30', '18.30', '1830', '6:30 pm', ' 6.30PM'].map(readClockTime)).toEqual(Array(5).fill('18:30'));
  expect(['7', '12am', '12 pm', 'noon'].map(readClockTime)).toEqual(['07:00', '00:00', '12:00', 'noon']);
});
