import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logFacts, logTitle } from '@/components/training/workout-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { itemsOfLog } from '@/domain/training/active/workout';
import { oldestFirst, wasDone } from '@/domain/training/workout-log';
import { useRecords } from '@/hooks/use-history';
import { useStartWorkout } from '@/hooks/use-start-workout';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';

const MOST_TO_REPEAT = 4;

function Choices({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { start } = useStartWorkout();
  const newestFirst = oldestFirst(
    useRecords('workoutLog').filter(({ sets }) => sets.some(wasDone)),
  ).reverse();
  const recent = newestFirst
    .slice(0, 30)
    .filter((log, index) => newestFirst.findIndex(({ title }) => title === log.title) === index)
    .slice(0, MOST_TO_REPEAT);
  const then = (act: () => void) => () => {
    onClose();
    act();
  };

  return (
    <Dialog title={t('history.other')} onClose={onClose}>
      <ListCard>
        <ListRow
          leading={<IconDisc name="walk" />}
          title={t('history.logPast')}
          detail={t('history.logPastText')}
          onPress={then(() => navigation.navigate('EditWorkout'))}
        />
        <ListRow
          leading={<IconDisc name="barbell" />}
          title={t('history.startEmpty')}
          detail={t('history.startEmptyText')}
          onPress={then(() => start({ title: t('training.untitledWorkout'), items: [] }))}
        />
      </ListCard>
      {recent.length > 0 && (
        <Section title={t('history.repeat')}>
          <ListCard>
            {recent.map((log) => (
              <ListRow
                key={log.id}
                title={logTitle(log)}
                detail={facts(formatDate(log.date, 'short'), logFacts(log))}
                onPress={then(() => start({ title: logTitle(log), items: itemsOfLog(log) }))}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Dialog>
  );
}

/** The way into every workout that no plan asks for. */
export function OtherWorkoutButton({ short }: { short?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        icon="add"
        variant={short ? 'primary' : 'add'}
        title={t(short ? 'history.log' : 'history.other')}
        label={t('history.other')}
        onPress={() => setOpen(true)}
      />
      {open && <Choices onClose={() => setOpen(false)} />}
    </>
  );
}
