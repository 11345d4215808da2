import { family } from './family';

// Timed, so that they work in a small room.
export const carries = family('carry', {
  'farmers-carry': {
    title: "Farmer's carry",
    kind: 'timed',
    muscles: ['forearms', 'upperBack', 'abs'],
    equipment: ['dumbbells'],
    joints: ['shoulder', 'wrist'],
    harder: 'suitcase-carry',
    aliases: ['Farmers Walk'],
    cues: [
      'Hold a dumbbell at each side and stand tall.',
      'Walk with short, steady steps.',
      'Bend your knees to put them down.',
    ],
  },
  'suitcase-carry': {
    title: 'Suitcase carry',
    kind: 'timed',
    perSide: true,
    level: 'intermediate',
    muscles: ['obliques', 'forearms', 'abs'],
    equipment: ['dumbbells'],
    joints: ['shoulder', 'wrist', 'lowerBack'],
    easier: 'farmers-carry',
    aliases: ['One-sided carry'],
    cues: ['Hold one dumbbell at your side.', 'Walk tall without leaning either way.'],
  },
  'goblet-carry': {
    title: 'Goblet carry',
    kind: 'timed',
    muscles: ['abs', 'upperBack', 'biceps'],
    equipment: ['dumbbells'],
    joints: ['elbow'],
    harder: 'farmers-carry',
    aliases: ['Front carry'],
    cues: ['Hug one dumbbell to your chest.', 'Walk steadily without leaning back.'],
  },
  'kettlebell-carry': {
    title: 'Kettlebell carry',
    kind: 'timed',
    perSide: true,
    muscles: ['forearms', 'obliques', 'abs'],
    equipment: ['kettlebell'],
    joints: ['shoulder', 'wrist', 'lowerBack'],
    aliases: ['Kettlebell suitcase walk'],
    cues: ['Hold the kettlebell at one side.', 'Walk tall with your shoulders level.'],
  },
});
