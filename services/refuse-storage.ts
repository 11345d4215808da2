import { refuse } from '@/domain/problem';

export function refuseStorage(error: unknown): never {
  return refuse(
    error instanceof Error && error.name === 'QuotaExceededError' ? 'deviceFull' : 'storageFailed',
  );
}
