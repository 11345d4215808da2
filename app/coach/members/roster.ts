import type { UseQueryResult } from '@tanstack/react-query';
import type { RosterEntry } from '@/domain/training/assignment';
import { useList } from '@/hooks/use-server-data';
import { formatPercent } from '@/locales/amounts';
import { t } from '@/locales/i18n';
import { facts } from '@/locales/prescription';

export const useRoster = (): UseQueryResult<RosterEntry[]> => useList('/members');

export const hasHealthFlag = ({ intake }: RosterEntry): boolean => Boolean(intake?.healthFlags.length);

/** The one word that asks for her coach's care, if any does. */
export function caution(member: RosterEntry): string | false {
  return member.hurtLastTime ? t('history.pain') : hasHealthFlag(member) && t('coach.healthFlag');
}

export function planLine({ plan }: RosterEntry): string {
  if (!plan || plan.state === 'archived') return t('coach.noPlan');
  if (plan.state !== 'running') return facts(plan.title, t(`plans.state.${plan.state}`));
  return facts(
    t('training.weekOf', { week: plan.week, weeks: plan.weeks }),
    plan.adherence !== null && t('coach.kept', { percent: formatPercent(plan.adherence) }),
  );
}
