import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { TextField } from '@/components/ui/text-field';
import { useToast } from '@/context/toast';
import { checkTiming } from '@/domain/meetings/meeting';
import { slotInputSchema } from '@/domain/meetings/session';
import { useForm } from '@/hooks/use-form';
import { useClock, useSessionWrites } from '../../shared/meetings/use-meetings';
import { readTiming, TimingFields, usualTiming } from './timing-fields';

export function SlotDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const clock = useClock();
  const send = useSessionWrites();
  const form = useForm({
    initialValues: { ...usualTiming(clock, 30), weeks: '1' },
    schema: slotInputSchema,
    numbers: ['durationMin', 'weeks'],
    prepare: readTiming,
    rules: (input) => checkTiming(input, clock),
    async onSubmit(input) {
      await send('POST', '/slots', input);
      toast({ text: t('slots.opened', { count: input.weeks }) });
      onClose();
    },
  });
  return (
    <FormDialog title={t('slots.add')} form={form} onClose={onClose}>
      <TimingFields form={form} clock={clock} />
      <TextField
        {...form.text('weeks')}
        label={t('slots.repeat')}
        hint={t('slots.repeatHint')}
        inputMode="numeric"
        suffix={t('slots.weeks')}
      />
      <FormProblem form={form} />
    </FormDialog>
  );
}
