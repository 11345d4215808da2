import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField } from '@/components/ui/date-field';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/context/account';
import { stepCountSchema, type StepCount } from '@/domain/body/steps';
import { goalEntrySchema, type GoalEntry } from '@/domain/goals/entry';
import type { Stored } from '@/domain/records/history';
import { refuse } from '@/domain/problem';
import { useForm } from '@/hooks/use-form';
import { useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import { formatGoalValue } from '@/locales/goals';
import type { Edit } from '@/store/outbox';
import { useEntries, valueOf } from './use-entries';

const STEPS = { type: 'steps', unit: '' } as const;

interface Props {
  /** Without one, it is her steps that are entered. */
  goal?: Stored<'goal'>;
  entry?: Stored<'stepCount' | 'goalEntry'>;
  onClose(): void;
}

/** A day's steps, or where a custom goal stands. Each day has one, so it asks before a second replaces the first. */
export function CountDialog({ goal, entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const today = useToday();
  const units = useUnits();
  const entries = useEntries(goal ?? STEPS);
  const [type, name] = goal ? (['goalEntry', 'value'] as const) : (['stepCount', 'steps'] as const);
  const typed = entry ? String(valueOf(entry)) : '';
  const form = useForm({
    initialValues: { steps: typed, value: typed, date: entry?.date ?? today },
    schema: (goal ? goalEntrySchema : stepCountSchema) as z.ZodType<GoalEntry | StepCount>,
    numbers: [name],
    prepare: (input) => ({ ...input, goalId: goal?.id }),
    rules({ date }) {
      if (goal && date < goal.startDate) refuse('endsBeforeStart', 'date');
    },
    async onSubmit(value) {
      // The date is part of its id, so moving it to another day makes a new record.
      const moved = entry && entry.date !== value.date ? [{ type, id: entry.id, value: null }] : [];
      await store.save({ type, value } as Edit, ...moved);
      onClose();
    },
  });
  const replaced = entries.find(({ id, date }) => date === form.values.date && id !== entry?.id);
  return (
    <FormDialog
      title={goal ? goal.title || t('goals.addEntry') : t('goals.enterSteps')}
      form={form}
      submitTitle={replaced && !form.busy ? t('goals.replace') : undefined}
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
      <DateField {...form.field('date')} label={t('fields.date')} min={goal?.startDate} max={today} />
      {replaced && !form.busy && (
        <Notice
          text={t('goals.replaces', {
            date: formatDate(replaced.date, 'medium'),
            amount: formatGoalValue(goal ?? STEPS, valueOf(replaced), units),
          })}
        />
      )}
      <FormProblem form={form} />
    </FormDialog>
  );
}
