import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '@/components/ui/choices';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { TextField } from '@/components/ui/text-field';
import { localDate, localTime } from '@/domain/calendar';
import { CLASS_KINDS, classInputSchema, type LiveClass } from '@/domain/meetings/live-class';
import { checkTiming } from '@/domain/meetings/meeting';
import { useForm } from '@/hooks/use-form';
import { newId } from '@/services/ids';
import { useClassWrites, useClock } from '../../shared/meetings/use-meetings';
import { readTiming, TimingFields, usualTiming, type TypedTiming } from './timing-fields';

const timingOf = ({ start, durationMin }: LiveClass, zone: string): TypedTiming => ({
  date: localDate(Date.parse(start), zone),
  time: localTime(Date.parse(start), zone),
  durationMin: String(durationMin),
});

export function ClassDialog({ liveClass, onClose }: { liveClass?: LiveClass; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const send = useClassWrites();
  const [id] = useState(() => liveClass?.id ?? newId());
  const form = useForm({
    initialValues: {
      title: liveClass?.title ?? '',
      description: liveClass?.description ?? '',
      kind: liveClass?.kind ?? 'class',
      capacity: String(liveClass?.capacity ?? 20),
      ...(liveClass ? timingOf(liveClass, clock.zone) : usualTiming(clock, 45)),
    },
    schema: classInputSchema,
    numbers: ['durationMin', 'capacity'],
    prepare: readTiming,
    rules: (input) => checkTiming(input, clock),
    onSubmit: (input) => send('PUT', `/classes/${id}`, input).then(onClose),
  });
  return (
    <FormDialog title={t(liveClass ? 'classes.edit' : 'classes.add')} form={form} onClose={onClose}>
      <TextField {...form.text('title')} label={t('fields.title')} autoFocus={!liveClass} />
      <ChooseOne
        {...form.field('kind')}
        look="pills"
        label={t('classes.type')}
        hint={t(`classes.kindDetail.${form.values.kind}`)}
        options={CLASS_KINDS.map((value) => ({ value, title: t(`classes.kind.${value}`) }))}
      />
      <TimingFields form={form} clock={clock} />
      <TextField {...form.text('capacity')} label={t('fields.capacity')} inputMode="numeric" />
      <TextField
        {...form.text('description')}
        multiline
        label={t('fields.description')}
        onSubmitEditing={undefined}
      />
      <FormProblem form={form} />
    </FormDialog>
  );
}
