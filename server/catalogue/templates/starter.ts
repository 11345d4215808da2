import { byId } from '@/domain/collections';
import type { WorkoutOutline } from '@/domain/training/plan';
import { repeatWeek, type Progression } from '@/domain/training/progress-week';
import type { Template, TemplateDetails } from '@/domain/training/template';
import { builtInId } from '../built-in-id';
import { builtInExercises } from '../exercises';
import type { Session } from './sessions';

interface Starter extends Omit<TemplateDetails, 'workouts' | 'weeks'> {
  /** The days of each week that hold a workout, from 0. */
  days: number[];
  blockWeeks: number;
  /** Each block's sessions, taken in turn: two sessions on three days run A B A, then B A B. */
  blocks: Session[][];
  /** Runs afresh in each block, whose last week is easier. */
  progression: Progression;
}

const exercises = byId(builtInExercises);

export function starter(
  slug: string,
  { days, blockWeeks, blocks, progression, ...details }: Starter,
): Template {
  const weekly = { ...progression, easierEvery: blockWeeks };
  const workouts: WorkoutOutline[] = [];
  blocks.forEach((sessions, block) => {
    const versions = sessions.map((session) =>
      repeatWeek(
        [{ ...session, dayIndex: block * blockWeeks * 7, easier: false }],
        blockWeeks,
        weekly,
        exercises,
      ),
    );
    for (let week = 0; week < blockWeeks; week++) {
      for (const day of days) {
        const workout = versions[workouts.length % sessions.length]?.[week];
        if (workout) workouts.push({ ...workout, dayIndex: workout.dayIndex + day });
      }
    }
  });
  return {
    ...details,
    id: builtInId('template', slug),
    coachId: null,
    weeks: blocks.length * blockWeeks,
    workouts,
  };
}
