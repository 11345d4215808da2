import { distance, reps, timed } from './items';
import { cardioSession, strengthSession } from './sessions';
import { starter } from './starter';

const block = (minutes: number, distanceM: number, count: number) => [
  cardioSession('Short walk', [timed('brisk-walk', 1, minutes * 60)]),
  strengthSession('Strength for walking', [
    reps('half-squat', 2, count),
    reps('wall-push-up', 2, count),
    reps('glute-bridge', 2, count),
    reps('calf-raise', 2, count + 2),
  ]),
  cardioSession('Steady walk', [timed('easy-walk', 1, (minutes + 4) * 60)]),
  cardioSession('Longer walk', [distance('walk-for-distance', distanceM)]),
];

export const walking = starter('walking', {
  title: 'Walking, week by week',
  description:
    'Three walks and one short strength workout a week. Time allowing, the short, brisk walk grows from 10 minutes to 26, and the longer walk from 1.6 km (a mile) to 4 km (two and a half miles).',
  level: 'beginner',
  focus: 'walking',
  gentle: true,
  days: [0, 2, 3, 5],
  blockWeeks: 4,
  progression: { reps: 1, cardioSeconds: 120, distanceM: 300 },
  blocks: [block(10, 1600, 6), block(16, 2500, 9), block(22, 3400, 12)],
});
