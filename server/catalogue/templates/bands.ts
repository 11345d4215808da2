import { reps, timed } from './items';
import { strengthSession } from './sessions';
import { starter } from './starter';

const block = (sets: number, count: number) => [
  strengthSession('Bands A', [
    reps('band-squat', sets, count),
    reps('band-row', sets, count),
    reps('band-chest-press', sets, count),
    reps('glute-bridge', sets, count),
    reps('dead-bug', 2, count - 3),
  ]),
  strengthSession('Bands B', [
    reps('band-deadlift', sets, count),
    reps('band-pulldown', sets, count),
    reps('band-overhead-press', sets, count),
    reps('supported-split-squat', 2, count - 3),
    timed('knee-plank', 2, sets * 10),
  ]),
];

export const bands = starter('bands', {
  title: 'Resistance band basics',
  description:
    'Whole-body strength with one long band and no door anchor. Check the band for nicks before you start, and shorten your grip when the last reps feel easy.',
  level: 'beginner',
  focus: 'strength',
  gentle: false,
  days: [0, 2, 4],
  blockWeeks: 4,
  progression: { reps: 1, seconds: 5 },
  blocks: [block(2, 9), block(3, 11)],
});
