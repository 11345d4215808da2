import type { ReactNode } from 'react';
import { AfterPaint } from '@/components/ui/after-paint';
import { AllUnread } from '@/components/unread-badge';
import type { MeetingRoutes, MemberRoutes, MemberTabs } from '@/constants/routes';
import { ExerciseScreen } from '../library/exercise-screen';
import { LibraryScreen } from '../library/library-screen';
import { createRoleNavigator } from '../navigation/role-navigator';
import type { ScreenTable, TabTable } from '../navigation/route-table';
import { COMMUNITY_SCREENS } from '../shared/communities/routes';
import { ClassScreen } from '../shared/meetings/class-screen';
import { MeetingChangeBar } from '../shared/meetings/meeting-change-bar';
import { RoomScreen } from '../shared/meetings/room-screen';
import { ReminderBar, ReminderTaps } from '../shared/reminders/reminder-bar';
import { Reminders } from '../shared/reminders/reminders';
import { RemindersScreen } from '../shared/reminders/reminders-screen';
import { SHARED_SCREENS } from '../shared/shared-screens';
import { CoachScreen } from './coach/coach-screen';
import { EarlierChatScreen } from './coach/earlier-chats';
import { DevicesScreen } from './devices/devices-screen';
import { ImportScreen } from './devices/import-screen';
import { OwnExercisesScreen } from './devices/own-exercises-screen';
import { EditGoalScreen } from './goals/edit-goal-screen';
import { NewGoalScreen } from './goals/new-goal-screen';
import { EditWorkoutScreen } from './history/edit-workout-screen';
import { IntakeScreen } from './intake/intake-screen';
import { MealsScreen } from './meals/meals-screen';
import { PlansScreen } from './plans/plans-screen';
import { SuggestionScreen } from './plans/suggestion-screen';
import { SuggestionsScreen } from './plans/suggestions-screen';
import { FeedbackScreen } from './player/feedback-screen';
import { PlayerScreen } from './player/player-screen';
import { ResumeBar } from './player/resume-bar';
import { SummaryScreen } from './player/summary-screen';
import { useTimerAlert } from './player/use-timer-alert';
import { ProgressScreen } from './progress/progress-screen';
import { TodayScreen } from './today/today-screen';

const tabs: TabTable<keyof MemberTabs> = {
  Today: { path: '', component: TodayScreen, icon: 'home-outline', selectedIcon: 'home' },
  Meals: { path: 'meals', component: MealsScreen, icon: 'restaurant-outline', selectedIcon: 'restaurant' },
  Plans: { path: 'plans', component: PlansScreen, icon: 'barbell-outline', selectedIcon: 'barbell' },
  Progress: {
    path: 'progress',
    component: ProgressScreen,
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
  },
  Coach: {
    path: 'coach',
    component: CoachScreen,
    icon: 'chatbubbles-outline',
    selectedIcon: 'chatbubbles',
    Badge: AllUnread,
  },
};

const screens: ScreenTable<keyof MemberRoutes | keyof MeetingRoutes | 'Exercise' | 'Library'> = {
  Player: { path: 'player', component: PlayerScreen },
  WorkoutFeedback: { path: 'how-was-it/:logId', component: FeedbackScreen },
  EditWorkout: { path: 'log-workout', component: EditWorkoutScreen },
  WorkoutSummary: { path: 'well-done/:logId', component: SummaryScreen },
  NewGoal: { path: 'new-goal', component: NewGoalScreen },
  EditGoal: { path: 'edit-goal', component: EditGoalScreen },
  Intake: { path: 'your-training', component: IntakeScreen },
  Reminders: { path: 'settings/reminders', component: RemindersScreen },
  Devices: { path: 'devices', component: DevicesScreen },
  Import: { path: 'devices/import', component: ImportScreen },
  OwnExercises: { path: 'devices/own-exercises', component: OwnExercisesScreen },
  Suggestions: { path: 'suggestions', component: SuggestionsScreen },
  Suggestion: { path: 'suggestions/:templateId', component: SuggestionScreen },
  EarlierChat: { path: 'coach/earlier/:threadId', component: EarlierChatScreen },
  Room: { path: 'rooms/:roomId', component: RoomScreen },
  Class: { path: 'classes/:classId', component: ClassScreen },
  Library: { path: 'exercises', component: LibraryScreen },
  Exercise: { path: 'exercises/:exerciseId', component: ExerciseScreen },
};

const Navigator = createRoleNavigator({
  tabs,
  screens: { ...screens, ...SHARED_SCREENS, ...COMMUNITY_SCREENS },
  bar: (
    <>
      <MeetingChangeBar />
      <ReminderBar />
      <ResumeBar />
    </>
  ),
  listener: <ReminderTaps />,
  preparesTabs: true,
});

// On its own, so that a timer's changes do not redraw the navigator.
function TimerAlert(): null {
  useTimerAlert();
  return null;
}

export function MemberNavigator(): ReactNode {
  return (
    <>
      <TimerAlert />
      <Navigator />
      <AfterPaint>
        <Reminders />
      </AfterPaint>
    </>
  );
}
