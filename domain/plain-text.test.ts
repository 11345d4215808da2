import { expect, test } from 'vitest';
import { plain } from './plain-text';

test.each([
  ['Crème Fraîche', 'creme fraiche'],
  ['İpek Nguyễn', 'ipek nguyen'],
  ['Ёлка', 'елка'],
])('“%s” is found by typing “%s”', (written, typed) => {
  expect(plain(written)).toBe(typed);
});

test.each([
  ['दाल', 'दिल'],
  ['パン', 'バン'],
])('“%s” and “%s” stay different words', (one, other) => {
  expect(plain(one)).not.toBe(plain(other));
});
