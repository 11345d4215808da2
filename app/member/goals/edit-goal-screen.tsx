import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveHabits } from '@/components/habits/habit-row';
import { AmountField } from '@/components/ui/amount-field';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/choices';
import { FormProblem } from '@/components/ui/form-problem';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Hint } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { BODY_WEIGHT_KG, isWithin } from '@/domain/fields';
import { goalSchema } from '@/domain/goals/goal';
import { MAINTENANCE_BAND_KG } from '@/domain/goals/progress';
import { GOAL_KINDS, type GoalDraft } from '@/domain/goals/suggestions';
import { refuse } from '@/domain/problem';
import { readAmount, readMetric, readNumber, typeAmount, type TypedAmount } from '@/domain/units/typing';
import { useForm } from '@/hooks/use-form';
import { useGoals } from '@/hooks/use-goals';
import { useUnits } from '@/hooks/use-history';
import { formatWeight } from '@/locales/amounts';
import { formatGoalValue } from '@/locales/goals';
import { HabitDialog } from '../../shared/habits/habit-dialog';
import { DeadlineField } from './deadline-field';
import { useSuggestGoal } from './use-suggest-goal';

type Amount = 'startValue' | 'target';

function Editor({
  goal,
  title,
}: {
  goal: GoalDraft & { id?: string; start?: number; current?: number };
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const units = useUnits();
  const habits = useActiveHabits();
  const [addingHabit, setAddingHabit] = useState(false);
  const { id, type, girth, maintains } = goal;
  const isWeight = type === 'weight';
  const isFree = type === 'custom' && !girth;
  const unit = isWeight ? units.body : girth ? units.length : undefined;

  const typed = (value?: number): TypedAmount =>
    unit ? typeAmount(value ?? null, unit, { single: !isWeight }) : { large: String(value ?? ''), small: '' };
  const [opened] = useState({
    title: goal.title ?? '',
    unit: goal.unit,
    startValue: typed(goal.startValue),
    target: typed(goal.target),
    habitId: goal.habitId ?? null,
    repeats: goal.repeats ?? false,
    deadline: goal.deadline ?? null,
  });

  function read(name: Amount, values: typeof opened): number | undefined {
    // What is shown is rounded, so a value that she has not retyped stays exact.
    if (values[name] === opened[name]) return goal[name];
    if (isWeight) return readAmount(values[name], units.body);
    return unit ? readMetric(values[name].large, unit) : readNumber(values[name].large);
  }

  const form = useForm({
    initialValues: opened,
    schema: goalSchema,
    units,
    amounts: isWeight ? { startValue: units.body, target: units.body } : {},
    prepare: (input, values) => ({
      ...goal,
      ...input,
      startValue: read('startValue', values),
      target: read('target', values),
      deadline: values.repeats ? null : values.deadline,
    }),
    rules(value) {
      if (isFree && !value.title) refuse('required', 'title');
      if (type === 'habitStreak' && !value.habitId) refuse('required', 'habitId');
    },
    onSubmit: (value) => store.save({ type: 'goal', id, value }).then(() => navigation.goBack()),
  });

  function amountField(name: Amount, label: string, hint?: string): ReactNode {
    const { value, onChange, error } = form.field(name);
    if (unit)
      return (
        <AmountField
          {...{ label, hint, unit, value, onChange, error }}
          single={!isWeight}
          onSubmitEditing={form.submit}
        />
      );
    return (
      <TextField
        {...{ label, error }}
        value={value.large}
        onChangeText={(large) => onChange({ large, small: '' })}
        onSubmitEditing={form.submit}
        inputMode={isFree ? 'decimal' : 'numeric'}
        selectTextOnFocus
      />
    );
  }

  const [target = NaN, from = NaN] = [
    read('target', form.values),
    goal.current ?? read('startValue', form.values),
  ];
  const changeKg =
    isWeight && [target, from].every((kg) => isWithin(kg, BODY_WEIGHT_KG)) ? target - from : undefined;
  const asksForStart = !id && (type === 'custom' || goal.startValue === undefined);
  const start = goal.start ?? goal.startValue;
  const footer = (
    <Column grow>
      <FormProblem form={form} />
      <Button title={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Column>
  );

  return (
    <Screen title={title} width="narrowColumn" footer={footer}>
      {isFree && (
        <TextField {...form.text('title')} label={t('fields.title')} placeholder={t('goals.titleExample')} />
      )}
      {isFree && (
        <TextField
          {...form.text('unit')}
          label={t('fields.unit')}
          placeholder={t('goals.unitExample')}
          autoCapitalize="none"
        />
      )}
      {type === 'habitStreak' && (
        <Column>
          <ChooseOne
            {...form.field('habitId')}
            label={t('fields.habitId')}
            options={habits.map((habit) => ({ value: habit.id as string | null, title: habit.name }))}
          />
          <Button compact variant="add" title={t('habits.add')} onPress={() => setAddingHabit(true)} />
        </Column>
      )}
      {asksForStart &&
        amountField('startValue', t('fields.startValue'), girth ? t(`body.howTo.${girth}`) : undefined)}
      {amountField('target', t(`goals.targetLabel.${type}`))}
      {maintains ? (
        <Hint>{t('goals.maintainText', { band: formatWeight(MAINTENANCE_BAND_KG, units) })}</Hint>
      ) : (
        !asksForStart &&
        (isWeight || type === 'custom') &&
        start !== undefined && (
          <Hint>{t('goals.startsFrom', { start: formatGoalValue(goal, start, units) })}</Hint>
        )
      )}
      {(type === 'steps' || type === 'workoutsPerWeek') && (
        <ChooseOne
          {...form.field('repeats')}
          look="pills"
          label={t('goals.howOften')}
          options={[true, false].map((value) => ({
            value,
            title: t(value ? `goals.repeats.${type}` : 'goals.once'),
          }))}
        />
      )}
      {!maintains && !form.values.repeats && (
        <DeadlineField {...form.field('deadline')} changeKg={changeKg} />
      )}
      {addingHabit && (
        <HabitDialog
          onSaved={(habitId) => form.set('habitId', habitId)}
          onClose={() => setAddingHabit(false)}
        />
      )}
      <LeaveGuard unsaved={form.dirty && !form.busy} />
    </Screen>
  );
}

export function EditGoalScreen({ route }: ScreenProps<'EditGoal'>): ReactNode {
  const { t } = useTranslation();
  const suggest = useSuggestGoal();
  const goal = useGoals().find(({ id }) => id === route.params?.goalId);
  const kind = GOAL_KINDS.find((known) => known === route.params?.kind);
  if (goal) return <Editor goal={goal} title={t('goals.edit')} />;
  return kind ? <Editor goal={suggest(kind)} title={t(`goals.kind.${kind}`)} /> : <MissingScreen />;
}
