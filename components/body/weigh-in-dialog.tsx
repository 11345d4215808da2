import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import { surprisingNeighbour, weighInSchema, weighInsOf } from '@/domain/body/measurement';
import type { Stored } from '@/domain/records/history';
import { typeAmount } from '@/domain/units/typing';
import { useForm } from '@/hooks/use-form';
import { useRecords, useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatWeight } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { haptics } from '@/services/haptics';
import { AmountField } from '../ui/amount-field';
import { DateField } from '../ui/date-field';
import { FormDialog } from '../ui/form-dialog';
import { FormProblem } from '../ui/form-problem';
import { Notice } from '../ui/notice';

/** Adds a weigh-in, or corrects `entry`. */
export function WeighInDialog({
  entry,
  onClose,
}: {
  entry?: Stored<'measurement'>;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { store } = useAccount();
  const units = useUnits();
  const today = useToday();
  const others = weighInsOf(useRecords('measurement')).filter(({ id }) => id !== entry?.id);
  const last = entry ? undefined : others.at(-1);
  const [opened] = useState({
    valueMetric: typeAmount(entry?.valueMetric ?? null, units.body),
    date: entry?.date ?? today,
  });
  const [doubt, setDoubt] = useState<{ about: object; text: string }>();

  const form = useForm({
    initialValues: opened,
    schema: weighInSchema,
    amounts: { valueMetric: units.body },
    units,
    async onSubmit({ date, valueMetric: typed }, values) {
      // What is shown is rounded, so a weight that she has not retyped keeps its exact value.
      const valueMetric = entry && values.valueMetric === opened.valueMetric ? entry.valueMetric : typed;
      const weight = formatWeight(valueMetric, units);
      const neighbour = surprisingNeighbour(others, { date, weightKg: valueMetric });
      if (neighbour && doubt?.about !== values) {
        const other = {
          other: formatWeight(neighbour.valueMetric, units),
          date: formatDate(neighbour.date, 'short'),
        };
        return setDoubt({ about: values, text: t('body.surprising', { weight, ...other }) });
      }
      await store.save({
        type: 'measurement',
        id: entry?.id,
        value: { ...entry, kind: 'weight', date, valueMetric },
      });
      haptics.success();
      toast({ text: t('body.saved', { weight }) });
      onClose();
    },
  });
  const doubting = doubt?.about === form.values;

  return (
    <FormDialog
      title={t(entry ? 'body.editWeighIn' : 'body.weighIn')}
      form={form}
      submitTitle={doubting ? t('body.yesSave') : undefined}
      onClose={onClose}
    >
      <AmountField
        {...form.field('valueMetric')}
        autoFocus
        label={t('fields.bodyWeight')}
        unit={units.body}
        hint={
          last &&
          t('body.last', {
            weight: formatWeight(last.valueMetric, units),
            date: formatDate(last.date, 'short'),
          })
        }
        onSubmitEditing={form.submit}
      />
      <DateField {...form.field('date')} label={t('fields.date')} max={today} />
      {doubting && (
        <Notice tone="danger" icon="help-circle" title={t('common.isThatRight')} text={doubt.text} />
      )}
      <FormProblem form={form} />
    </FormDialog>
  );
}
