export type Permission = 'granted' | 'denied' | 'unavailable';

export interface Reminder {
  /** Scheduling the same id again replaces the earlier reminder. */
  id: string;
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
}

export interface Notifier {
  /** Asks for permission, if it has not been settled. */
  register(): Promise<Permission>;
  /** Does nothing without permission. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
}
