import { lift, reps, timed } from './items';
import { cardioSession, strengthSession } from './sessions';
import { starter } from './starter';

function block(sets: number, range: [number, number], stage: number) {
  const rest = { restSec: stage === 2 ? 90 : 60 };
  return [
    strengthSession('Strength A', [
      lift('goblet-squat', sets, range, rest),
      lift('one-arm-dumbbell-row', sets, range),
      lift('dumbbell-floor-press', sets, range, rest),
      reps('glute-bridge', 2, 10 + stage * 3),
      timed('single-leg-stand', 2, 15 + stage * 10),
    ]),
    cardioSession('Walk', [timed('brisk-walk', 1, (14 + stage * 6) * 60)]),
    strengthSession('Strength B', [
      lift('dumbbell-romanian-deadlift', sets, range, rest),
      lift('dumbbell-shoulder-press', sets, range, rest),
      stage === 2
        ? lift('dumbbell-split-squat', sets, range)
        : reps('supported-split-squat', 2, 5 + stage * 3),
      reps('bird-dog', 2, 5 + stage * 2),
      timed('farmers-carry', 2, 25 + stage * 10),
    ]),
  ];
}

export const menopause = starter('menopause', {
  title: 'Strength through menopause',
  description:
    'Two dumbbell workouts and a brisk walk each week, for muscle, bone and balance. Reps fall and weights rise over three months. After a poor night, one set fewer is fine. If you have osteoporosis or pelvic floor symptoms, ask your doctor or physiotherapist first.',
  level: 'beginner',
  focus: 'menopause',
  gentle: false,
  days: [0, 2, 4],
  blockWeeks: 4,
  progression: { reps: 1, keepRanges: true, seconds: 5, cardioSeconds: 120 },
  blocks: [block(2, [10, 14], 0), block(3, [8, 12], 1), block(3, [6, 10], 2)],
});
