import { reps, timed } from './items';
import { strengthSession } from './sessions';
import { starter } from './starter';

export const bodyweight = starter('bodyweight', {
  title: 'Stronger with no kit',
  description:
    'A step on from a first month, using only your body, a wall and the floor. The second half brings more sets, lunges and full planks.',
  level: 'beginner',
  focus: 'general',
  gentle: false,
  days: [0, 2, 4],
  blockWeeks: 4,
  progression: { reps: 1, seconds: 5 },
  blocks: [
    [
      strengthSession('Whole body A', [
        reps('bodyweight-squat', 2, 10),
        reps('wall-push-up', 3, 12),
        reps('glute-bridge', 2, 12),
        reps('bent-over-t-raise', 2, 10),
        timed('knee-plank', 2, 20),
      ]),
      strengthSession('Whole body B', [
        reps('supported-split-squat', 2, 6),
        reps('knee-push-up', 2, 4),
        reps('hip-hinge', 2, 12),
        reps('standing-w-pulldown', 2, 12),
        reps('dead-bug', 2, 6),
      ]),
    ],
    [
      strengthSession('Whole body A', [
        reps('bodyweight-squat', 3, 12),
        reps('knee-push-up', 3, 6),
        reps('glute-bridge', 3, 14),
        reps('bent-over-t-raise', 3, 12),
        timed('plank', 2, 15),
      ]),
      strengthSession('Whole body B', [
        reps('reverse-lunge', 3, 6),
        reps('knee-push-up', 3, 6),
        reps('hip-hinge', 3, 14),
        reps('standing-w-pulldown', 3, 12),
        reps('bird-dog', 2, 8),
      ]),
    ],
  ],
});
