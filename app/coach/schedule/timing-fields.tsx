import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/date-field';
import { Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { addDays } from '@/domain/calendar';
import type { Clock } from '@/domain/meetings/meeting';
import { readClockTime } from '@/domain/units/typing';
import type { Form } from '@/hooks/use-form';
import { formatZone } from '@/locales/meetings';

export interface TypedTiming {
  date: string;
  time: string;
  durationMin: string;
}

export const usualTiming = ({ today }: Clock, durationMin: number): TypedTiming => ({
  date: addDays(today, 1),
  time: '10:00',
  durationMin: String(durationMin),
});

export const readTiming = (input: Record<string, unknown>): object => ({
  ...input,
  time: readClockTime(String(input.time)),
});

interface Props {
  form: Pick<Form<TypedTiming>, 'text'> & { field(name: 'date'): ReturnType<Form<TypedTiming>['field']> };
  clock: Clock;
}

export function TimingFields({ form, clock }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        {...form.field('date')}
        label={t('fields.date')}
        min={clock.today}
        hint={formatZone(clock.zone)}
      />
      <Row align="flex-start">
        <TextField
          {...form.text('time')}
          grow
          label={t('fields.time')}
          keyboardType="numbers-and-punctuation"
        />
        <TextField
          {...form.text('durationMin')}
          grow
          label={t('fields.durationMin')}
          inputMode="numeric"
          suffix={t('meetings.minutes')}
        />
      </Row>
    </>
  );
}
