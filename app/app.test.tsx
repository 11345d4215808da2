import { afterAll, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { addDays, localDate } from '@/domain/calendar';
import { session } from '@/store/session';
import { openOffline } from '@/test/phone';

const mockRenders = [];

jest.mock('@/services/api', () => ({
  http: async () => jest.requireActual('@/domain/problem').refuse('offline'),
}));
jest.mock('@/services/network', () => ({
  watchConnection: (listener) => (listener(false), () => undefined),
}));
jest.mock('@/services/device-zone', () => ({ deviceTimeZone: () => 'UTC' }));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async () => null,
  getAllScheduledNotificationsAsync: async () => [],
  getDevicePushTokenAsync: async () => ({ data: 'token' }),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: () => undefined,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(async () => undefined),
}));
// Notes every control that is drawn.
jest.mock('@/components/ui/touchable', () => {
  const { Touchable } = jest.requireActual('@/components/ui/touchable');
  return {
    Touchable: function CountedTouchable(props) {
      'use no memo';
      mockRenders.push(props.label);
      return <Touchable {...props} />;
    },
  };
});

const SLOW = { timeout: 30_000 };
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }, SLOW));

async function tick(number) {
  await press('checkbox', `Log set ${number}`);
  await waitFor(() => expect(screen.getAllByTestId('saved-set')).toHaveLength(number), SLOW);
}

afterAll(() => session.signOut(session.get().account));

test('with no signal, a workout and a weigh-in are saved on the phone, and the badge and goal follow', async () => {
  const { waiting } = await openOffline();
  await press('button', /Weigh in/);
  fireEvent.changeText(screen.getByLabelText('Weight'), '89,5');
  await press('button', 'Save');
  await screen.findByText('5%', {}, SLOW);

  await press('button', 'Start');
  for (const number of [1, 2, 3]) await tick(number);
  await press('button', 'Finish workout');
  await press('button', 'Skip this');
  await screen.findByText(/^You earned/, {}, SLOW);

  expect(await waiting()).toEqual([
    expect.objectContaining({ type: 'measurement', value: expect.objectContaining({ valueMetric: 89.5 }) }),
    expect.objectContaining({ type: 'workoutLog', value: expect.objectContaining({ title: 'Legs' }) }),
  ]);
});

test('a rest schedules one notification for its end, and Skip cancels it', async () => {
  await openOffline();
  await press('button', 'Start');
  jest.clearAllMocks();
  await tick(1);
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [{ identifier, content, trigger }] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(content.title).toBe('Rest is over');
  expect(trigger.date).toBeCloseTo(
    session.get().account.store.redux.getState().drafts.workout.timer.endsAt,
    -3,
  );

  await press('button', 'Skip');
  await waitFor(() =>
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier),
  );
});

test('ticking a set draws only that row and the next one again', async () => {
  await openOffline();
  await press('button', 'Start');
  for (const number of [4, 5, 6]) {
    await press('button', 'Add a set');
    await screen.findByRole('checkbox', { name: `Log set ${number}` }, SLOW);
  }
  await tick(1);
  await act(async () => void (mockRenders.length = 0));
  await tick(2);
  expect(mockRenders.filter((label) => /set \d/i.test(label) && !/set [23]/i.test(label))).toEqual([]);
  // Its own tick is drawn at once, and again when it is saved.
  expect(mockRenders.filter((label) => /^Log set/.test(label))).toEqual([
    'Log set 2',
    'Log set 2',
    'Log set 3',
  ]);
});

test('with no signal and no coach, a message waits on the phone', async () => {
  await openOffline();
  await press('tab', 'Coach');
  fireEvent.changeText(await screen.findByLabelText('Message', {}, SLOW), 'Hello');
  await press('button', 'Send');
  await screen.findByText('Pending', {}, SLOW);
  expect(Object.values(session.get().account.store.redux.getState().drafts)).toMatchObject([
    { body: 'Hello' },
  ]);
});

test('a habit is announced tomorrow at 19:00, and a tap that starts the app opens it', async () => {
  await openOffline();
  await act(() =>
    session.get().account.store.save({ type: 'habit', value: { name: 'Water', targetPerDay: 1 } }),
  );
  const date = Date.parse(`${addDays(localDate(Date.now(), 'UTC'), 1)}T19:00Z`);
  const request = () =>
    Notifications.scheduleNotificationAsync.mock.calls.flat().find(({ trigger }) => trigger.date === date);
  await waitFor(() => expect(request()).toBeDefined(), SLOW);

  screen.unmount();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: request() } });
  await openOffline();
  await screen.findByText('No habits yet', {}, SLOW);
});

test('with no signal, a booked session is still on Today, and joining it says so', async () => {
  await openOffline();
  const [start, end] = [5, 35].map((minutes) => new Date(Date.now() + minutes * 60_000).toISOString());
  const appointment = { id: 'one', roomId: 'one', kind: 'session', title: 'Cora', start, end };
  await screen.findByRole('button', { name: 'Start' }, SLOW);
  await act(async () => void session.get().account.queries.setQueryData(['appointments'], [appointment]));
  await press('button', 'Join: Session with Cora');
  await screen.findByText('This needs a connection. Check yours, then try again.', {}, SLOW);
  expect(session.get().account.calls.state()).toEqual({ status: 'waiting', problem: { code: 'offline' } });
  await press('button', 'Close');
  await waitFor(() => expect(session.get().account.calls.state()).toEqual({ status: 'idle' }));
});
