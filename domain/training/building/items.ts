import { alternatesWith } from '../estimate';
import type { Exercise } from '../exercise';
import { MAX_ITEMS, planItemSchema, SECTIONS, type PlanItem } from '../plan';
import { effortField } from './check';
import type { DraftItem } from './draft';

type Items = readonly DraftItem[];

/** A superset, or an exercise by itself. */
type Block = DraftItem[];

function blocksOf(items: Items): Block[] {
  const blocks: Block[] = [];
  items.forEach((item, index) => {
    if (neighbourOf(items, index, -1) === 'partner') blocks.at(-1)?.push(item);
    else blocks.push([item]);
  });
  return blocks;
}

/** Warm-ups first and cool-downs last, with the supersets numbered afresh. */
function itemsOf(blocks: Block[]): DraftItem[] {
  let supersets = 0;
  return SECTIONS.flatMap((section) => blocks.filter(([first]) => first?.section === section)).flatMap(
    (block) => {
      const supersetGroup = block.length > 1 ? ++supersets : null;
      return block.map((item) => (item.supersetGroup === supersetGroup ? item : { ...item, supersetGroup }));
    },
  );
}

function locate(items: Items, index: number): { blocks: Block[]; at: number; block: Block; place: number } {
  const blocks = blocksOf(items);
  let [at, place] = [0, index];
  for (const block of blocks) {
    if (place < block.length) return { blocks, at, block, place };
    place -= block.length;
    at++;
  }
  return { blocks, at, block: [], place };
}

function swap<T>(list: T[], a: number, b: number): void {
  [list[a], list[b]] = [list[b] as T, list[a] as T];
}

/** A sensible first prescription, so that a plan can be saved without typing a number. */
export function newItem({ id, kind, pattern }: Exercise): PlanItem {
  const once = pattern === 'cardio' || pattern === 'mobility';
  const field = effortField(kind);
  const efforts =
    pattern === 'cardio'
      ? { reps: 20, durationSec: 600, distanceM: 1000 }
      : { reps: 10, durationSec: 30, distanceM: 20 };
  return planItemSchema.parse({
    exerciseId: id,
    sets: once ? 1 : 3,
    restSec: once ? 0 : 60,
    [field]: efforts[field],
  });
}

export const addItem = (items: Items, item: DraftItem): DraftItem[] =>
  items.length < MAX_ITEMS ? itemsOf([...blocksOf(items), [item]]) : [...items];

export const changeItem = (
  items: Items,
  index: number,
  change: (item: DraftItem) => DraftItem,
): DraftItem[] => items.map((item, at) => (at === index ? change(item) : item));

export function removeItem(items: Items, index: number): DraftItem[] {
  const { blocks, block, place } = locate(items, index);
  block.splice(place, 1);
  return itemsOf(blocks);
}

export type Neighbour = 'partner' | 'other' | 'edge';

export function neighbourOf(items: Items, index: number, step: -1 | 1): Neighbour {
  const [item, neighbour] = [items[index], items[index + step]];
  if (!item || neighbour?.section !== item.section) return 'edge';
  return alternatesWith(item, neighbour) ? 'partner' : 'other';
}

/** Within a superset it changes places. At the edge of one, the whole superset moves, so none is split. */
export function moveItem(items: Items, index: number, step: -1 | 1): DraftItem[] {
  const { blocks, at, block, place } = locate(items, index);
  if (block[place + step]) swap(block, place, place + step);
  else if (neighbourOf(items, index, step) !== 'edge') swap(blocks, at, at + step);
  return itemsOf(blocks);
}

/** It goes to the end of that section. */
export function setSection(items: Items, index: number, section: PlanItem['section']): DraftItem[] {
  const item = items[index];
  if (!item || item.section === section) return [...items];
  return addItem(removeItem(items, index), { ...item, section, supersetGroup: null });
}

/** Joins the item to the one above it, or parts them. */
export function toggleSuperset(items: Items, index: number): DraftItem[] {
  const { blocks, at, block, place } = locate(items, index);
  if (place > 0) blocks.splice(at, 1, block.slice(0, place), block.slice(place));
  else if (neighbourOf(items, index, -1) !== 'edge')
    blocks.splice(at - 1, 2, [...(blocks[at - 1] ?? []), ...block]);
  return itemsOf(blocks);
}
