import { DAY_MS, daysBetween, type IsoDate } from '@/domain/calendar';
import type { Edit } from './outbox';
import type { QueuedWrite } from './state';

export type Mend = 'again' | 'today' | 'withoutPlan';

const earlier = (instant: string, days: number): string =>
  new Date(Date.parse(instant) - days * DAY_MS).toISOString();

/** The nearest edit to a refused write that the server may accept, so that a workout need never be discarded. */
export function mendedEdit(
  { type, id, value, problem }: QueuedWrite,
  today: IsoDate,
): { edit: Edit; mend: Mend } {
  if (value && 'sets' in value) {
    // The device's clock was ahead when it was logged.
    if (value.date > today) {
      const days = daysBetween(today, value.date);
      const times = {
        date: today,
        startedAt: earlier(value.startedAt, days),
        endedAt: earlier(value.endedAt, days),
      };
      return { mend: 'today', edit: { type: 'workoutLog', id, value: { ...value, ...times } } };
    }
    // The server has lost the plan, as after a restore.
    if (problem?.field === 'planWorkoutId') {
      return {
        mend: 'withoutPlan',
        edit: { type: 'workoutLog', id, value: { ...value, planWorkoutId: null } },
      };
    }
  }
  return { mend: 'again', edit: { type, id, value } as Edit };
}
