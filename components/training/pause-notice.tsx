import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isCurrent, type ScheduledPlan } from '@/domain/training/schedule';
import { useAction } from '@/hooks/use-action';
import { useSavePause } from '@/hooks/use-save-pause';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import { Notice } from '../ui/notice';

export function PauseNotice({ scheduled, named }: { scheduled: ScheduledPlan; named?: boolean }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const savePause = useSavePause();
  const { run } = useAction();
  const { pauses, plan } = scheduled;
  if (pauses.length === 0 || !isCurrent(scheduled)) return null;

  const ends = pauses.map(({ resumeDate }) => resumeDate);
  const until = ends.includes(null) ? null : ends.sort().at(-1);
  const resume = (): Promise<unknown> =>
    Promise.all(
      pauses.map((pause) =>
        savePause({ ...pause, resumeDate: pause.startDate > today ? pause.startDate : today }),
      ),
    );
  return (
    <Notice
      tone="accent"
      icon="pause-circle"
      title={named ? plan.title : undefined}
      text={until ? t('plans.pausedUntil', { date: formatDate(until, 'long') }) : t('plans.pausedOpen')}
      action={{ title: t('plans.resume'), onPress: () => run(resume) }}
    />
  );
}
