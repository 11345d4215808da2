import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type Tone } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { space } from '@/constants/theme';
import { daysBetween } from '@/domain/calendar';
import { reasonsFor, type Reason, type Standing } from '@/domain/people/attention';
import type { RosterEntry } from '@/domain/training/assignment';
import { useUnits } from '@/hooks/use-history';
import { useThreads } from '@/hooks/use-threads';
import { useToday } from '@/hooks/use-today';
import { formatWeight } from '@/locales/amounts';
import { hasHealthFlag } from './roster';

export type Assessed = Standing & { reasons: Reason[] };

export function useAssessed(members: readonly RosterEntry[]): Assessed[] {
  const today = useToday();
  const unreadOf = new Map(useThreads().data?.map(({ memberId, unread }) => [memberId, unread]));
  return members.map((member) => {
    const standing = { ...member, unread: unreadOf.get(member.id) ?? 0 };
    return { ...standing, reasons: reasonsFor(standing, today) };
  });
}

const TONES: Partial<Record<Reason, Tone>> = { pain: 'danger', rapidLoss: 'danger', unread: 'accent' };

export function ReasonChips({ member }: { member: Assessed }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const units = useUnits();
  if (member.reasons.length === 0 && !hasHealthFlag(member)) return null;
  const figures = {
    total: member.unread,
    days: daysBetween(member.lastLoggedOn, today),
    amount: formatWeight(member.rapidLossKgAWeek ?? 0, units),
  };
  return (
    <Row wrap gap="xs" style={{ marginTop: space.xs }}>
      {member.reasons.map((reason) => (
        <Chip key={reason} tone={TONES[reason]} text={t(`coach.reason.${reason}`, figures)} />
      ))}
      {hasHealthFlag(member) && <Chip icon="medkit" text={t('coach.healthFlag')} />}
    </Row>
  );
}
