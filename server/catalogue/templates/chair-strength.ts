import { reps, timed } from './items';
import { chairSession } from './sessions';
import { starter } from './starter';

const block = (count: number, boxingSec: number) => [
  chairSession('Chair A', [
    reps('sit-to-stand', 2, count),
    reps('wall-push-up', 2, count),
    reps('shoulder-blade-squeeze', 2, count + 2),
    reps('calf-raise', 2, count + 2),
    timed('seated-punches', 2, boxingSec),
  ]),
  chairSession('Chair B', [
    reps('sit-to-stand', 2, count),
    reps('standing-w-pulldown', 2, count + 2),
    reps('seated-knee-extension', 2, count),
    reps('standing-side-leg-raise', 2, count),
    timed('tandem-stand', 1, count * 3),
  ]),
];

export const chairStrength = starter('chair-strength', {
  title: 'Steady with a chair',
  description:
    'Seated and standing moves with a sturdy chair close by, and no getting down on the floor. It builds the strength and balance for stairs, shopping and getting up with ease.',
  level: 'beginner',
  focus: 'lowImpact',
  gentle: true,
  days: [0, 2, 4],
  blockWeeks: 4,
  progression: { reps: 1, seconds: 5, cardioSeconds: 10 },
  blocks: [block(5, 30), block(8, 60)],
});
