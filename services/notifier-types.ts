import type { PushToken } from '@/domain/reminders/prefs';

export type Permission = 'granted' | 'denied' | 'unavailable';

/** A screen and its parameters. */
export interface Destination {
  name: string;
  params?: object;
  /** Goes back to the screen if it is already open, as the tabs are. */
  pop?: boolean;
}

export interface Reminder {
  /** Scheduling the same id again replaces the earlier reminder. */
  id: string;
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
  /** Where a tap leads. */
  opens?: Destination;
}

export interface Notifier {
  /** Asks for permission, if it has not been settled. */
  register(): Promise<Permission>;
  /** Never asks. */
  permission(): Promise<Permission | 'unasked'>;
  /** Does nothing without permission. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids still to fire. On a phone they include those from before the app was last closed. */
  scheduled(): Promise<string[]>;
  /** Also reports the tap that started the app. Returns the function that stops listening. */
  onTap(listener: (destination: Destination) => void): () => void;
  /** Undefined where the device has none to give. */
  pushToken(): Promise<PushToken | undefined>;
}
