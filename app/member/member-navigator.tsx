import { SettingsScreen } from '../account/settings-screen';
import { createRoleNavigator } from '../navigation/role-navigator';

export const MemberNavigator = createRoleNavigator({
  tabs: { Today: { path: '', component: SettingsScreen, icon: 'home-outline', selectedIcon: 'home' } },
  screens: {},
});
