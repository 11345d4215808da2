import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { notifier } from './notifier.web';
import { replaceReminders } from './reminders';

function openBrowser() {
  const Notification = Object.assign(vi.fn(), { permission: 'granted' });
  Notification.prototype.close = vi.fn();
  const window = { Notification, isSecureContext: true, navigator: { userAgent: '' }, focus: vi.fn() };
  vi.stubGlobal('Notification', Notification).stubGlobal('window', window);
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  return { Notification, shown: () => Notification.mock.calls.map(([title]) => title) };
}

const inDays = (id, days) => ({
  id,
  title: id,
  body: '',
  at: Date.now() + days * DAY_MS,
  opens: { name: id },
});

test('a reminder fires at its time, unless it is cancelled or too far off for a timer', async () => {
  const { shown } = openBrowser();
  for (const [id, days] of Object.entries({ tomorrow: 1, cancelled: 1, nextMonth: 30 })) {
    await notifier.schedule(inDays(id, days));
  }
  await notifier.cancel('cancelled');

  vi.advanceTimersByTime(DAY_MS - 1);
  expect(shown()).toEqual([]);
  vi.advanceTimersByTime(1);
  expect(shown()).toEqual(['tomorrow']);
});

test('a new list moves and cancels reminders but leaves the timer’s alert, and a tap says what to open', async () => {
  const { Notification, shown } = openBrowser();
  const tapped = vi.fn();
  onTestFinished(notifier.onTap(tapped));
  await notifier.schedule(inDays('timer', 2));
  await replaceReminders(notifier, [inDays('moved', 1), inDays('cancelled', 1)]);
  await replaceReminders(notifier, [inDays('moved', 3)]);

  vi.advanceTimersByTime(3 * DAY_MS);
  expect(shown()).toEqual(['timer', 'moved']);
  Notification.mock.instances[1].onclick();
  expect(tapped.mock.calls).toEqual([[{ name: 'moved' }]]);
});
