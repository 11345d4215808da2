import { lift, reps, superset, timed } from './items';
import { strengthSession } from './sessions';
import { starter } from './starter';

const block = (sets: number, range: [number, number], plankSec: number) => [
  strengthSession('Pairs A', [
    ...superset(1, lift('goblet-squat', sets, range), lift('one-arm-dumbbell-row', sets, range)),
    ...superset(
      2,
      lift('dumbbell-romanian-deadlift', sets, range),
      lift('dumbbell-floor-press', sets, range),
    ),
    timed('plank', 3, plankSec),
  ]),
  strengthSession('Pairs B', [
    ...superset(1, lift('dumbbell-split-squat', sets, range), lift('dumbbell-shoulder-press', sets, range)),
    ...superset(2, reps('glute-bridge', sets, 15), lift('one-arm-dumbbell-row', sets, range)),
    ...superset(3, lift('dumbbell-biceps-curl', 2, [10, 15]), timed('farmers-carry', 2, plankSec + 10)),
  ]),
];

export const dumbbellSupersets = starter('dumbbell-supersets', {
  title: 'Dumbbells, the next step',
  description:
    'For when the basic lifts feel familiar. Exercises come in pairs: do one, then the other, then rest. The second half has more sets and heavier weights.',
  level: 'intermediate',
  focus: 'strength',
  gentle: false,
  days: [0, 2, 4],
  blockWeeks: 4,
  progression: { reps: 1, keepRanges: true, seconds: 5 },
  blocks: [block(3, [10, 14], 25), block(4, [8, 12], 40)],
});
