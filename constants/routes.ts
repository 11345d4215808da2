import type { NavigatorScreenParams } from '@react-navigation/native';
import type { BuilderTarget } from '@/domain/training/building/packing';

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  AskForLink: { reason: 'sign-in' | 'password' };
};

export type OnboardingRoutes = {
  ChooseUnits: undefined;
  AboutYou: undefined;
  YourGoal: undefined;
  Permissions: undefined;
};

/** Every role has these. */
export type AccountRoutes = {
  Settings: undefined;
  Password: undefined;
  Unsaved: undefined;
};

/** A member opens these about herself. A coach opens them with a `memberId`, read-only. */
export type SharedRoutes = {
  Plan: { planId: string; memberId?: string };
  Workout: { workoutId: string; memberId?: string };
  WorkoutLog: { logId: string; memberId?: string };
  Goal: { goalId: string; memberId?: string };
  /** `week` is any date in it. */
  Review: { week?: string; memberId?: string };
  /** `date` is the day to open on. */
  Habits: { date?: string; memberId?: string } | undefined;
  ExerciseHistory: { exerciseId: string; memberId?: string };
  Photos: { memberId?: string };
  Badge: { badgeId: string; memberId?: string };
  RecordBoard: { memberId?: string };
};

export type LibraryRoutes = {
  Exercise: { exerciseId: string };
};

export type CoachView = 'chat' | 'sessions' | 'classes' | 'communities';

/** Members and coaches have these. */
export type MeetingRoutes = {
  Room: { roomId: string };
  Class: { classId: string };
  Reminders: undefined;
};

export type CommunityRoutes = {
  Community: { communityId: string };
  Post: { postId: string };
};

/** An admin's tabs, which a coach opens from More. */
export type CurationRoutes = {
  Exercises: { selected?: string } | undefined;
  Communities: { view?: 'reported' | 'hidden' } | undefined;
};

export type MemberTabs = {
  Today: undefined;
  Meals: { date?: string } | undefined;
  Plans: { view?: 'week' | 'plans' | 'history' } | undefined;
  Progress: { view?: 'goals' | 'body' | 'training' | 'badges' } | undefined;
  Coach: { view?: CoachView } | undefined;
};

export type MemberRoutes = {
  EarlierChat: { threadId: string };
  Library: undefined;
  Player: undefined;
  WorkoutFeedback: { logId: string };
  /** Without a `logId`, it enters a past workout or activity. */
  EditWorkout: { logId?: string } | undefined;
  WorkoutSummary: { logId: string };
  NewGoal: undefined;
  /** Either a goal to change, or the kind of goal to start. */
  EditGoal: { goalId?: string; kind?: string };
  Intake: undefined;
  Devices: undefined;
  Import: undefined;
  OwnExercises: undefined;
  Suggestions: undefined;
  Suggestion: { templateId: string };
};

export type CoachTabs = {
  Members: { selected?: string; view?: string } | undefined;
  Templates: { selected?: string } | undefined;
  Messages: { selected?: string } | undefined;
  Schedule: { view?: 'sessions' | 'slots' | 'classes' } | undefined;
  More: undefined;
};

export type CoachRoutes = {
  /** `view` is one of her page's, or of Progress's. */
  Member: { memberId: string; view?: string };
  Thread: { memberId: string };
  Wins: undefined;
  /** With a member, it starts by choosing a plan. With a template, it starts by choosing members. */
  Assign: { memberId?: string; templateId?: string };
};

export type BuilderRoutes = {
  Builder: BuilderTarget | undefined;
  Template: { templateId: string };
};

export type AdminTabs = CurationRoutes & {
  People: { selected?: string } | undefined;
  Badges: { selected?: string } | undefined;
  More: undefined;
};

export type AdminRoutes = {
  Person: { personId: string };
  /** With a new id, it adds a badge. */
  EditBadge: { badgeId: string };
};

export type TabRoutes = MemberTabs & CoachTabs & AdminTabs;

export type Routes = AuthRoutes &
  OnboardingRoutes &
  AccountRoutes &
  SharedRoutes &
  LibraryRoutes &
  MeetingRoutes &
  CommunityRoutes &
  CurationRoutes &
  BuilderRoutes &
  MemberRoutes &
  CoachRoutes &
  AdminRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

/** The props of the screen for a route. */
export interface ScreenProps<Name extends keyof (Routes & TabRoutes)> {
  route: { params: (Routes & TabRoutes)[Name] };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges with the library's own declaration.
    interface RootParamList extends Routes {}
  }
}
