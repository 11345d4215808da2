import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { clearDays } from '@/domain/training/building/days';
import { daysOf, weekOf, workoutsIn } from '@/domain/training/building/draft';
import { MAX_WEEKS } from '@/domain/training/plan';
import { CopyDialog } from './copy-dialog';
import { RepeatDialog } from './repeat-dialog';
import { useEditor } from './use-editor';

/** They act on the week on show. */
export function WeekTools(): ReactNode {
  const { t } = useTranslation();
  const { draft, day, change, source } = useEditor();
  const [dialog, setDialog] = useState<'repeat' | 'copy'>();
  const week = weekOf(day);
  const workouts = workoutsIn(draft, week);
  const isEmpty = workouts.length === 0;
  const close = (): void => setDialog(undefined);
  const tool = (name: 'repeat' | 'copy' | 'clear') =>
    ({
      compact: true,
      variant: 'secondary',
      title: t(`builder.${name}`),
      label: t(`builder.${name}Week`),
      style: { flexGrow: 1 },
    }) as const;

  return (
    <Row wrap gap="sm">
      <Button
        {...tool('repeat')}
        icon="trending-up"
        disabled={isEmpty || week === MAX_WEEKS}
        onPress={() => setDialog('repeat')}
      />
      <Button {...tool('copy')} icon="copy-outline" disabled={isEmpty} onPress={() => setDialog('copy')} />
      <Button
        {...tool('clear')}
        disabled={workouts.every(({ dayIndex }) => source.live?.locks.has(dayIndex))}
        onPress={() => change((held) => clearDays(held, daysOf(week)), { day })}
      />
      {dialog === 'repeat' && <RepeatDialog week={week} onClose={close} />}
      {dialog === 'copy' && <CopyDialog week={week} onClose={close} />}
    </Row>
  );
}
