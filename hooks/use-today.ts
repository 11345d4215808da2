import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/context/account';
import { localDate, MINUTE_MS, type IsoDate } from '@/domain/calendar';
import { useProfile } from './use-history';

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS / 2);
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

// Every render asks, and the date can change only as a minute does.
let last = { key: '', date: '' };
function dateAt(now: number, timeZone: string): IsoDate {
  const key = `${timeZone} ${Math.floor(now / MINUTE_MS)}`;
  if (key !== last.key) last = { key, date: localDate(now, timeZone) };
  return last.date;
}

/** Today's date for the person on show. It turns over at her midnight, even with the app left open. */
export function useToday(): IsoDate {
  const { store } = useAccount();
  const { timeZone } = useProfile();
  return useSyncExternalStore(watchClock, () => dateAt(store.now(), timeZone));
}
