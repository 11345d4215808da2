import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/choices';
import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/stack';
import { clearDays, moveDay, workoutOn } from '@/domain/training/building/days';
import { daysOf, weekOf, type DraftWorkout } from '@/domain/training/building/draft';
import { CopyDialog } from './copy-dialog';
import { useEditor } from './use-editor';
import { dateOf, dayName } from './wording';

function MoveDialog({ workout, onClose }: { workout: DraftWorkout; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { draft, source, change, select } = useEditor();
  const from = workout.dayIndex;
  const title = t('builder.moveTo', { title: workout.title });
  const options = daysOf(weekOf(from))
    .filter((day) => !source.live?.locks.has(day))
    .map((day) => {
      const other = day === from ? undefined : workoutOn(draft, day);
      return {
        value: day,
        title: dayName(day, dateOf(source, day)),
        detail: other && t('builder.swapsWith', { title: other.title }),
      };
    });

  function move(to: number): void {
    onClose();
    if (to === from) return;
    change((held) => moveDay(held, from, to), { day: from });
    select(to);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <ChooseOne hideLabel label={title} options={options} value={from} onChange={move} />
    </Dialog>
  );
}

export function DayTools({ workout }: { workout: DraftWorkout }): ReactNode {
  const { t } = useTranslation();
  const { change, source } = useEditor();
  const [dialog, setDialog] = useState<'copy' | 'move'>();
  const day = workout.dayIndex;
  const close = (): void => setDialog(undefined);
  const look = { compact: true, variant: 'quiet' } as const;
  return (
    <Row wrap gap="none" justify="center">
      <Button {...look} title={t('builder.copyDay')} onPress={() => setDialog('copy')} />
      {!source.live?.locks.has(day) && (
        <>
          <Button {...look} title={t('builder.moveDay')} onPress={() => setDialog('move')} />
          <Button
            {...look}
            title={t('builder.clearDay')}
            onPress={() => change((held) => clearDays(held, [day]), { day })}
          />
        </>
      )}
      {dialog === 'copy' && <CopyDialog week={weekOf(day)} workout={workout} onClose={close} />}
      {dialog === 'move' && <MoveDialog workout={workout} onClose={close} />}
    </Row>
  );
}
