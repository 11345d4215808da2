import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/error-boundary';
import { ToastHost } from '@/components/ui/toast-host';
import { ThemeProvider, useTheme } from '@/context/theme';
import { useSession } from '@/hooks/use-session';
import { i18n } from '@/locales/i18n';
import { session } from '@/store/session';
import { Gate } from './gate';
import { loadSignedIn } from './signed-in-loader';

void SplashScreen.preventAutoHideAsync();

function Shell(): ReactNode {
  const { scheme, colors } = useTheme();
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold });
  const current = useSession();
  // A phone reads its fonts from disk in a moment. A browser has to fetch them, and does not wait.
  const ready = current.status !== 'opening' && (fontsLoaded || fontError !== null || Platform.OS === 'web');

  useEffect(() => void session.restore(), []);
  const wantsRest = current.status !== 'opening' || current.isReturning;
  useEffect(() => void (wantsRest && loadSignedIn()), [wantsRest]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ToastHost>
        <ErrorBoundary>{ready && <Gate />}</ErrorBoundary>
      </ToastHost>
    </View>
  );
}

export function App(): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <Shell />
        </ThemeProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
