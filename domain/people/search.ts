import { plain } from '../plain-text';

/** Those whose names hold what was typed, in order of name. */
export function matching<Named extends { name: string | null }>(
  people: readonly Named[],
  search: string,
): Named[] {
  const wanted = plain(search.trim());
  return people
    .filter(({ name }) => plain(name ?? '').includes(wanted))
    .sort((a, b) => (a.name ?? '').localeCompare(b.name ?? ''));
}
