import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useAccount } from '@/context/account';

const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  next?: string;
}

export interface Pages<Item> {
  data: Item[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
  /** Present while there is another page. */
  more?(): void;
}

type Filter = Record<string, string>;

export const pagesKey = (path: string, filter: Filter = {}): QueryKey => [
  ...path.split('/').slice(1),
  filter,
];

/** A list route that may be long, a page at a time. `keep` leaves a copy on the device. */
export function usePages<Item>(
  path: string,
  { filter, keep = false }: { filter?: Filter; keep?: boolean } = {},
): Pages<Item> {
  const { api } = useAccount();
  const { data, error, isFetching, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: pagesKey(path, filter),
    queryFn: ({ pageParam }) =>
      api.request<Page<Item>>('GET', path, undefined, {
        params: { ...filter, limit: PAGE_SIZE, after: pageParam || undefined },
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    meta: { keep },
  });
  const more = (): void => void fetchNextPage({ cancelRefetch: false });
  return { data, error, isFetching, refetch: () => refetch(), more: hasNextPage ? more : undefined };
}
