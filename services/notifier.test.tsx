import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { notifier } from './notifier';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  // What Android 13 says both before it has asked and after a first refusal.
  getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const reminder = { id: 'rest', at: Date.now() + 3_600_000, title: 'Rest is over', body: '' };

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('the first reminder asks for permission, and is then scheduled', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  await notifier.schedule(reminder);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('after a refusal, no reminder asks again', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  await notifier.schedule(reminder);
  await notifier.schedule(reminder);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
