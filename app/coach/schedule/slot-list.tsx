import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { LongList } from '@/components/ui/long-list';
import { Column, Row } from '@/components/ui/stack';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { layout, space } from '@/constants/theme';
import { localDate, type IsoDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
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
    <Row style={{ minHeight: layout.touchTarget }}>
      <Text grow tabular>
        {facts(formatTimes(span, clock.zone), slot.blocked && t('slots.blocked'))}
      </Text>
      {slot.booked ? <Chip tone="accent" text={t('slots.booked')} /> : actions}
    </Row>
  );
}

function daysAhead(slots: Slot[], { now, zone }: Clock): { id: IsoDate; slots: Slot[] }[] {
  const ahead = slots.filter((slot) => spanOf(slot).start > now);
  return [...groupBy(ahead, (slot) => localDate(spanOf(slot).start, zone))].map(([id, those]) => ({
    id,
    slots: those,
  }));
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
            items={daysAhead(slots, clock)}
            header={<Button variant="add" title={t('slots.add')} onPress={() => setAdding(true)} />}
            empty={<EmptyState icon="calendar-outline" title={t('slots.none')} text={t('slots.noneText')} />}
            renderItem={(day) => (
              <Column
                gap="none"
                style={{ paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs }}
              >
                <Text bold role="heading" aria-level={2}>
                  {formatDay(day.id, clock.today)}
                </Text>
                {day.slots.map((slot) => (
                  <SlotRow key={slot.id} slot={slot} all={slots} clock={clock} />
                ))}
              </Column>
            )}
          />
        )}
      </QueryState>
      {adding && <SlotDialog onClose={() => setAdding(false)} />}
    </>
  );
}
