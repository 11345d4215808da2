export const figure = {
  muscles: 'Muscles worked: {{muscles}}',
  noMuscles: 'No muscles worked',
  poses: 'The positions of {{title}}',
  pause: 'Pause the demonstration of {{title}}',
  play: 'Play the demonstration of {{title}}',
};
