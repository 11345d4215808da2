import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/context/account';
import { habitSchema } from '@/domain/habits/habit';
import type { Stored } from '@/domain/records/history';
import { useForm } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-today';
import { newId } from '@/services/ids';
import type { Edit } from '@/store/outbox';
import { selectorOf } from '@/store/selectors';

interface Props {
  habit?: Stored<'habit'>;
  onSaved?(id: string): void;
  onDelete?(): void;
  onClose(): void;
}

export function HabitDialog({ habit, onSaved, onDelete, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const today = useToday();
  const [id] = useState(() => habit?.id ?? newId());
  const form = useForm({
    initialValues: {
      name: habit?.name ?? '',
      targetPerDay: String(habit?.targetPerDay ?? 1),
      unit: habit?.unit ?? '',
    },
    schema: habitSchema,
    numbers: ['targetPerDay'],
    async onSubmit(value) {
      await store.saveFrom((state) => {
        // Today follows the new target, unless that would take away a day that she has already met.
        const open = selectorOf('habitLog')(state).filter(
          ({ habitId, date, count, target }) => habitId === habit?.id && date === today && count < target,
        );
        return [
          { type: 'habit', id, value },
          ...open.map((log): Edit => ({ type: 'habitLog', value: { ...log, target: value.targetPerDay } })),
        ];
      });
      onSaved?.(id);
      onClose();
    },
  });
  return (
    <FormDialog title={t(habit ? 'habits.edit' : 'habits.add')} form={form} onClose={onClose}>
      <TextField
        {...form.text('name')}
        autoFocus={!habit}
        label={t('fields.name')}
        placeholder={t('habits.nameExample')}
      />
      <Row align="flex-start">
        <TextField
          {...form.text('targetPerDay')}
          grow
          label={t('fields.targetPerDay')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <TextField
          {...form.text('unit')}
          grow
          label={t('fields.unit')}
          placeholder={t('habits.unitExample')}
          autoCapitalize="none"
        />
      </Row>
      <FormProblem form={form} />
      {onDelete && (
        <Button compact variant="danger" icon="trash-outline" title={t('habits.delete')} onPress={onDelete} />
      )}
    </FormDialog>
  );
}
