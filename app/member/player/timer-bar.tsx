import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/context/account';
import { useTheme } from '@/context/theme';
import { endTimer, extendRest, secondsLeft } from '@/domain/training/active/flow';
import type { Timer } from '@/domain/training/active/workout';
import { ring } from './ring';
import { useChangeWorkout } from './use-change-workout';

const STEP_SEC = 15;

const clock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** The circle only draws the time left. It stops while the phone is locked, so it starts afresh on each return. */
function Circle({ timer, onSecond }: { timer: Timer; onSecond?(left: number): void }): ReactNode {
  const { colors } = useTheme();
  const { store } = useAccount();
  const [drawnAt, setDrawnAt] = useState(store.now);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setDrawnAt(store.now()));
    return () => subscription.remove();
  }, [store]);

  return (
    <CountdownCircleTimer
      key={drawnAt}
      isPlaying
      size={64}
      strokeWidth={5}
      updateInterval={1}
      duration={timer.totalSec}
      initialRemainingTime={Math.min(timer.totalSec, Math.ceil(secondsLeft(timer, drawnAt)))}
      colors={(timer.place ? colors.teal : colors.accent) as ColorFormat}
      trailColor={colors.raised as ColorFormat}
      onUpdate={onSecond}
    >
      {({ remainingTime }) => (
        <Text bold tabular allowFontScaling={false}>
          {clock(remainingTime)}
        </Text>
      )}
    </CountdownCircleTimer>
  );
}

export function RestBar({ timer, next }: { timer: Timer; next: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const change = useChangeWorkout();
  const extend = (seconds: number) => () => change((workout, now) => extendRest(workout, seconds, now));
  return (
    <Row role="timer" aria-label={t('player.rest')}>
      <Circle key={timer.endsAt} timer={timer} />
      <Column grow gap="xs">
        <Text variant="small">{next ? t('player.restThen', { next }) : t('player.rest')}</Text>
        <Row gap="sm">
          <Button
            grow
            compact
            variant="secondary"
            title={t('player.less')}
            label={t('player.restLess')}
            onPress={extend(-STEP_SEC)}
          />
          <Button
            grow
            compact
            variant="secondary"
            title={t('player.more')}
            label={t('player.restMore')}
            onPress={extend(STEP_SEC)}
          />
          <Button
            grow
            compact
            variant="secondary"
            title={t('player.skipRest')}
            onPress={() => change(endTimer)}
          />
        </Row>
      </Column>
    </Row>
  );
}

export function CountdownBar({ timer, perSide }: { timer: Timer; perSide: boolean }): ReactNode {
  const { t } = useTranslation();
  const [pastHalf, setPastHalf] = useState(false);
  const switched = perSide && pastHalf;
  useEffect(() => {
    if (switched) ring();
  }, [switched]);
  return (
    <Row role="timer" aria-label={t('fields.durationSec')}>
      <Circle timer={timer} onSecond={(left) => setPastHalf(left <= timer.totalSec / 2)} />
      <Text grow variant="figure" aria-live="polite">
        {t(!perSide ? 'player.keepGoing' : switched ? 'player.otherSide' : 'player.firstSide')}
      </Text>
    </Row>
  );
}
