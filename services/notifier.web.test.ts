import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { notifier } from './notifier.web';

test('a reminder fires at its time, unless it is cancelled or too far off for a timer', async () => {
  const Notification = Object.assign(vi.fn(), { permission: 'granted' });
  vi.stubGlobal('Notification', Notification).stubGlobal('window', { Notification, isSecureContext: true });
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  for (const [id, days] of Object.entries({ tomorrow: 1, cancelled: 1, nextMonth: 30 })) {
    await notifier.schedule({ id, title: id, body: '', at: Date.now() + days * DAY_MS });
  }
  await notifier.cancel('cancelled');

  vi.advanceTimersByTime(DAY_MS - 1);
  expect(Notification).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect(Notification.mock.calls.map(([title]) => title)).toEqual(['tomorrow']);
});
