import { reps, superset, timed } from './items';
import { cardioSession, strengthSession } from './sessions';
import { starter } from './starter';

const circuit = (rounds: number) =>
  cardioSession(
    'No-jump cardio',
    superset(
      1,
      timed('side-step', rounds, 40),
      timed('shadow-boxing', rounds, 40),
      timed('step-jack', rounds, 40, { restSec: 60 }),
    ),
  );

export const lowImpact = starter('low-impact', {
  title: 'Low impact, no jumping',
  description:
    'Two strength days and one cardio day a week, with no equipment and no jumping. Keep to a pace at which you can still talk.',
  level: 'beginner',
  focus: 'lowImpact',
  gentle: true,
  days: [0, 2, 4],
  blockWeeks: 4,
  progression: { reps: 1, seconds: 5, cardioSeconds: 10 },
  blocks: [
    [
      strengthSession('Strength A', [
        reps('half-squat', 2, 8),
        reps('wall-push-up', 2, 8),
        reps('glute-bridge', 2, 8),
        reps('shoulder-blade-squeeze', 2, 10),
        reps('calf-raise', 2, 10),
      ]),
      circuit(3),
      strengthSession('Strength B', [
        reps('hip-hinge', 2, 8),
        reps('standing-w-pulldown', 2, 10),
        reps('wall-push-up', 2, 8),
        reps('standing-side-leg-raise', 2, 8),
        timed('tandem-stand', 1, 20),
      ]),
    ],
    [
      strengthSession('Strength A', [
        reps('bodyweight-squat', 3, 8),
        reps('wall-push-up', 3, 10),
        reps('glute-bridge', 3, 10),
        reps('bent-over-t-raise', 2, 8),
        reps('calf-raise', 2, 12),
      ]),
      circuit(5),
      strengthSession('Strength B', [
        reps('hip-hinge', 3, 10),
        reps('standing-w-pulldown', 3, 10),
        reps('wall-push-up', 3, 10),
        reps('standing-side-leg-raise', 2, 10),
        timed('single-leg-stand', 1, 15),
      ]),
    ],
  ],
});
