import { AppState } from 'react-native';
import type { ServerFrame } from '@/domain/sync';
import { deviceTimeZone } from '@/services/device-zone';
import { watchConnection } from '@/services/network';
import { serverUrl } from '@/services/server-url';
import { keepSocket, type Socket } from '@/services/socket';
import type { Account } from './account';
import { THREADS_KEY } from './chat/cache';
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

function onFrame({ store, queries, chat }: Account, frame: ServerFrame): void {
  chat.receive(frame);
  if (frame.type === 'ready') {
    // Whatever happened while the socket was down went unannounced.
    void store.sync();
    void queries.invalidateQueries(undefined, { cancelRefetch: false });
  } else if (frame.type === 'sync') {
    if (frame.cursor > store.redux.getState().position.cursor) void store.sync();
  } else if (frame.type !== 'stale') {
    return;
  } else if (frame.topic) {
    void queries.invalidateQueries({ queryKey: frame.topic.split('/') });
  } else if (frame.memberId) {
    void queries.invalidateQueries({ queryKey: memberKey(frame.memberId) });
    void queries.invalidateQueries({ queryKey: ['members'], exact: true });
    void queries.invalidateQueries({ queryKey: THREADS_KEY, exact: true });
  } else {
    void queries.invalidateQueries();
  }
}

/** Syncs on start, on reconnecting, on returning to the app and when the server says so. Returns its stop function. */
export function stayFresh(account: Account): () => void {
  const { store, api, chat } = account;
  let socket: Socket | undefined;

  function catchUp(): void {
    // If the zone cannot be saved, days are judged in the old one until the next try.
    const follow = (): Promise<void> => followDeviceZone(account).catch(() => undefined);
    void follow().then(store.sync).then(follow);
    void account.queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  const stopWatching = watchConnection((connected) => {
    if (connected && socket) return;
    socket?.close();
    socket = connected ? keepSocket(serverUrl, api, (frame) => onFrame(account, frame)) : undefined;
    chat.attach(socket);
    if (connected) void store.sync();
    else store.redux.dispatch(syncEnded({ code: 'offline' }));
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    if (!socket?.isReady()) socket?.restart();
    catchUp();
  });
  catchUp();

  return () => {
    stopWatching();
    appState.remove();
    socket?.close();
  };
}
