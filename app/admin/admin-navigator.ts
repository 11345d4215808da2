import type { AdminRoutes, AdminTabs } from '@/constants/routes';
import { SettingsScreen } from '../account/settings-screen';
import { libraryScreens, libraryTab } from '../library/staff/routes';
import { CommunitiesScreen } from '../moderation/communities-screen';
import { WaitingReports } from '../moderation/waiting-reports';
import { createRoleNavigator } from '../navigation/role-navigator';
import type { ScreenTable, TabTable } from '../navigation/route-table';
import { COMMUNITY_SCREENS } from '../shared/communities/routes';
import { BadgesScreen } from './badges/badges-screen';
import { EditBadgeScreen } from './badges/edit-badge-screen';
import { PeopleScreen } from './people/people-screen';
import { PersonScreen } from './people/person-screen';

const tabs: TabTable<keyof AdminTabs> = {
  People: { path: '', component: PeopleScreen, icon: 'people-outline', selectedIcon: 'people' },
  ...libraryTab,
  Badges: { path: 'badges', component: BadgesScreen, icon: 'ribbon-outline', selectedIcon: 'ribbon' },
  Communities: {
    path: 'communities',
    component: CommunitiesScreen,
    icon: 'chatbox-ellipses-outline',
    selectedIcon: 'chatbox-ellipses',
    Badge: WaitingReports,
  },
  More: { path: 'more', component: SettingsScreen, icon: 'menu-outline', selectedIcon: 'menu' },
};

const screens: ScreenTable<keyof AdminRoutes> = {
  Person: { path: 'people/:personId', component: PersonScreen },
  EditBadge: { path: 'badges/:badgeId', component: EditBadgeScreen },
};

export const AdminNavigator = createRoleNavigator({
  tabs,
  screens: { ...screens, ...libraryScreens, ...COMMUNITY_SCREENS },
});
