import { plain } from '../plain-text';

const SPELLED_OUT: ReadonlyMap<string, string> = new Map([
  ['db', 'dumbbell'],
  ['bb', 'barbell'],
  ['kb', 'kettlebell'],
  ['calves', 'calf'],
  ['flyes', 'fly'],
]);

function singular(word: string): string {
  if (word.length < 3) return word;
  return word
    .replace(/(ch|sh|ss)es$/, '$1')
    .replace(/ies$/, 'y')
    .replace(/([^s])s$/, '$1');
}

/** Lower-case singular words, with no accents or punctuation. */
export function wordsOf(text: string): string[] {
  return plain(text)
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => SPELLED_OUT.get(word) ?? singular(word));
}

/** The slips (a letter added, lost, changed, or swapped with the next) between `typed` and the start of `word`. */
function slipsBetween(typed: string, word: string, allowed: number): number {
  const length = Math.min(word.length, typed.length + allowed);
  let before: number[] = [];
  let above = Array.from({ length: length + 1 }, (_, column) => column);
  for (let row = 1; row <= typed.length; row++) {
    const current = [row];
    let best = row;
    for (let column = 1; column <= length; column++) {
      const changed = (above[column - 1] ?? 0) + (typed[row - 1] === word[column - 1] ? 0 : 1);
      let slips = Math.min(changed, (above[column] ?? 0) + 1, (current[column - 1] ?? 0) + 1);
      if (row > 1 && column > 1 && typed[row - 1] === word[column - 2] && typed[row - 2] === word[column - 1])
        slips = Math.min(slips, (before[column - 2] ?? 0) + 1);
      current.push(slips);
      if (slips < best) best = slips;
    }
    if (best > allowed) return best;
    before = above;
    above = current;
  }
  return Math.min(...above);
}

/** The words closest to one that is not in the library, if any is close enough. */
export function nearestWords(typed: string, words: readonly string[]): string[] {
  if (typed.length < 3) return [];
  const allowed = typed.length >= 7 ? 2 : 1;
  const near = words
    // Few slips spoil both of the first two letters, and this check spares most of the work.
    .filter(
      (word) =>
        word.length >= typed.length - allowed &&
        (word[0] === typed[0] || word[1] === typed[1] || word[0] === typed[1] || word[1] === typed[0]),
    )
    // Three letters are too few to guess from, unless they are only out of order.
    .filter((word) => typed.length > 3 || [...typed].every((letter) => word.slice(0, 4).includes(letter)))
    .map((word) => ({ word, slips: slipsBetween(typed, word, allowed) }));
  const fewest = Math.min(allowed, ...near.map(({ slips }) => slips));
  return near.filter(({ slips }) => slips === fewest).map(({ word }) => word);
}
