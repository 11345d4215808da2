/** `presses` are buttons or tabs on the screen, by name. A list of them is pressed in turn, for a dialog within a dialog. */
const at = (screen, params = {}, ...presses) => ({ screen, params, presses });
const views = (screen, ...names) => names.map((view) => at(screen, { view }));

const aboutMember = ({ goalId, planId, workoutId, logId, exerciseId, badgeId }) => [
  at('Goal', { goalId }),
  at('Review'),
  at('Habits', {}, 'Add a habit'),
  at('Plan', { planId }),
  at('Workout', { workoutId }, /^Swap /),
  at('WorkoutLog', { logId }),
  at('ExerciseHistory', { exerciseId }),
  at('Photos', {}, /^Front, /),
  at('Badge', { badgeId }),
  at('RecordBoard'),
];

/** Where each kind of person goes, given the demo's ids. */
export const TOURS = {
  visitor: () => [at('Welcome'), at('SignIn'), at('SignUp'), at('AskForLink', { reason: 'password' })],

  newcomer: () => [at('ChooseUnits'), at('AboutYou'), at('YourGoal'), at('Permissions')],

  member: (ids) => [
    at('Today', {}, /Weigh in$/, 'Log another activity'),
    at('Meals', {}, ['Add food to Dinner', 'Enter a new food'], [/^How this target/, 'Change my answers']),
    ...views('Plans', 'week', 'plans', 'history'),
    ...views('Progress', 'goals', 'body', 'training', 'badges'),
    ...views('Coach', 'chat', 'sessions', 'classes', 'communities'),
    ...aboutMember(ids),
    at('WorkoutFeedback', { logId: ids.logId }),
    at('WorkoutSummary', { logId: ids.logId }),
    at('EditWorkout', { logId: ids.logId }),
    at('NewGoal'),
    at('EditGoal', { kind: 'steps' }),
    at('Intake'),
    at('Suggestions'),
    at('Suggestion', { templateId: ids.templateId }),
    at('Library'),
    at('Exercise', { exerciseId: ids.exerciseId }),
    at('EarlierChat', { threadId: ids.threadId }),
    at('Class', { classId: ids.classId }),
    at('Community', { communityId: ids.communityId }),
    at('Post', { postId: ids.postId }),
    at('Settings', {}, /^Your profile/, /^Body weight/, 'Delete my account'),
    at('Password'),
    at('Reminders'),
    at('Unsaved'),
    at('Devices', {}, 'Link: Smart scale'),
    at('Import'),
    at('OwnExercises'),
    at('Room', { roomId: ids.roomId }),
    at('Today', {}, 'Start'),
    at('Player', {}, /^Set 1 options/),
  ],

  coach: (ids) => [
    at('Members'),
    at('Member', { memberId: ids.memberId }, ['Meals', 'Set target']),
    ...aboutMember(ids).map((stop) => ({ ...stop, presses: [], ofMember: ids.memberId })),
    at('Wins'),
    at('Templates'),
    at('Template', { templateId: ids.templateId }),
    at('Assign', { templateId: ids.templateId }),
    at('Assign', { memberId: ids.memberId }),
    at('Builder', { templateId: ids.templateId }),
    at('Messages'),
    at('Thread', { memberId: ids.memberId }),
    ...views('Schedule', 'sessions', 'slots', 'classes'),
    at('Class', { classId: ids.classId }),
    at('More'),
    at('Settings'),
    at('Reminders'),
  ],

  admin: (ids) => [
    at('People'),
    at('Person', { personId: ids.coachId }),
    at('Person', { personId: ids.memberId }),
    at('Exercises'),
    at('Exercise', { exerciseId: ids.exerciseId }),
    at('Badges'),
    at('EditBadge', { badgeId: ids.badgeId }),
    at('Communities'),
    ...views('Communities', 'reported', 'hidden'),
  ],
};
