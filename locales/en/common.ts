export const common = {
  appName: 'Weight Loss Coaching',
  reminders: 'Reminders',
};
