import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const PAGE = '#0D1117';
const APP_ID = 'app.weightlosscoaching';

const config: ExpoConfig = {
  name: 'Weight Loss Coaching',
  slug: 'weight-loss-coaching',
  scheme: 'weightlosscoaching',
  version,
  icon: './assets/icon.png',
  backgroundColor: PAGE,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A restored backup would bring back old health data without the tokens that go with it.
    allowBackup: false,
    // Without it, the end of a rest may be announced minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes your progress photos, which only you and your coach can see.',
        photosPermission: 'Choose progress photos, which only you and your coach can see.',
        microphonePermission: false,
      },
    ],
    'expo-localization',
    'expo-notifications',
    'expo-secure-store',
    'expo-video',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 160, backgroundColor: PAGE }],
  ],
  // Only the web build sets a base URL: it would move the phone apps' assets too.
  experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_URL },
};

// Android's default of 6 MB would hold under four years of an active member's history.
export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
  return { ...gradle, modResults: [...others, { type: 'property', key, value: '200' }] };
});
