import { useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAccount, useAccountState } from '@/context/account';
import { endTimer } from '@/domain/training/active/flow';
import { notifier } from '@/services/notifier';
import { ring } from './ring';
import { useChangeWorkout } from './use-change-workout';

const ALERT_ID = 'workout-timer';
// Any later than this, she was away and the notification has already told her.
const ON_TIME_MS = 2000;
// Without a notification, the timer on screen still ends.
const ignore = (): void => undefined;

/** Ends the workout's timer on time, wherever she is in the app, and alerts her once. */
export function useTimerAlert(): void {
  const { t } = useTranslation();
  const { store } = useAccount();
  const change = useChangeWorkout();
  // Deferred, so that the tick which starts a rest is painted before its notification is scheduled.
  const timer = useDeferredValue(useAccountState(({ drafts }) => drafts.workout?.timer));
  const endsAt = timer?.endsAt;
  const kind = timer?.place ? 'set' : 'rest';

  useEffect(() => {
    if (endsAt === undefined) return;
    const left = (): number => endsAt - store.now();
    if (left() > 0) {
      const words = { title: t(`player.alert.${kind}`), body: t('player.alert.body') };
      notifier.schedule({ id: ALERT_ID, at: Date.now() + left(), ...words }).catch(ignore);
    }

    let timeout: ReturnType<typeof setTimeout>;
    function wait(): void {
      clearTimeout(timeout);
      if (left() > 0) return void (timeout = setTimeout(wait, left()));
      if (left() > -ON_TIME_MS) ring();
      change((workout, now) => (workout.timer?.endsAt === endsAt ? endTimer(workout, now) : workout));
    }
    // Timeouts stand still while a phone is locked.
    const subscription = AppState.addEventListener('change', wait);
    wait();

    return () => {
      clearTimeout(timeout);
      subscription.remove();
      // One that is due is left to ring.
      if (left() > 0) notifier.cancel(ALERT_ID).catch(ignore);
    };
  }, [endsAt, kind, store, change, t]);
}
