import type { Tx } from '../services';

/**
 * Says that whatever is served under `/<topic>` has changed, to some people or else to everyone. An app fetches it
 * again only if it is on show.
 */
export function announce(tx: Tx, topic: string, userIds?: readonly string[]): void {
  for (const userId of userIds ?? [undefined])
    tx.publish({ type: 'frame', userId, frame: { type: 'stale', topic } });
}
