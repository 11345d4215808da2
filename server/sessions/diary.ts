import { localDate } from '@/domain/calendar';
import { overlaps, type Clock, type Span } from '@/domain/meetings/meeting';
import { refuse } from '@/domain/problem';
import { lockRow } from '../db/lock-row';
import { readProfile } from '../records/read';
import type { Tx } from '../services';

type Entry = Span & { id: string };

/** What an expert has ahead of her. */
export interface Diary extends Clock {
  slots: Entry[];
  classes: Entry[];
}

/** It stays as it is until the transaction ends. */
export async function lockDiary({ db, now }: Tx, coachId: string): Promise<Diary> {
  await lockRow(db, 'account', coachId);
  const zone = (await readProfile(db, coachId))?.timeZone ?? refuse('required', 'name');
  const slots = db.selectFrom('slot').where('coachId', '=', coachId).where('end', '>', now);
  const classes = db
    .selectFrom('liveClass')
    .where('hostId', '=', coachId)
    .where('end', '>', now)
    .where('status', 'in', ['scheduled', 'live']);
  return {
    now,
    zone,
    today: localDate(now, zone),
    slots: await slots.select(['id', 'start', 'end']).execute(),
    classes: await classes.select(['id', 'start', 'end']).execute(),
  };
}

/** Slots and classes share one diary, so that she can never be due in two rooms at once. */
export function refuseClash({ slots, classes, zone }: Diary, span: Span, exceptId?: string): void {
  if ([...slots, ...classes].some((entry) => entry.id !== exceptId && overlaps(entry, span)))
    refuse('timeTaken', 'time', { date: localDate(span.start, zone) });
}
