const inApp = 'Reminders appear only inside the app.';

export const reminders = {
  summary: 'Workouts, sessions, habits and quiet hours',
  summary_coach: 'Sessions, classes and quiet hours',
  workoutAt: 'Workout at {{time}}',
  habitsTitle: 'Your habits',
  habitsBody: 'How did today go?',
  view: 'View',
  remindMe: 'Remind me of',
  kind: { workouts: 'Workouts', sessions: 'Sessions and classes', habits: 'Habits' },
  before: '{{count}} minutes before',
  onceADay: 'Once a day, unless they are all done',
  quiet: 'Quiet hours',
  quietHint: 'A reminder that falls between these is not sent. For no quiet hours, make them the same.',
  silenced: {
    workouts: 'Your workout reminders fall in quiet hours, so they will not be sent.',
    habits: 'Your habit reminder falls in quiet hours, so it will not be sent.',
  },
  saved: 'Reminders saved.',
  allow: 'Allow',
  phone: {
    granted: 'Notifications are on.',
    unasked: `${inApp} Allow notifications to get them when it is closed.`,
    denied: `${inApp} You can turn notifications on in your phone’s settings.`,
    unavailable: inApp,
  },
  browser: {
    granted: 'Notifications are on. A browser shows them only while this page is open.',
    unasked: `${inApp} Allow notifications to get them while you are in another tab.`,
    denied: `${inApp} You can turn notifications on in your browser’s settings for this site.`,
    unavailable: inApp,
  },
};
