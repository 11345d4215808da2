import { AllUnread } from '@/components/unread-badge';
import { SettingsScreen } from '../account/settings-screen';
import { libraryScreens, libraryTab } from '../library/staff/routes';
import { createRoleNavigator } from '../navigation/role-navigator';
import { AssignScreen } from './assign/assign-screen';
import { BuilderScreen } from './builder/builder-screen';
import { MemberScreen } from './members/member-page';
import { MEMBER_SCREENS } from './members/member-screens';
import { MembersScreen } from './members/members-screen';
import { MessagesScreen } from './messages/messages-screen';
import { ThreadScreen } from './messages/thread-screen';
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
    ...libraryTab,
    More: { path: 'more', component: SettingsScreen, icon: 'menu-outline', selectedIcon: 'menu' },
  },
  screens: {
    ...libraryScreens,
    Member: { path: 'members/:memberId', component: MemberScreen },
    Thread: { path: 'members/:memberId/chat', component: ThreadScreen },
    Wins: { path: 'wins', component: WinsScreen },
    Assign: { path: 'assign', component: AssignScreen },
    Template: { path: 'templates/:templateId', component: TemplateScreen },
    Builder: { path: 'builder', component: BuilderScreen },
    ...MEMBER_SCREENS,
  },
});
