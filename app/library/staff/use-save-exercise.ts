import { useAccount } from '@/context/account';
import { byId } from '@/domain/collections';
import type { Exercise } from '@/domain/training/exercise';

type Save = (method: 'POST' | 'PUT', path: string, body: object) => Promise<Exercise>;

/** Sends a change to `/exercises` + `path`, and shows its result without waiting for the library to reload. */
export function useSaveExercise(): Save {
  const { api, queries } = useAccount();
  return async (method, path, body) => {
    const saved = await api.request<Exercise>(method, `/exercises${path}`, body);
    queries.setQueryData<Exercise[]>(['exercises'], (all = []) => [...byId([...all, saved]).values()]);
    return saved;
  };
}
