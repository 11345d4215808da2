import { MAX_FILE_ACTIVITIES } from '@/domain/imports/files';
import { refuse } from '@/domain/problem';
import { en } from '@/locales/en';
import { t } from '@/locales/i18n';
import type { Findings } from '../entries';

export interface Activity {
  /** FIT's or TCX's name for it. */
  sport: string;
  /** Epoch milliseconds. */
  startedAt: number;
  seconds: number;
  distanceM: number;
  caloriesKcal: number;
}

const LONGEST_SEC = 7 * 86_400;

const isNamed = (sport: string): sport is keyof typeof en.devices.sport =>
  Object.hasOwn(en.devices.sport, sport);

/** A figure that the file lacks or garbles is NaN. */
export function addActivity(findings: Findings, line: number, activity: Activity): void {
  const { startedAt, seconds, distanceM, caloriesKcal } = activity;
  const sport = activity.sport.toLowerCase();
  if (findings.found.length + findings.skippedCount >= MAX_FILE_ACTIVITIES)
    refuse('tooManyActivities', 'file', { max: MAX_FILE_ACTIVITIES });
  findings.attempt(line, () => {
    if (Number.isNaN(startedAt)) refuse('invalidDate', 'startedAt');
    if (!(seconds >= 0 && seconds <= LONGEST_SEC)) refuse('invalid', 'duration');
    if (!(distanceM >= 0)) refuse('invalid', 'distanceM');
    if (!(caloriesKcal >= 0)) refuse('invalid', 'kcal');
    const start = new Date(startedAt).toISOString();
    findings.found.push({
      line,
      id: findings.nextId(start),
      entry: {
        type: 'workoutLog',
        start,
        seconds: Math.round(seconds),
        title: t(`devices.sport.${isNamed(sport) ? sport : 'other'}`),
        sets: [],
        notes: [],
        distanceM: distanceM || undefined,
        caloriesKcal: caloriesKcal || undefined,
      },
    });
  });
}
