import { SettingsScreen } from '../account/settings-screen';
import { createRoleNavigator } from '../navigation/role-navigator';

export const CoachNavigator = createRoleNavigator({
  tabs: { More: { path: 'more', component: SettingsScreen, icon: 'menu-outline', selectedIcon: 'menu' } },
  screens: {},
});
