import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MacroFields, typeMacros } from '@/components/meals/macro-fields';
import { ChooseMany, ChooseOne } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import type { IsoDate } from '@/domain/calendar';
import { MACROS, type Food } from '@/domain/nutrition/food';
import { MEAL_SLOTS, mealEntrySchema, type MealSlot } from '@/domain/nutrition/meal-entry';
import type { Stored } from '@/domain/records/history';
import { useForm } from '@/hooks/use-form';
import { useRecords } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { haptics } from '@/services/haptics';
import { FoodPicker } from './food-picker';
import { keepFood } from './saved-foods';

interface Place {
  date: IsoDate;
  slot: MealSlot;
}

interface Props {
  /** With an `id`, it is an entry to change. */
  entry: Place & Partial<Stored<'mealEntry'>>;
  onClose(): void;
}

export function MealDialog({ entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { store } = useAccount();
  const today = useToday();
  const saved = useRecords('savedFood');
  const { id, date, slot, name = '', portion = '', kcal } = entry;

  const form = useForm({
    initialValues: {
      ...{ date, slot, name, portion, kcal: String(kcal ?? '') },
      ...typeMacros(entry),
      keep: [] as true[],
    },
    schema: mealEntrySchema,
    numbers: ['kcal', ...MACROS],
    // An imported entry keeps its source when it is corrected.
    prepare: (input) => ({ ...entry, ...input }),
    async onSubmit(value, { keep }) {
      await store.save({ type: 'mealEntry', id, value }, ...(keep[0] ? keepFood(saved, value, true) : []));
      haptics.success();
      if (!id) toast({ text: t('meals.added', { name: value.name, slot: t(`meals.slot.${value.slot}`) }) });
      onClose();
    },
  });

  return (
    <FormDialog title={t(id ? 'meals.edit' : 'meals.add')} form={form} onClose={onClose}>
      <TextField
        {...form.text('name')}
        autoFocus={!name}
        label={t('fields.name')}
        placeholder={t('meals.nameExample')}
      />
      <Row align="flex-start">
        <TextField
          {...form.text('portion')}
          grow
          label={t('fields.portion')}
          placeholder={t('meals.portionExample')}
          autoCapitalize="none"
        />
        <TextField
          {...form.text('kcal')}
          grow
          label={t('fields.kcal')}
          suffix={t('units.symbol.kcal')}
          inputMode="decimal"
          selectTextOnFocus
        />
      </Row>
      <MacroFields form={form} hint={t('meals.macrosHint')} />
      <ChooseOne
        {...form.field('slot')}
        look="pills"
        label={t('fields.slot')}
        options={MEAL_SLOTS.map((value) => ({ value, title: t(`meals.slot.${value}`) }))}
      />
      <DateField {...form.field('date')} label={t('fields.date')} max={today} />
      <ChooseMany
        {...form.field('keep')}
        hideLabel
        label={t('meals.foods')}
        options={[{ value: true as const, title: t('meals.keep') }]}
      />
      <FormProblem form={form} />
    </FormDialog>
  );
}

/** Offers her recent and saved foods first, once she has any. */
export function AddMealDialog({ date, slot, onClose }: Place & { onClose(): void }): ReactNode {
  const hasFoods = useRecords('mealEntry').length + useRecords('savedFood').length > 0;
  const [food, setFood] = useState<Partial<Food> | undefined>(hasFoods ? undefined : {});
  if (!food) return <FoodPicker slot={slot} onPick={setFood} onClose={onClose} />;
  return <MealDialog entry={{ ...food, date, slot }} onClose={onClose} />;
}
