import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { useAccount, useAccountState } from '@/context/account';
import { uncelebrated, type EarnedBadge } from '@/domain/badges/standings';
import { useRun } from '@/hooks/use-action';
import { useBadgeStandings } from '@/hooks/use-badge-standings';
import { useRecords, useUnits } from '@/hooks/use-history';
import { describeRule } from '@/locales/badges';
import { haptics } from '@/services/haptics';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { useIsDialogOpen } from '../ui/open-dialogs';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';
import { Medal } from './medal';
import { MedalBurst } from './medal-burst';

// Lets a closing dialog or an arriving screen finish first, and a burst of saves gather.
const PAUSE_MS = 350;
const MOST_OTHERS = 6;

function Earned({ first, others }: { first: EarnedBadge; others: EarnedBadge[] }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  useEffect(() => haptics.success(), []);
  return (
    <>
      <MedalBurst badge={first.badge} />
      <Column gap="xs">
        <Text center variant="title">
          {first.badge.title}
        </Text>
        {/* Ticked, or the rule would read as something still to do. */}
        <Row gap="xs" justify="center">
          <Icon name="checkmark-circle" size={18} color="success" />
          <Hint>{describeRule(first.badge.rule, units)}</Hint>
        </Row>
      </Column>
      {others.length > 0 && (
        <Row wrap gap="none" align="flex-start" justify="center">
          {others.slice(0, MOST_OTHERS).map(({ badge }) => (
            <Column key={badge.id} gap="xs" align="center" style={{ width: '33.33%', padding: 4 }}>
              <Medal badge={badge} size={52} />
              <Text bold center variant="caption">
                {badge.title}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      {others.length > MOST_OTHERS && (
        <Hint center>{t('badges.andMore', { count: others.length - MOST_OTHERS })}</Hint>
      )}
    </>
  );
}

function WhenFree(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const run = useRun();
  const isDialogOpen = useIsDialogOpen();
  const [isShown, setShown] = useState(false);
  // Kept here as well, so that it closes even if the device cannot save.
  const [answered, setAnswered] = useState<{ badgeId: string }[]>([]);
  const fresh = uncelebrated(useBadgeStandings(), [...useRecords('badgeSeen'), ...answered]);
  const [first, ...others] = fresh;
  const isDue = Boolean(first) && !isDialogOpen;
  if (isShown && !first) setShown(false);

  useEffect(() => {
    const timer = isDue ? setTimeout(() => setShown(true), PAUSE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isDue]);
  if (!first || !isShown) return null;

  function close(): void {
    const seen = fresh.map(({ badge }) => ({ badgeId: badge.id }));
    setAnswered([...answered, ...seen]);
    run(() => store.save(...seen.map((value) => ({ type: 'badgeSeen' as const, value }))));
  }
  function seeAll(): void {
    close();
    navigation.navigate('Tabs', { screen: 'Progress', params: { view: 'badges' } }, { pop: true });
  }
  const footer = (
    <>
      <Button grow variant="secondary" title={t('badges.seeBadges')} onPress={seeAll} />
      <Button grow title={t('badges.lovely')} onPress={close} />
    </>
  );
  return (
    <Dialog title={t('badges.earnedNow', { count: fresh.length })} onClose={close} footer={footer}>
      <Earned first={first} others={others} />
    </Dialog>
  );
}

/** Congratulates her once on all her new badges. Put it only on screens where it interrupts no typing. */
export function BadgeCelebration(): ReactNode {
  const isFocused = useIsFocused();
  const isTraining = useAccountState(({ drafts }) => drafts.workout !== undefined);
  return isFocused && !isTraining ? <WhenFree /> : null;
}
