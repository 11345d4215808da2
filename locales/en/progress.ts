import type { Measure } from '@/domain/badges/badge';

export const goals = {
  tab: 'Goals',
  weightGoal: 'Weight goal',
  start: 'Start',
  current: 'Now',
  target: 'Target',
  toGo: '{{amount}} to go',
  reachedOn: 'Reached on {{date}}',
  down: '{{amount}} down since {{date}}',
  up: '{{amount}} up since {{date}}. Weight moves about from day to day.',
  level: 'Started on {{date}}',
  none: 'No goal',
  noneText: 'Your weigh-ins are still under Body.',
};

export const body = {
  tab: 'Body',
  weighIn: 'Weigh in',
  editWeighIn: 'Edit weigh-in',
  editEntry: 'Edit {{weight}} on {{date}}',
  deleteEntry: 'Delete {{weight}} on {{date}}',
  weighIns: 'Weigh-ins',
  latest: 'Latest weight',
  bmi: 'BMI',
  bmiHint: 'A rough guide only',
  last: 'Last time: {{weight}} on {{date}}',
  surprising: '{{weight}} is a long way from {{other}} on {{date}}.',
  yesSave: 'Yes, save it',
  saved: '{{weight}} saved.',
  deleted: 'Weigh-in deleted.',
  none: 'No weigh-ins yet',
  noneText: 'The same time of day gives the clearest picture.',
  chart: 'Weight over time',
  period: 'Period',
  chartSummary: 'From {{from}} on {{fromDate}} to {{to}} on {{toDate}}.',
  chartNeedsTwo: 'The chart appears once there are weigh-ins on two days in this period.',
};

export const badges = {
  tab: 'Badges',
  new: 'New badges',
  earnedNow_one: 'You earned a badge',
  earnedNow_other: 'You earned {{count}} badges',
  earnedCount: '{{earned}} of {{total}} earned',
  earned: '{{title}}, earned on {{date}}',
  locked: '{{title}}, not yet earned, {{progress}}',
  earnedOn: 'Earned on {{date}}',
  rule: {
    workouts: 'Finish {{count}} workouts.',
    habitStreak: 'Keep up a habit for {{count}} days running.',
    loadRecords: 'Lift more than before on the same exercise, {{count}} times.',
    weightLostPercent: 'Lose {{count}}% of your starting weight.',
    ...{ workouts_one: 'Finish a workout.', loadRecords_one: 'Lift more than before on the same exercise.' },
  } satisfies Record<Measure, string>,
};
