import fc from 'fast-check';
import { upTo } from '../records';

/** The seeds to run. `FUZZ=200` runs the first 200, and `FUZZ=17-17` only that one. */
export const SEEDS = (() => {
  const [last, first = 1] = (process.env.FUZZ ?? '1').split('-').map(Number).reverse();
  return upTo(last - first + 1).map((index) => first + index);
})();

/** The same seed gives the same throws. */
export function diceFor(seed) {
  const stream = fc.sample(fc.noBias(fc.infiniteStream(fc.noBias(fc.nat()))), { seed, numRuns: 1 })[0];
  const below = (count) => stream.next().value % count;
  return {
    below,
    between: (min, max) => min + below(Math.floor(max - min) + 1),
    chance: (percent) => below(100) < percent,
    pick: (choices) => choices[below(choices.length)],
  };
}
