import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigatorProps } from '@react-navigation/native-stack';
import * as Linking from 'expo-linking';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary } from '@/components/error-boundary';
import { ScreenFocus } from '@/components/ui/focus';
import { Main } from '@/components/ui/main';
import { ScreenChrome } from '@/context/screen-chrome';
import { useTheme } from '@/context/theme';
import type { Entry } from './route-table';

const Stack = createNativeStackNavigator();

interface Props {
  /** The first is home: Back leads there, even from a screen that was opened by its URL. */
  screens: Record<string, Entry & { screens?: Record<string, string> }>;
  status?: ReactNode;
  layout?: NativeStackNavigatorProps['layout'];
}

const bare: NonNullable<Props['layout']> = ({ children }) => <>{children}</>;

/** A stack in which every screen has a URL, a way back and an error boundary. */
export function AppStack({ screens, status, layout = bare }: Props): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const entries = Object.entries(screens);
  const home = entries[0]?.[0];

  const paths = Object.fromEntries(
    entries.map(([name, entry]) => [name, { path: entry.path, screens: entry.screens }]),
  );
  const linking = {
    prefixes: [Linking.createURL('/')],
    config: { path: 'app', initialRouteName: home, screens: paths },
  } as LinkingOptions<ParamListBase>;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, primary: colors.accentText, background: colors.page, card: colors.card },
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        layout={(props) => layout({ ...props, children: <Main>{props.children}</Main> })}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, navigation, children }) => (
          <ScreenChrome
            value={{ status, onBack: route.name === home ? undefined : () => navigation.goBack() }}
          >
            <ScreenFocus>
              <ErrorBoundary>{children}</ErrorBoundary>
            </ScreenFocus>
          </ScreenChrome>
        )}
      >
        {entries.map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
