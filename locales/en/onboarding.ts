export const onboarding = {
  units: {
    title: 'Which units do you weigh yourself in?',
    text: 'You can change this later in Settings.',
    kg: 'Metric, with height in centimetres',
    lb: 'Imperial, with height in feet and inches',
    st: 'Height in feet and inches, dumbbells in kilograms',
  },
  about: {
    title: 'About you',
    text: 'Only you and your coach see your details.',
    yearHint: 'Four digits, such as 1974.',
    female: 'Female',
    male: 'Male',
    undisclosed: 'Rather not say',
    chooseSex: 'Choose one, or "Rather not say".',
  },
  goal: {
    title: 'Your starting point',
    text: 'A first target can be a small one.',
    heightHint: 'Optional. With it, we can show your BMI and check that the target is a healthy one.',
  },
  permissions: {
    title: 'Two optional extras',
    text: 'The app works without either.',
    allow: 'Allow',
    allowNamed: 'Allow {{title}}',
    notifications: {
      title: 'Notifications',
      why: 'For workout alerts and reminders.',
      granted: 'Allowed.',
      denied: 'Not allowed. Reminders will show only inside the app.',
      unavailable: 'Not available here. Reminders will show only inside the app.',
    },
    health: {
      title: 'Health data',
      why: "From your phone's health app.",
      granted: 'Allowed.',
      denied: 'Not allowed',
      unavailable: 'No health app is available to link. You can log everything yourself.',
    },
  },
  doctorTitle: 'General guidance, not medical advice',
  doctorText:
    'See a doctor before you start if you are pregnant, have a long-term condition or have had an eating disorder. Stop and get help if you feel chest pain, faint or very short of breath.',
  finish: 'Finish',
  skipAndFinish: 'Skip and finish',
};
