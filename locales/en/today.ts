export const today = {
  greeting: 'Hello, {{name}}',
  noPlan: 'No plan assigned yet. Message your coach.',
  coachWillAssign: '{{name}} can set one for you, or you can start one yourself.',
  yourCoach: 'Your coach',
  noCoach:
    'You will be matched with a coach as soon as one is free. You can start a plan yourself meanwhile.',
  workout: "Today's workout",
  missed: 'From {{day}}, if you feel like it',
  details: 'Details',
  restDay: 'Rest day',
  nextUp: 'Next: {{title}} on {{date}}',
  restText: 'Resting is part of the plan.',
  thisWeek: 'Workouts this week',
  planned: '{{count}} planned',
  keepMoving: 'Every one counts',
  weight: 'Weight',
  fromCoach: 'From your coach',
};
