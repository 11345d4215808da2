import { fromKeys } from '../../collections';
import { ITEM_NUMBERS, type DraftItem, type DraftWorkout, type PlanDraft } from './draft';

const NUMBERS = [...ITEM_NUMBERS, 'supersetGroup'] as const;
const TEXTS = ['exerciseId', 'section', 'note'] as const;

/** Its numbers, its texts as places in `texts`, and then anything unread. */
type PackedItem = (number | null | DraftItem['unread'])[];

/** A draft at about a fifth of the size: the longest plan would otherwise pass Android's 2 MB for an entry. */
export type PackedDraft = Omit<PlanDraft, 'workouts'> & {
  texts: string[];
  workouts: (Omit<DraftWorkout, 'items'> & { items: PackedItem[] })[];
};

/** Equal drafts pack to the same JSON. */
export function pack(draft: PlanDraft): PackedDraft {
  const places = new Map<string, number>();
  function placeOf(text: string): number {
    const place = places.get(text) ?? places.size;
    places.set(text, place);
    return place;
  }
  function packItem(item: DraftItem): PackedItem {
    const packed: PackedItem = NUMBERS.map((field) => item[field]);
    for (const field of TEXTS) packed.push(placeOf(item[field]));
    if (item.unread) packed.push(item.unread);
    return packed;
  }
  const workouts = draft.workouts.map(({ id, dayIndex, title, easier, items }) => ({
    id,
    dayIndex,
    title,
    easier,
    items: items.map(packItem),
  }));
  return { ...draft, workouts, texts: [...places.keys()] };
}

export function unpack({ texts, workouts, ...details }: PackedDraft): PlanDraft {
  const unpackItem = (packed: PackedItem): DraftItem =>
    ({
      ...fromKeys(NUMBERS, (field) => packed[NUMBERS.indexOf(field)]),
      ...fromKeys(TEXTS, (field) => texts[packed[NUMBERS.length + TEXTS.indexOf(field)] as number]),
      unread: packed[NUMBERS.length + TEXTS.length],
    }) as DraftItem;
  return {
    ...details,
    workouts: workouts.map((workout) => ({ ...workout, items: workout.items.map(unpackItem) })),
  };
}

/** What is being edited: a new plan (perhaps for a member), a template, or a member's live plan. */
export interface BuilderTarget {
  templateId?: string;
  memberId?: string;
  planId?: string;
  /** Tells one new plan from another. With a `templateId`, the plan starts as a copy of it. */
  draftId?: string;
}

export interface KeptDraft {
  target: BuilderTarget;
  /** The id that it will have as a template, chosen early so that a repeated save makes only one. */
  saveAs: string;
  plan: PackedDraft;
}
