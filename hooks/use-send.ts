import { useAccount } from '@/context/account';
import { isPassing, problemIn } from '@/domain/problem';
import type { Method } from '@/services/http';

type Send = (method: Method, path: string, body?: unknown) => Promise<void>;

/** Sends a change, then fetches again what is on show under `topics`. So does a refusal: the screen was out of date. */
export function useSend(...topics: string[]): Send {
  const { api, queries } = useAccount();
  const refresh = (): Promise<unknown> =>
    Promise.all(topics.map((topic) => queries.invalidateQueries({ queryKey: topic.split('/') })));
  return (method, path, body) =>
    api.request(method, path, body).then(
      async () => void (await refresh()),
      (error: unknown) => {
        if (!isPassing(problemIn(error))) void refresh();
        throw error;
      },
    );
}
