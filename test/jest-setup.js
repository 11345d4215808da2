// The clock runs on from midday, so that the date holds while a test runs.
const realNow = Date.now;
const shift = new Date().setUTCHours(12, 0, 0, 0) - realNow();
Date.now = () => realNow() + shift;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// jest-expo's own stand-in gives no random bytes, which would make every id the same.
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
// expo-video has no stand-in of its own, and throws when imported without its native half.
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: () => ({ status: 'loading', addListener: () => ({ remove() {} }) }),
}));
// A build embeds the app's config, which deep links read.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: { scheme: 'weightlosscoaching' } },
}));
// On Android the picker demands its native half as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
