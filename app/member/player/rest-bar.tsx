import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/context/account';
import { useTheme } from '@/context/theme';
import { extendRest, type ActiveWorkout } from '@/domain/training/active-workout';
import { haptics } from '@/services/haptics';
import { useChangeWorkout } from './use-change-workout';

const STEP_SEC = 15;

/** The circle only draws the time left. It stops while the phone is locked, so it starts afresh on each return. */
export function RestBar({
  rest: { endsAt, totalSec },
}: {
  rest: NonNullable<ActiveWorkout['rest']>;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { store } = useAccount();
  const change = useChangeWorkout();
  const [drawnAt, setDrawnAt] = useState(store.now);
  const endRest = (): void => change((workout) => ({ ...workout, rest: null }));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setDrawnAt(store.now()));
    return () => subscription.remove();
  }, [store]);

  return (
    <Row gap="sm" role="timer" aria-label={t('player.rest')}>
      <CountdownCircleTimer
        key={drawnAt}
        isPlaying
        size={60}
        strokeWidth={5}
        duration={totalSec}
        initialRemainingTime={Math.min(totalSec, Math.max(0, (endsAt - drawnAt) / 1000))}
        colors={colors.accent as ColorFormat}
        trailColor={colors.raised as ColorFormat}
        onComplete={() => {
          haptics.success();
          endRest();
        }}
      >
        {({ remainingTime }) => (
          <Text bold tabular allowFontScaling={false}>
            {remainingTime}
          </Text>
        )}
      </CountdownCircleTimer>
      <Text grow bold>
        {t('player.rest')}
      </Text>
      <Button
        compact
        variant="secondary"
        title={t('player.less')}
        label={t('player.restLess')}
        onPress={() => change((workout) => extendRest(workout, -STEP_SEC))}
      />
      <Button
        compact
        variant="secondary"
        title={t('player.more')}
        label={t('player.restMore')}
        onPress={() => change((workout) => extendRest(workout, STEP_SEC))}
      />
      <Button compact variant="secondary" title={t('player.skipRest')} onPress={endRest} />
    </Row>
  );
}
