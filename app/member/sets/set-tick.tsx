import { useOptimistic, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';

export const TICK = 48;

interface Props {
  number: number;
  /** As saved. */
  done: boolean;
  isNext: boolean;
  isMistyped: boolean;
  onPress(showAtOnce: () => void): void;
}

/** It answers her thumb at once. The rest of the player follows the save. */
export function SetTick({ number, done, isNext, isMistyped, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [ticked, showTicked] = useOptimistic(done);
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      testID={done ? 'saved-set' : 'open-set'}
      label={t('player.logSet', { number })}
      onPress={() => onPress(() => showTicked(!ticked && !isMistyped))}
      style={[styles.tick, isNext && styles.next, ticked && styles.ticked]}
    >
      <Icon name="checkmark-sharp" size={26} color={ticked ? 'page' : isNext ? 'onAccent' : 'secondary'} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tick: {
    width: TICK,
    height: TICK,
    marginLeft: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  next: { backgroundColor: colors.accent },
  ticked: { backgroundColor: colors.success },
}));
