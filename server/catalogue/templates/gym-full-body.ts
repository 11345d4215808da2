import { lift, reps, timed } from './items';
import { gymSession } from './sessions';
import { starter } from './starter';

function block(sets: number, range: [number, number], stage: number) {
  const mainLift = (slug: string) => lift(slug, sets, range, { restSec: stage === 0 ? 60 : 90 });
  return [
    gymSession('Full body A', [
      mainLift('leg-press'),
      mainLift('dumbbell-bench-press'),
      mainLift('seated-cable-row'),
      lift('seated-leg-curl', 2, [10, 15]),
      stage === 0 ? timed('knee-plank', 2, 20) : timed('plank', 2, 5 + stage * 15),
    ]),
    gymSession('Full body B', [
      mainLift('dumbbell-romanian-deadlift'),
      mainLift(stage === 2 ? 'assisted-pull-up' : 'lat-pulldown'),
      mainLift('goblet-squat'),
      mainLift('dumbbell-shoulder-press'),
      reps('dead-bug', 2, 6 + stage * 2),
    ]),
  ];
}

export const gymFullBody = starter('gym-full-body', {
  title: 'Full body at the gym',
  description:
    'Machines and dumbbells, for someone new to the gym. Ask the staff to show you how each machine adjusts. Do a light practice set first, and leave two or three reps in hand.',
  level: 'beginner',
  focus: 'strength',
  gentle: false,
  days: [0, 2, 4],
  blockWeeks: 4,
  progression: { reps: 1, keepRanges: true, seconds: 5 },
  blocks: [block(2, [10, 15], 0), block(3, [8, 12], 1), block(3, [6, 10], 2)],
});
