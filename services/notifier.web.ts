import type { Destination, Notifier, Reminder } from './notifier-types';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const listeners = new Set<(destination: Destination) => void>();
// A longer delay overflows, and the timer fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;
// Android's browsers have the constructor, but it throws.
const supported = (): boolean =>
  'Notification' in window && window.isSecureContext && !/Android/.test(window.navigator.userAgent);

function show({ id, title, body, opens }: Reminder): void {
  timers.delete(id);
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    if (opens) for (const listener of listeners) listener(opens);
  };
}

/** A page can notify only while it is open. */
export const notifier: Notifier = {
  async register() {
    if (!supported()) return 'unavailable';
    return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied';
  },
  async permission() {
    if (!supported()) return 'unavailable';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },
  async schedule(reminder) {
    const { id, at } = reminder;
    clearTimeout(timers.get(id));
    timers.delete(id);
    if (!supported() || Notification.permission !== 'granted' || at - Date.now() > LONGEST_TIMER_MS) return;
    timers.set(
      id,
      setTimeout(() => show(reminder), at - Date.now()),
    );
  },
  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  },
  scheduled: async () => [...timers.keys()],
  onTap(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  pushToken: async () => undefined,
};
