import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { useToast } from '@/context/toast';
import { localDate } from '@/domain/calendar';
import { spanOf, type Clock, type Span } from '@/domain/meetings/meeting';
import { laterRepeats, type Slot } from '@/domain/meetings/session';
import { useAction } from '@/hooks/use-action';
import { formatDay, formatWhen } from '@/locales/meetings';
import { useSessionWrites } from '../../shared/meetings/use-meetings';

interface Props {
  slot: Slot;
  /** All her slots, soonest first. */
  all: Slot[];
  clock: Clock;
  label: string;
}

/** Asks first only if the slot repeats. */
export function RemoveSlot({ slot, all, clock, label }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const send = useSessionWrites();
  const { run, busy } = useAction();
  const [repeats, setRepeats] = useState<Span[]>([]);
  const last = repeats.at(-1);

  function remove(count: number): void {
    setRepeats([]);
    run(async () => {
      await send('DELETE', `/slots/${slot.id}?weekly=${count > 1}`);
      toast({ text: t('slots.removed', { count }) });
    });
  }

  function askOrRemove(): void {
    const found = laterRepeats(spanOf(slot), all.filter(({ booked }) => !booked).map(spanOf), clock.zone);
    if (found.length > 0) setRepeats(found);
    else remove(1);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={label}
        disabled={busy}
        onPress={askOrRemove}
      />
      {last && (
        <Dialog title={t('slots.removeTitle')} onClose={() => setRepeats([])}>
          <ListCard>
            <ListRow
              title={t('slots.removeOne')}
              detail={formatWhen(spanOf(slot), clock)}
              onPress={() => remove(1)}
            />
            <ListRow
              title={t('slots.removeRun', { count: repeats.length })}
              detail={t('slots.removeRunText', {
                date: formatDay(localDate(last.start, clock.zone), clock.today),
              })}
              onPress={() => remove(repeats.length + 1)}
            />
          </ListCard>
        </Dialog>
      )}
    </>
  );
}
