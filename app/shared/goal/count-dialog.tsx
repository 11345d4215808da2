import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField } from '@/components/ui/date-field';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/context/account';
import { stepCountSchema, type StepCount } from '@/domain/body/steps';
import { goalEntrySchema, type GoalEntry } from '@/domain/goals/entry';
import type { Stored } from '@/domain/records/history';
import { useForm } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-today';
import type { Edit } from '@/store/outbox';

interface Props {
  /** Without one, it is her steps that are entered. */
  goal?: Stored<'goal'>;
  entry?: Stored<'stepCount' | 'goalEntry'>;
  onClose(): void;
}

/** A day's steps, or where a custom goal stands. Each day has one, so a second replaces the first. */
export function CountDialog({ goal, entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const today = useToday();
  const [type, name] = goal ? (['goalEntry', 'value'] as const) : (['stepCount', 'steps'] as const);
  const typed = entry ? String('steps' in entry ? entry.steps : entry.value) : '';
  const form = useForm({
    initialValues: { steps: typed, value: typed, date: entry?.date ?? today },
    schema: (goal ? goalEntrySchema : stepCountSchema) as z.ZodType<GoalEntry | StepCount>,
    numbers: [name],
    prepare: (input) => ({ ...input, goalId: goal?.id }),
    async onSubmit(value) {
      // The date is part of its id, so moving it to another day makes a new record.
      const moved = entry && entry.date !== value.date ? [{ type, id: entry.id, value: null }] : [];
      await store.save({ type, value } as Edit, ...moved);
      onClose();
    },
  });
  return (
    <FormDialog
      title={goal ? goal.title || t('goals.addEntry') : t('goals.enterSteps')}
      form={form}
      onClose={onClose}
    >
      <TextField
        {...form.text(name)}
        autoFocus
        selectTextOnFocus
        label={t(`fields.${name}`)}
        suffix={goal?.unit}
        inputMode={goal ? 'decimal' : 'numeric'}
      />
      <DateField {...form.field('date')} label={t('fields.date')} max={today} />
      <FormProblem form={form} />
    </FormDialog>
  );
}
