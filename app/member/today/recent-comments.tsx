import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logTitle } from '@/components/training/workout-row';
import { Avatar } from '@/components/ui/avatar';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { compareText, type IsoDate } from '@/domain/calendar';
import { useRecords } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';

const MOST_SHOWN = 2;

export function RecentComments({ since }: { since: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const logs = useRecords('workoutLog');
  const recent = useRecords('workoutComment')
    .filter(({ date }) => date > since)
    .flatMap((comment) =>
      logs.filter(({ id }) => id === comment.workoutLogId).map((log) => ({ comment, log })),
    )
    .sort(
      (a, b) => compareText(b.comment.date, a.comment.date) || compareText(b.log.startedAt, a.log.startedAt),
    )
    .slice(0, MOST_SHOWN);
  if (recent.length === 0) return null;
  return (
    <Section title={t('today.fromCoach')}>
      <ListCard>
        {recent.map(({ comment, log }) => (
          <ListRow
            key={log.id}
            leading={<Avatar name={comment.authorName} />}
            title={facts(logTitle(log), formatDate(log.date, 'medium'))}
            detail={comment.body}
            onPress={() => open('WorkoutLog', { logId: log.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
