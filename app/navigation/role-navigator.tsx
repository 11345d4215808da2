import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import { ErrorBoundary } from '@/components/error-boundary';
import { SyncStatus } from '@/components/sync/sync-status';
import { UpdateBar } from '@/components/sync/update-bar';
import { ScreenFocus } from '@/components/ui/focus';
import { Row } from '@/components/ui/stack';
import type { AccountRoutes, TabRoutes } from '@/constants/routes';
import { ScreenChrome } from '@/context/screen-chrome';
import { useIsWide } from '@/hooks/use-is-wide';
import { PasswordScreen } from '../account/password-screen';
import { SettingsScreen } from '../account/settings-screen';
import { UnsavedScreen } from '../account/unsaved-screen';
import { AppStack } from './app-stack';
import { PreparedTab } from './prepared-tab';
import type { Entry, ScreenTable, Tab } from './route-table';
import { SideBar, TabBar } from './tab-bars';

const TabNavigator = createBottomTabNavigator();

const ACCOUNT_SCREENS: ScreenTable<keyof AccountRoutes> = {
  Settings: { path: 'settings', component: SettingsScreen },
  Password: { path: 'settings/password', component: PasswordScreen },
  Unsaved: { path: 'unsaved', component: UnsavedScreen },
};

interface Role {
  tabs: Partial<Record<keyof TabRoutes, Omit<Tab, 'name'>>>;
  screens: Record<string, Entry>;
  /** A bar to show at the foot of every screen, beside the sync status. */
  bar?: ReactNode;
  /** Mounted once inside the navigator, for whatever opens screens from outside it. */
  listener?: ReactNode;
  /** Draws the other tabs ahead, in a browser. A phone freezes a tab that is out of sight. */
  preparesTabs?: boolean;
}

/** Tabs on a phone and a side bar on a wide screen, with the role's other screens stacked over them. */
export function createRoleNavigator({
  tabs: table,
  screens,
  bar,
  listener,
  preparesTabs,
}: Role): ComponentType {
  const lazy = !preparesTabs || Platform.OS !== 'web';
  const tabs = Object.entries(table).map(([name, tab]) => ({ ...tab, name }) as Tab);
  const status = (
    <>
      {bar}
      <UpdateBar />
      <SyncStatus />
    </>
  );

  function Tabs(): ReactNode {
    const isWide = useIsWide();
    return (
      <ScreenChrome value={{ status, hasTabBar: !isWide }}>
        <TabNavigator.Navigator
          backBehavior="history"
          screenOptions={{ headerShown: false, freezeOnBlur: true, lazy }}
          screenLayout={({ children }) => (
            <PreparedTab>
              <ScreenFocus>
                <ErrorBoundary>{children}</ErrorBoundary>
              </ScreenFocus>
            </PreparedTab>
          )}
          tabBar={({ state, navigation }) =>
            !isWide && (
              <TabBar
                tabs={tabs}
                selected={state.routeNames[state.index]}
                onSelect={(name) => navigation.navigate(name)}
              />
            )
          }
        >
          {tabs.map(({ name, component }) => (
            <TabNavigator.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </TabNavigator.Navigator>
      </ScreenChrome>
    );
  }

  const tabPaths = Object.fromEntries(tabs.map(({ name, path }) => [name, path]));
  const all = { Tabs: { path: '', component: Tabs, screens: tabPaths }, ...screens, ...ACCOUNT_SCREENS };

  return function RoleNavigator() {
    const isWide = useIsWide();
    return (
      <AppStack
        screens={all}
        status={status}
        layout={({ state, navigation, children }) => {
          const tabState = state.routes[0]?.state;
          const selected = tabState?.routes[tabState.index ?? 0]?.name ?? tabs[0]?.name;
          const onSelect = (screen: string): void => navigation.navigate('Tabs', { screen }, { pop: true });
          return (
            <Row grow gap="none" align="stretch">
              {isWide && (
                <SideBar
                  tabs={tabs}
                  selected={selected}
                  onSelect={onSelect}
                  onOpenSettings={() => navigation.navigate('Settings')}
                />
              )}
              {children}
              {listener}
            </Row>
          );
        }}
      />
    );
  };
}
