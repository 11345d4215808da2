import { reps, timed } from './items';
import { strengthSession } from './sessions';
import { starter } from './starter';

export const firstMonth = starter('first-month', {
  title: 'Your first month',
  description:
    'Three short workouts a week, with no equipment. You add a rep or two each week, and the fourth week is lighter. Stop each set while you could still do a few more.',
  level: 'beginner',
  focus: 'general',
  gentle: true,
  days: [0, 2, 4],
  blockWeeks: 4,
  progression: { reps: 2, seconds: 5 },
  blocks: [
    [
      strengthSession('Whole body A', [
        reps('half-squat', 2, 6),
        reps('wall-push-up', 2, 6),
        reps('glute-bridge', 2, 6),
        reps('shoulder-blade-squeeze', 2, 8),
      ]),
      strengthSession('Whole body B', [
        reps('half-squat', 2, 6),
        reps('standing-w-pulldown', 2, 8),
        reps('hip-hinge', 2, 6),
        reps('wall-push-up', 2, 6),
        timed('tandem-stand', 1, 15),
      ]),
    ],
  ],
});
