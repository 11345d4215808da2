import { byId } from '../collections';
import type { Message, Receipt } from './message';

// A history is what a device holds of one thread, newest first.

/** Frames and pages may come twice, and in any order. A message that was read stays read. */
export function mergeMessages(held: readonly Message[], incoming: readonly Message[]): Message[] {
  const all = byId(held);
  for (const message of incoming) if (!all.get(message.id)?.readAt) all.set(message.id, message);
  return [...all.values()].sort((a, b) => b.seq - a.seq);
}

/** The ids held that the newest page should have and lacks. A restored server has lost them, and reuses their `seq`. */
export function lostFrom(held: readonly Message[], newestPage: readonly Message[]): string[] {
  const [served, oldest] = [byId(newestPage), newestPage.at(-1)?.seq ?? 0];
  return held.filter(({ id, seq }) => seq >= oldest && !served.has(id)).map(({ id }) => id);
}

/** The newest messages, back to the first gap. Paging on from there fills it. */
export function unbroken(history: readonly Message[]): Message[] {
  const newest = history[0]?.seq ?? 0;
  return history.filter(({ seq }, index) => seq === newest - index);
}

export const hasOlder = (history: readonly Message[]): boolean => (history.at(-1)?.seq ?? 1) > 1;

export function withReceipt(history: readonly Message[], { readerId, seq, readAt }: Receipt): Message[] {
  return history.map((message) =>
    message.senderId !== readerId && message.seq <= seq && !message.readAt ? { ...message, readAt } : message,
  );
}

/** Reading a message reads all before it, so one receipt speaks for older copies too. */
export function readUpTo(history: readonly Message[], senderId: string): number {
  return history.find((message) => message.senderId === senderId && message.readAt)?.seq ?? 0;
}
