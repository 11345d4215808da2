import { http } from '@/services/api';
import { write } from '@/services/key-value-store';
import { storage } from '@/services/storage';

// A copy is kept when its owner's sign-in ends without her signing out, since it may hold unsent changes.
const PREFIX = 'kept-copy/';

export const markKept = (userId: string, kept: boolean): Promise<void> =>
  write(storage, [[PREFIX + userId, kept ? userId : null]]);

/** The owners of kept copies whose accounts the server says were deleted. Nothing short of its yes counts. */
export async function deletedOwners(): Promise<string[]> {
  const owners = [...(await storage.read(PREFIX)).values()];
  const answers = await Promise.all(
    owners.map((userId) => http<{ deleted: boolean }>('POST', '/auth/deleted', { userId })),
  );
  return owners.filter((_, index) => answers[index]?.deleted === true);
}
