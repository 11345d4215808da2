import { setImmediate } from 'node:timers/promises';

const TURN_MS = 8;

/** A long loop that lets other requests in as it goes. */
export async function eachPaced<T>(items: Iterable<T>, visit: (item: T) => void): Promise<void> {
  let deadline = performance.now() + TURN_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < deadline) continue;
    await setImmediate();
    deadline = performance.now() + TURN_MS;
  }
}

const PIECE_LENGTH = 16_384;

/** Text in pieces that a streaming parser takes a millisecond or two over. None splits a surrogate pair. */
export function* piecesOf(text: string): Generator<string> {
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + PIECE_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end++;
    yield text.slice(start, end);
  }
}

/** Runs of items whose weights add up to about `most`. */
export function* runsOf<T>(items: Iterable<T>, most: number, weigh: (item: T) => number): Generator<T[]> {
  let run: T[] = [];
  let weight = 0;
  for (const item of items) {
    run.push(item);
    weight += weigh(item);
    if (weight < most) continue;
    yield run;
    [run, weight] = [[], 0];
  }
  if (run.length > 0) yield run;
}
