import type { Notifier } from './notifier-types';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
// A longer delay overflows, and the timer fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;
const supported = (): boolean => 'Notification' in window && window.isSecureContext;

/** A page can notify only while it is open. */
export const notifier: Notifier = {
  async register() {
    if (!supported()) return 'unavailable';
    return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied';
  },
  async schedule({ id, at, title, body }) {
    clearTimeout(timers.get(id));
    if (!supported() || Notification.permission !== 'granted' || at - Date.now() > LONGEST_TIMER_MS) return;
    timers.set(
      id,
      setTimeout(() => new Notification(title, { body, tag: id }), at - Date.now()),
    );
  },
  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },
};
