import { daysBetween, type IsoDate } from '../calendar';
import { isStrength } from './estimate';
import { usesLoad, type Exercise } from './exercise';
import { nearestBelow, type Ladder } from './loads';
import { SMALLEST_GAIN_KG } from './personal-records';
import type { PlanItem } from './plan';
import { fullSessions, type Session } from './sessions';
import type { LoggedSet } from './workout-log';

export type SetValues = Pick<LoggedSet, 'reps' | 'weightKg' | 'durationSec' | 'distanceM'>;

export type Reason =
  | 'asPlanned'
  | 'firstTime'
  | 'coachsLoad'
  | 'easierWeek'
  | 'pain'
  | 'backAfterBreak'
  | 'underRange'
  | 'hold'
  | 'heavier'
  | 'lessHelp'
  | 'repsBeforeLoad'
  | 'more'
  | 'harderVariation'
  | 'atTheTop';

export interface Advice {
  reason: Reason;
  /** The fewest reps, or seconds, that she did in a set last time. */
  last: number | null;
  /** One entry for each prescribed set. */
  sets: SetValues[];
}

export interface Situation {
  item: PlanItem;
  exercise: Exercise;
  /** Newest first. */
  sessions: readonly Session[];
  /** She reported pain the last time that it came up. */
  hurt: boolean;
  /** It has a harder variation that suits her equipment and joints. */
  hasHarder: boolean;
  ladder: Ladder;
  today: IsoDate;
  easier: boolean;
}

const BREAK_DAYS = 21;
const DELOAD_SHARE = 0.9;
const BIGGEST_JUMP = 1.25;
/** How far past the plan's top reps or seconds she is taken, before something harder is named. */
const STRETCH = 1.5;
const EXTRA_REPS = 2;
const EXTRA_SECONDS = 5;

type Choice = [reason: Reason, values?: Partial<SetValues> | ((index: number) => Partial<SetValues>)];

/** Her hardest load in a session, and the sets done at it. */
function topSets({ sets }: Session, { kind }: Exercise): { weightKg: number | null; sets: LoggedSet[] } {
  const loads = usesLoad(kind) ? sets.flatMap(({ weightKg }) => weightKg ?? []) : [];
  if (loads.length === 0) return { weightKg: null, sets };
  const weightKg = kind === 'assisted' ? Math.min(...loads) : Math.max(...loads);
  return {
    weightKg,
    sets: sets.filter(
      (set) => set.weightKg !== null && Math.abs(set.weightKg - weightKg) <= SMALLEST_GAIN_KG,
    ),
  };
}

const effortOf = ({ reps, durationSec }: LoggedSet): number => reps ?? durationSec ?? 0;
const leastOf = (sets: readonly LoggedSet[]): number => Math.min(...sets.map(effortOf));
const asked = ({ log }: Session, item: PlanItem): PlanItem =>
  log.prescribed.find(({ exerciseId, section }) => exerciseId === item.exerciseId && section === 'main') ??
  item;

