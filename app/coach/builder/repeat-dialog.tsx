import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { FormDialog } from '@/components/ui/form-dialog';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { useExercises } from '@/context/catalogues';
import { fromKeys } from '@/domain/collections';
import { check } from '@/domain/problem';
import { repeatUntil } from '@/domain/training/building/days';
import { daysOf, weeksUpTo, workoutsIn } from '@/domain/training/building/draft';
import { repeatSchema, stepsFor } from '@/domain/training/building/repeating';
import { MAX_WEEKS } from '@/domain/training/plan';
import { readMetric, readNumber } from '@/domain/units/typing';
import { useForm } from '@/hooks/use-form';
import { useUnits } from '@/hooks/use-history';
import { RepeatPreview } from './repeat-preview';
import { ReplaceWarning } from './replace-warning';
import { Toggle } from './toggle';
import { useEditor } from './use-editor';

const USUAL_WEEKS = 12;
const STEP_UNITS = { reps: undefined, seconds: 's', cardioMinutes: 'min', distanceM: 'm' } as const;

const USUAL = {
  everyWeeks: 2,
  easierEvery: 4 as number | null,
  keepRanges: true,
  reps: '1',
  loadKg: '',
  seconds: '5',
  cardioMinutes: '2',
  distanceM: '',
};

export function RepeatDialog({ week, onClose }: { week: number; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const units = useUnits();
  const { draft, change, day } = useEditor();
  const workouts = workoutsIn(draft, week);
  const items = workouts.flatMap((workout) => workout.items);
  const steps = stepsFor(items, exercises);
  const schema = repeatSchema(week);
  const until = draft.weeks > week ? draft.weeks : Math.min(MAX_WEEKS, week + USUAL_WEEKS - 1);
  const initialValues = { ...USUAL, untilWeek: String(until) };

  const read = (values: typeof initialValues): object => ({
    ...values,
    ...fromKeys(['untilWeek', 'reps', 'seconds', 'cardioMinutes', 'distanceM'] as const, (name) =>
      readNumber(values[name]),
    ),
    loadKg: readMetric(values.loadKg, units.load),
  });
  const form = useForm({
    initialValues,
    schema,
    units,
    prepare: (_input, values) => read(values),
    onSubmit({ untilWeek, progression }) {
      change((held) => repeatUntil(held, week, untilWeek, progression, exercises), { day });
      onClose();
    },
  });
  const wanted = check(schema, read(form.values));
  const inWeeks = (count: number) => ({ value: count, title: t('training.weeks', { count }) });

  return (
    <FormDialog
      title={t('builder.repeatTitle', { week })}
      submitTitle={t('builder.repeat')}
      form={form}
      onClose={onClose}
    >
      <TextField
        selectTextOnFocus
        inputMode="numeric"
        label={t('fields.untilWeek')}
        {...form.text('untilWeek')}
      />
      {wanted.ok && <ReplaceWarning days={weeksUpTo(wanted.value.untilWeek).slice(week).flatMap(daysOf)} />}
      {steps.length > 0 && (
        <Field label={t('builder.steps')} hint={t('builder.stepsText')}>
          <Row wrap align="flex-start">
            {steps.map((step) => {
              const unit = step === 'loadKg' ? units.load : STEP_UNITS[step];
              return (
                <Column key={step} style={{ flexGrow: 1, flexBasis: 110 }}>
                  <TextField
                    selectTextOnFocus
                    inputMode="decimal"
                    label={t(`fields.${step}`)}
                    placeholder="0"
                    suffix={unit && t(`units.symbol.${unit}`)}
                    {...form.text(step)}
                  />
                </Column>
              );
            })}
          </Row>
        </Field>
      )}
      {items.some(({ repsMax }) => repsMax !== null) && (
        <Toggle title={t('builder.keepRanges')} {...form.field('keepRanges')} />
      )}
      <ChooseOne
        look="pills"
        label={t('builder.stepEvery')}
        options={[1, 2, 3, 4].map(inWeeks)}
        {...form.field('everyWeeks')}
      />
      <ChooseOne<number | null>
        look="pills"
        label={t('builder.easierEvery')}
        options={[{ value: null, title: t('builder.never') }, ...[3, 4, 6].map(inWeeks)]}
        {...form.field('easierEvery')}
      />
      {wanted.ok && (
        <RepeatPreview
          workouts={workouts}
          times={wanted.value.untilWeek - week + 1}
          progression={wanted.value.progression}
        />
      )}
    </FormDialog>
  );
}
