import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import {
  measurementEntrySchema,
  measurementsOf,
  surprisingNeighbour,
  type MeasurementKind,
} from '@/domain/body/measurement';
import type { Stored } from '@/domain/records/history';
import { readMetric, typeAmount } from '@/domain/units/typing';
import { useForm } from '@/hooks/use-form';
import { useRecords, useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import { formatMeasurement } from '@/locales/goals';
import { haptics } from '@/services/haptics';
import { AmountField } from '../ui/amount-field';
import { DateField } from '../ui/date-field';
import { FormDialog } from '../ui/form-dialog';
import { FormProblem } from '../ui/form-problem';
import { Notice } from '../ui/notice';
import { Hint } from '../ui/text';

interface Props {
  kind: MeasurementKind;
  /** The one to correct. */
  entry?: Stored<'measurement'>;
  onClose(): void;
}

export function MeasurementDialog({ kind, entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { store } = useAccount();
  const units = useUnits();
  const today = useToday();
  const isWeight = kind === 'weight';
  const unit = isWeight ? units.body : units.length;
  const format = (metric: number): string => formatMeasurement(metric, kind, units);
  const others = measurementsOf(useRecords('measurement'), kind).filter(({ id }) => id !== entry?.id);
  const last = entry ? undefined : others.at(-1);
  const [opened] = useState({
    valueMetric: typeAmount(entry?.valueMetric ?? null, unit, { single: !isWeight }),
    date: entry?.date ?? today,
  });
  const [doubt, setDoubt] = useState<{ about: object; text: string }>();

  const form = useForm({
    initialValues: opened,
    schema: measurementEntrySchema(kind),
    amounts: isWeight ? { valueMetric: unit } : {},
    prepare: (input, { valueMetric }) =>
      isWeight ? input : { ...input, valueMetric: readMetric(valueMetric.large, unit) },
    units,
    async onSubmit({ date, valueMetric: typed }, values) {
      // What is shown is rounded, so a value that she has not retyped stays exact.
      const valueMetric = entry && values.valueMetric === opened.valueMetric ? entry.valueMetric : typed;
      const neighbour = isWeight && surprisingNeighbour(others, { date, weightKg: valueMetric });
      if (neighbour && doubt?.about !== values) {
        const words = {
          weight: format(valueMetric),
          other: format(neighbour.valueMetric),
          date: formatDate(neighbour.date, 'short'),
        };
        return setDoubt({ about: values, text: t('body.surprising', words) });
      }
      await store.save({ type: 'measurement', id: entry?.id, value: { ...entry, kind, date, valueMetric } });
      haptics.success();
      toast({ text: t('body.saved', { value: format(valueMetric) }) });
      onClose();
    },
  });
  const doubting = doubt?.about === form.values;

  return (
    <FormDialog
      title={t(entry ? 'body.correct' : isWeight ? 'body.weighIn' : 'body.measure')}
      form={form}
      submitTitle={doubting ? t('body.yesSave') : undefined}
      onClose={onClose}
    >
      {kind !== 'weight' && <Hint>{t(`body.howTo.${kind}`)}</Hint>}
      <AmountField
        {...form.field('valueMetric')}
        autoFocus
        single={!isWeight}
        label={t(`body.kind.${kind}`)}
        unit={unit}
        hint={
          last && t('body.last', { value: format(last.valueMetric), date: formatDate(last.date, 'short') })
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
