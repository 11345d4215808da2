import { AppState } from 'react-native';
import type { ServerFrame } from '@/domain/sync';
import { deviceTimeZone } from '@/services/device-zone';
import { watchConnection } from '@/services/network';
import { serverUrl } from '@/services/server-url';
import { keepSocket } from '@/services/socket';
import type { Account } from './account';
import { selectHistory } from './selectors';
import { syncEnded } from './state';

/** Queries about one member start with this key, and the list of members with just its first part. */
export const memberKey = (memberId: string): string[] => ['members', memberId];

async function followDeviceZone({ store }: Account): Promise<void> {
  const [profile] = selectHistory(store.redux.getState(), ['profile']).profile;
  const timeZone = deviceTimeZone();
  if (profile && profile.timeZone !== timeZone) {
    await store.save({ type: 'profile', id: profile.id, value: { ...profile, timeZone }, minor: true });
  }
}

function onFrame({ store, queries }: Account, frame: ServerFrame): void {
  if (frame.type === 'ready') {
    // Whatever happened while the socket was down went unannounced.
    void store.sync();
    void queries.invalidateQueries(undefined, { cancelRefetch: false });
  } else if (frame.type === 'sync') {
    if (frame.cursor > store.redux.getState().position.cursor) void store.sync();
  } else if (frame.topic) {
    void queries.invalidateQueries({ queryKey: frame.topic.split('/') });
  } else if (frame.memberId) {
    void queries.invalidateQueries({ queryKey: memberKey(frame.memberId) });
    void queries.invalidateQueries({ queryKey: ['members'], exact: true });
  } else {
    void queries.invalidateQueries();
  }
}

/** Syncs on start, on reconnecting, on returning to the app and when the server says so. Returns its stop function. */
export function stayFresh(account: Account): () => void {
  const { store, api } = account;
  let closeSocket: (() => void) | undefined;

  function catchUp(): void {
    // If the zone cannot be saved, days are judged in the old one until the next try.
    const follow = (): Promise<void> => followDeviceZone(account).catch(() => undefined);
    void follow().then(store.sync).then(follow);
    void account.queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  const stopWatching = watchConnection((connected) => {
    if (connected && closeSocket) return;
    closeSocket?.();
    closeSocket = connected ? keepSocket(serverUrl, api, (frame) => onFrame(account, frame)) : undefined;
    if (connected) void store.sync();
    else store.redux.dispatch(syncEnded({ code: 'offline' }));
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  catchUp();

  return () => {
    stopWatching();
    appState.remove();
    closeSocket?.();
  };
}
