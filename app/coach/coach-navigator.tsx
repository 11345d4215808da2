import { AllUnread } from '@/components/unread-badge';
import { ExercisesScreen } from '../library/staff/exercises-screen';
import { libraryScreens } from '../library/staff/routes';
import { CommunitiesScreen } from '../moderation/communities-screen';
import { WaitingReports } from '../moderation/waiting-reports';
import { createRoleNavigator } from '../navigation/role-navigator';
import { COMMUNITY_SCREENS } from '../shared/communities/routes';
import { MeetingChangeBar } from '../shared/meetings/meeting-change-bar';
import { RoomScreen } from '../shared/meetings/room-screen';
import { ReminderBar, ReminderTaps } from '../shared/reminders/reminder-bar';
import { Reminders } from '../shared/reminders/reminders';
import { RemindersScreen } from '../shared/reminders/reminders-screen';
import { AssignScreen } from './assign/assign-screen';
import { BuilderScreen } from './builder/builder-screen';
import { MemberScreen } from './members/member-page';
import { MEMBER_SCREENS } from './members/member-screens';
import { MembersScreen } from './members/members-screen';
import { MessagesScreen } from './messages/messages-screen';
import { ThreadScreen } from './messages/thread-screen';
import { MoreScreen } from './more-screen';
import { HostClassScreen } from './schedule/host-class-screen';
import { ScheduleScreen } from './schedule/schedule-screen';
import { TemplateScreen } from './templates/template-screen';
import { TemplatesScreen } from './templates/templates-screen';
import { WinsScreen } from './wins/wins-screen';

export const CoachNavigator = createRoleNavigator({
  tabs: {
    Members: { path: '', component: MembersScreen, icon: 'people-outline', selectedIcon: 'people' },
    Templates: {
      path: 'plans',
      component: TemplatesScreen,
      icon: 'clipboard-outline',
      selectedIcon: 'clipboard',
    },
    Messages: {
      path: 'messages',
      component: MessagesScreen,
      icon: 'chatbubbles-outline',
      selectedIcon: 'chatbubbles',
      Badge: AllUnread,
    },
    Schedule: {
      path: 'schedule',
      component: ScheduleScreen,
      icon: 'calendar-outline',
      selectedIcon: 'calendar',
    },
    More: {
      path: 'more',
      component: MoreScreen,
      icon: 'menu-outline',
      selectedIcon: 'menu',
      Badge: WaitingReports,
    },
  },
  screens: {
    ...libraryScreens,
    Exercises: { path: 'exercises', component: ExercisesScreen },
    Communities: { path: 'communities', component: CommunitiesScreen },
    ...COMMUNITY_SCREENS,
    Room: { path: 'rooms/:roomId', component: RoomScreen },
    Class: { path: 'classes/:classId', component: HostClassScreen },
    Member: { path: 'members/:memberId', component: MemberScreen },
    Thread: { path: 'members/:memberId/chat', component: ThreadScreen },
    Wins: { path: 'wins', component: WinsScreen },
    Assign: { path: 'assign', component: AssignScreen },
    Template: { path: 'templates/:templateId', component: TemplateScreen },
    Builder: { path: 'builder', component: BuilderScreen },
    Reminders: { path: 'settings/reminders', component: RemindersScreen },
    ...MEMBER_SCREENS,
  },
  bar: (
    <>
      <MeetingChangeBar />
      <ReminderBar />
    </>
  ),
  listener: (
    <>
      <Reminders />
      <ReminderTaps />
    </>
  ),
});
