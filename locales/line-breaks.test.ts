import { expect, test } from 'vitest';
import { keepTogether } from './line-breaks';

test.each([
  ['From 13 st 9 lb on 6 Jan 2027', 'From 13~st 9~lb on 6~Jan~2027'],
  ['About 23 min · 16 sets · 8–12 reps', 'About 23~min · 16~sets · 8–12~reps'],
  ['Tuesday 12 January', 'Tuesday 12~January'],
  ['7 of 10 sessions, 3 more', '7 of 10 sessions, 3 more'],
])('“%s” can break only where no unit is left behind', (text, joined) => {
  expect(keepTogether(text)).toBe(joined.replaceAll('~', '\u00a0'));
});
