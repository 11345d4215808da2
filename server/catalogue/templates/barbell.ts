import { lift, timed } from './items';
import { gymSession } from './sessions';
import { starter } from './starter';

function block(sets: number, range: [number, number], holdSec: number) {
  const heavy = (slug: string) =>
    lift(slug, sets, range, { restSec: 120, note: 'Work up with two lighter sets first.' });
  const steady = (slug: string) => lift(slug, 3, [8, 12], { restSec: 75 });
  return [
    gymSession('Lower A', [
      heavy('barbell-back-squat'),
      steady('dumbbell-romanian-deadlift'),
      steady('seated-leg-curl'),
      timed('plank', 3, holdSec),
    ]),
    gymSession('Upper A', [
      heavy('barbell-bench-press'),
      steady('seated-cable-row'),
      steady('dumbbell-shoulder-press'),
      steady('lat-pulldown'),
    ]),
    gymSession('Lower B', [
      heavy('barbell-romanian-deadlift'),
      steady('leg-press'),
      steady('dumbbell-split-squat'),
      timed('farmers-carry', 3, holdSec),
    ]),
    gymSession('Upper B', [
      heavy('assisted-pull-up'),
      steady('dumbbell-bench-press'),
      steady('one-arm-dumbbell-row'),
      steady('dumbbell-biceps-curl'),
    ]),
  ];
}

export const barbell = starter('barbell', {
  title: 'Barbell strength',
  description:
    'Four gym days a week, lower and upper body in turn, for someone who already lifts. Use safety bars, and end each set with a rep or two in hand.',
  level: 'intermediate',
  focus: 'strength',
  gentle: false,
  days: [0, 1, 3, 4],
  blockWeeks: 4,
  progression: { seconds: 5 },
  blocks: [block(3, [8, 10], 30), block(4, [5, 8], 45)],
});
