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
        cameraPermission: 'The camera takes the photos that you add to your progress, a chat or a post.',
        photosPermission: 'Choose photos to add to your progress, a chat or a post.',
        microphonePermission: false,
      },
    ],
    'expo-localization',
    // Android draws only an icon's outline, and the app's own would be a blank square.
    ['expo-notifications', { icon: './assets/mark.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-video',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 160, backgroundColor: PAGE }],
  ],
  // Only the web build sets a base URL: it would move the phone apps' assets too.
  experiments: { reactCompiler: !process.env.CHECKING_PHONES, baseUrl: process.env.WEB_BASE_URL },
};

// Android's default of 6 MB would hold under four years of an active member's history.
export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
  return { ...gradle, modResults: [...others, { type: 'property', key, value: '200' }] };
});
