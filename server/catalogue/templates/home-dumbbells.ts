import { lift, reps, timed } from './items';
import { strengthSession } from './sessions';
import { starter } from './starter';

const mainLiftsA = (sets: number) => [
  lift('goblet-squat', sets, [8, 12]),
  lift('one-arm-dumbbell-row', sets, [8, 12]),
  lift('dumbbell-floor-press', sets, [8, 12]),
];
const mainLiftsB = (sets: number) => [
  lift('dumbbell-romanian-deadlift', sets, [8, 12]),
  lift('dumbbell-shoulder-press', sets, [8, 12]),
  lift('one-arm-dumbbell-row', 2, [8, 12]),
];

export const homeDumbbells = starter('home-dumbbells', {
  title: 'Dumbbells at home',
  description:
    'Two whole-body workouts in turn, with a pair of dumbbells. Choose a weight that you could lift two or three more times than asked. When every set reaches the top of its range, go a little heavier.',
  level: 'beginner',
  focus: 'strength',
  gentle: false,
  days: [0, 2, 4],
  blockWeeks: 4,
  progression: { reps: 1, keepRanges: true, seconds: 5 },
  blocks: [
    [
      strengthSession('Dumbbells A', [
        ...mainLiftsA(2),
        reps('glute-bridge', 2, 10),
        timed('knee-plank', 2, 15),
      ]),
      strengthSession('Dumbbells B', [
        ...mainLiftsB(2),
        reps('supported-split-squat', 2, 5),
        reps('dead-bug', 2, 5),
      ]),
    ],
    [
      strengthSession('Dumbbells A', [
        ...mainLiftsA(3),
        reps('glute-bridge', 2, 13),
        timed('knee-plank', 2, 30),
      ]),
      strengthSession('Dumbbells B', [
        ...mainLiftsB(3),
        reps('supported-split-squat', 2, 8),
        reps('dead-bug', 2, 8),
      ]),
    ],
    [
      strengthSession('Dumbbells A', [...mainLiftsA(3), reps('glute-bridge', 3, 15), timed('plank', 3, 20)]),
      strengthSession('Dumbbells B', [
        ...mainLiftsB(3),
        lift('dumbbell-split-squat', 3, [6, 10]),
        timed('farmers-carry', 3, 30),
      ]),
    ],
  ],
});
