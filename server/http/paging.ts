import { z } from 'zod';
import { text, whole } from '@/domain/fields';
import { refuse } from '@/domain/problem';

export const MAX_PAGE = 1000;

export const pageQuery = z.object({
  limit: z.coerce.number().pipe(whole(1, MAX_PAGE)).default(MAX_PAGE),
  after: text(300).optional().describe('The `next` of the page before.'),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next?: string;
}

export function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next: z.string().optional() });
}

/** Cuts a page from rows that are sorted by `keyOf` and run at least one past the limit when there are more. */
export function toPage<Item>(rows: Item[], limit: number, keyOf: (item: Item) => string): Page<Item> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return last && rows.length > limit ? { items, next: keyOf(last) } : { items };
}

/** Pages a short list that is already in memory, keeping its order. */
export function pageOf<Item extends { id: string }>(
  all: readonly Item[],
  { limit, after }: PageQuery,
): Page<Item> {
  const start = all.findIndex(({ id }) => id === after) + 1;
  // Starting again from the top would give the caller some items twice.
  if (after && start === 0) refuse('invalid', 'after');
  return toPage(all.slice(start), limit, ({ id }) => id);
}
