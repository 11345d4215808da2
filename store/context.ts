import type { SyncReply, SyncRequest } from '@/domain/sync';
import type { DeviceCopy } from './device-copy';
import type { ReduxStore } from './state';

/** What the store needs from outside. Tests supply their own clocks and networks. */
export interface Surroundings {
  userId: string;
  send(request: SyncRequest): Promise<SyncReply>;
  deviceNow(): number;
  newId(): string;
}

export interface StoreContext extends Surroundings {
  redux: ReduxStore;
  copy: DeviceCopy;
  /** Every change to the device copy, and the Redux update that follows it, runs through this. */
  inTurn<T>(task: () => Promise<T>): Promise<T>;
}

/** The device's clock, corrected by the server's. */
export function correctedNow({ redux, deviceNow }: StoreContext): number {
  return deviceNow() + redux.getState().position.clockOffsetMs;
}
