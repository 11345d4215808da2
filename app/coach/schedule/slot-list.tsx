import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Row } from '@/components/ui/stack';
import { EmptyState, QueryState } from '@/components/ui/states';
import { localDate } from '@/domain/calendar';
import { spanOf, type Clock } from '@/domain/meetings/meeting';
import type { Slot } from '@/domain/meetings/session';
import { useAction } from '@/hooks/use-action';
import { useList } from '@/hooks/use-server-data';
import { formatDay, formatTimes, formatWhen } from '@/locales/meetings';
import { facts } from '@/locales/prescription';
import { useClock, useSessionWrites } from '../../shared/meetings/use-meetings';
import { RemoveSlot } from './remove-slot';
import { SlotDialog } from './slot-dialog';

function SlotRow({ slot, all, clock }: { slot: Slot; all: Slot[]; clock: Clock }): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useAction();
  const send = useSessionWrites();
  const span = spanOf(slot);
  const labelled = (label: string): string => t('common.labelled', { label, value: formatWhen(span, clock) });
  const actions = (
    <Row gap="none">
      {slot.blocked && (
        <Button
          compact
          variant="quiet"
          title={t('slots.reopen')}
          label={labelled(t('slots.reopen'))}
          disabled={busy}
          onPress={() => run(() => send('POST', `/slots/${slot.id}/reopen`))}
        />
      )}
      <RemoveSlot slot={slot} all={all} clock={clock} label={labelled(t('slots.remove'))} />
    </Row>
  );
  return (
    <ListRow
      title={formatDay(localDate(span.start, clock.zone), clock.today)}
      detail={facts(formatTimes(span, clock.zone), slot.blocked && t('slots.blocked'))}
      trailing={slot.booked && <Chip tone="accent" text={t('slots.booked')} />}
      action={!slot.booked && actions}
    />
  );
}

export function SlotList(): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const query = useList<Slot>('/slots', { keep: true });
  const [adding, setAdding] = useState(false);
  return (
    <>
      <QueryState query={query}>
        {(slots) => (
          <LongList
            items={slots.filter((slot) => spanOf(slot).start > clock.now)}
            header={<Button variant="add" title={t('slots.add')} onPress={() => setAdding(true)} />}
            empty={<EmptyState icon="calendar-outline" title={t('slots.none')} text={t('slots.noneText')} />}
            renderItem={(slot) => <SlotRow slot={slot} all={slots} clock={clock} />}
          />
        )}
      </QueryState>
      {adding && <SlotDialog onClose={() => setAdding(false)} />}
    </>
  );
}