function choose(
  { item, exercise, sessions, hurt, hasHarder, ladder, today, easier }: Situation,
  [last, before]: Session[],
): Choice {
  const { kind } = exercise;
  const [latest] = sessions;
  const loaded = usesLoad(kind);
  const latestLoad = latest && topSets(last ?? latest, exercise).weightKg;
  const sameLoad = {
    weightKg: item.loadKg ?? (loaded ? (latestLoad ?? (kind === 'load' ? ladder.first : null)) : null),
  };

  if (item.section !== 'main') {
    const warmUps = sessions.flatMap(({ sets }) => sets.filter(({ type }) => type === 'warmup'));
    const light = kind === 'load' ? (warmUps[0]?.weightKg ?? ladder.first) : sameLoad.weightKg;
    return [hurt ? 'pain' : 'asPlanned', { weightKg: item.loadKg ?? light }];
  }
  if (hurt) {
    const loads = [sameLoad.weightKg, latestLoad].filter((kg) => typeof kg === 'number');
    return [
      'pain',
      loads.length > 0 ? { weightKg: kind === 'assisted' ? Math.max(...loads) : Math.min(...loads) } : {},
    ];
  }
  if (!isStrength(exercise) || kind === 'distance') return ['asPlanned', sameLoad];
  if (easier) return ['easierWeek', sameLoad];
  if (!last || !latest)
    return [item.loadKg === null ? (loaded ? 'firstTime' : 'asPlanned') : 'coachsLoad', sameLoad];

  const { weightKg, sets } = topSets(last, exercise);
  const field = kind === 'timed' ? 'durationSec' : 'reps';
  const bottom = item[field] ?? 1;
  const top = (field === 'reps' && item.repsMax) || bottom;
  const ceiling = Math.ceil(top * STRETCH);
  const least = leastOf(sets);
  /** A little more than that set last time, within the range. */
  const creep = (index: number): Partial<SetValues> => {
    const did = effortOf(sets[index] ?? sets.at(-1) ?? (last.sets[0] as LoggedSet));
    return {
      ...sameLoad,
      [field]: Math.max(bottom, Math.min(Math.max(top, Math.min(did, ceiling)), did + 1)),
    };
  };

  if (item.loadKg !== null)
    return ['coachsLoad', Math.abs(item.loadKg - (weightKg ?? NaN)) <= SMALLEST_GAIN_KG ? creep : sameLoad];

  const eased =
    weightKg === null
      ? null
      : kind === 'assisted'
        ? ladder.heavier(weightKg)
        : nearestBelow(ladder, weightKg, weightKg * DELOAD_SHARE);
  if (daysBetween(latest.log.date, today) >= BREAK_DAYS)
    return ['backAfterBreak', { weightKg: eased ?? weightKg }];
  const wasUnder = (session: Session): boolean => {
    const hardest = topSets(session, exercise);
    const isSameLoad = Math.abs((hardest.weightKg ?? 0) - (weightKg ?? 0)) <= SMALLEST_GAIN_KG;
    return isSameLoad && leastOf(hardest.sets) < (asked(session, item)[field] ?? bottom);
  };
  if (eased && before && wasUnder(last) && wasUnder(before)) return ['underRange', { weightKg: eased }];
  if (sets.length < asked(last, item).sets || least < top) return ['hold', creep];

  if (weightKg !== null) {
    const next = kind === 'assisted' ? ladder.lighter(weightKg) : ladder.heavier(weightKg);
    const isBigJump =
      kind === 'load' && weightKg > 0 && (next ?? 0) > weightKg * BIGGEST_JUMP + SMALLEST_GAIN_KG;
    if (next !== undefined && (!isBigJump || least >= ceiling))
      return [kind === 'assisted' ? 'lessHelp' : 'heavier', { weightKg: next }];
    if (least < ceiling)
      return [
        next === undefined ? 'more' : 'repsBeforeLoad',
        { weightKg, reps: Math.min(ceiling, least + EXTRA_REPS) },
      ];
  } else if (least < ceiling) {
    return ['more', { [field]: Math.min(ceiling, least + (kind === 'timed' ? EXTRA_SECONDS : 1)) }];
  }
  return [hasHarder ? 'harderVariation' : 'atTheTop', { weightKg, [field]: least }];
}

/** What to fill in for each set, from the plan and from last time, and why. */
export function advise(situation: Situation): Advice {
  const { item, exercise, sessions } = situation;
  const recent = fullSessions(sessions, 2);
  const [reason, values] = choose(situation, recent);
  const planned = {
    reps: item.reps,
    weightKg: null,
    durationSec: item.durationSec,
    distanceM: item.distanceM,
  };
  return {
    reason,
    last: recent[0] ? leastOf(topSets(recent[0], exercise).sets) : null,
    sets: Array.from({ length: item.sets }, (_, index) => ({
      ...planned,
      ...(typeof values === 'function' ? values(index) : values),
    })),
  };
}
