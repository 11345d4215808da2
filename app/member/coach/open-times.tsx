import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { Column, Row } from '@/components/ui/stack';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Hint, Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useToast } from '@/context/toast';
import { localDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { spanOf, type Expert } from '@/domain/meetings/meeting';
import { NOTICE_HOURS, type Slot } from '@/domain/meetings/session';
import { useList } from '@/hooks/use-server-data';
import { formatDay, formatTimes, formatWhen, formatZone } from '@/locales/meetings';
import { useClock, useSessionWrites } from '../../shared/meetings/use-meetings';

const DAYS_AT_A_TIME = 5;
// On a phone 360 px wide.
const THREE_TO_A_ROW = { minWidth: 104, paddingHorizontal: space.xs };

function Days({ slots, expert: { name } }: { slots: Slot[]; expert: Expert }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const clock = useClock();
  const send = useSessionWrites();
  const [shown, setShown] = useState(DAYS_AT_A_TIME);
  const [chosen, setChosen] = useState<Slot>();
  const ahead = slots.filter((slot) => spanOf(slot).start > clock.now);
  const days = [...groupBy(ahead, (slot) => localDate(spanOf(slot).start, clock.zone))];

  async function book({ id }: Slot): Promise<void> {
    await send('POST', '/sessions', { slotId: id });
    toast({ text: t('sessions.booked') });
  }

  return (
    <>
      {days.slice(0, shown).map(([date, times]) => (
        <Column key={date} gap="sm">
          <Text bold variant="small">
            {formatDay(date, clock.today)}
          </Text>
          <Row wrap gap="sm">
            {times.map((slot) => (
              <Button
                compact
                key={slot.id}
                variant="secondary"
                title={formatTimes(spanOf(slot), clock.zone)}
                label={t('common.labelled', {
                  label: t('sessions.confirm'),
                  value: formatWhen(spanOf(slot), clock),
                })}
                onPress={() => setChosen(slot)}
                style={THREE_TO_A_ROW}
              />
            ))}
          </Row>
        </Column>
      ))}
      {days.length > shown && (
        <Button
          variant="quiet"
          title={t('sessions.laterDays')}
          onPress={() => setShown(shown + DAYS_AT_A_TIME)}
        />
      )}
      {days.length > 0 ? (
        <Hint>{formatZone(clock.zone)}</Hint>
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('sessions.noTimes', { name })}
          text={t('sessions.noTimesText')}
        />
      )}
      {chosen && (
        <ConfirmAction
          title={t('sessions.bookTitle')}
          text={t('sessions.bookText', {
            when: formatWhen(spanOf(chosen), clock),
            name,
            hours: NOTICE_HOURS,
          })}
          confirmTitle={t('sessions.confirm')}
          task={() => book(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}

export function OpenTimes({ expert }: { expert: Expert }): ReactNode {
  const slots = useList<Slot>(`/experts/${expert.id}/slots`);
  return <QueryState query={slots}>{(all) => <Days slots={all} expert={expert} />}</QueryState>;
}
