import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AfterPaint } from '@/components/ui/after-paint';
import { Button, IconButton } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { Segmented } from '@/components/ui/segmented';
import { Hint } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { compareText } from '@/domain/calendar';
import { recentFoods } from '@/domain/nutrition/diary';
import { foodIn, foodKey, searchFoods, type Food } from '@/domain/nutrition/food';
import type { MealSlot } from '@/domain/nutrition/meal-entry';
import { useRun } from '@/hooks/use-action';
import { useRecords } from '@/hooks/use-history';
import { formatKcal } from '@/locales/meals';
import { facts } from '@/locales/prescription';
import { selectorOf } from '@/store/selectors';
import { keepFood, savedAs } from './saved-foods';

const LISTS = ['recent', 'saved'] as const;
// Searching finds the rest.
const MOST_SHOWN = 50;

function FoodRow({ food, onPress }: { food: Food; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const run = useRun();
  const { store } = useAccount();
  const isSaved = savedAs(useRecords('savedFood'), food).length > 0;
  const toggle = (): Promise<void> =>
    store.saveFrom((state) => keepFood(selectorOf('savedFood')(state), food, !isSaved));
  return (
    <ListRow
      title={food.name}
      detail={facts(food.portion, formatKcal(food.kcal))}
      onPress={onPress}
      action={
        <IconButton
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          color={isSaved ? 'accentText' : 'secondary'}
          label={t(isSaved ? 'meals.unsaveFood' : 'meals.saveFood', { name: food.name })}
          onPress={() => run(toggle)}
        />
      }
    />
  );
}

interface Props {
  slot: MealSlot;
  /** A new food has only the name that she searched for. */
  onPick(food: Partial<Food>): void;
  onClose(): void;
}

interface ListProps extends Pick<Props, 'slot' | 'onPick'> {
  list: (typeof LISTS)[number];
  name: string;
}

function FoodList({ slot, list, name, onPick }: ListProps): ReactNode {
  const { t } = useTranslation();
  const recent = recentFoods(useRecords('mealEntry'), slot);
  const saved = [...new Map(useRecords('savedFood').map((food) => [foodKey(food), food]))]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, food]) => foodIn(food));
  const foods = { recent, saved }[list];
  const found = searchFoods(foods, name).slice(0, MOST_SHOWN);
  return (
    <>
      {found.length === 0 && (
        <Hint center>{t(foods.length === 0 ? `meals.noFoods.${list}` : 'meals.noMatch')}</Hint>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" style={{ marginHorizontal: -space.lg }}>
        {found.map((food) => (
          <FoodRow key={foodKey(food)} food={food} onPress={() => onPick(food)} />
        ))}
      </ScrollView>
    </>
  );
}

export function FoodPicker({ slot, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [list, setList] = useState<ListProps['list']>('recent');
  const [query, setQuery] = useState('');
  const name = query.trim();

  const enterNew = (
    <Button
      grow
      icon="add"
      title={name ? t('meals.newFoodNamed', { name }) : t('meals.newFood')}
      onPress={() => onPick({ name })}
    />
  );
  return (
    <Dialog
      tall
      title={t('meals.addTo', { slot: t(`meals.slot.${slot}`) })}
      footer={enterNew}
      onClose={onClose}
    >
      <Input
        icon="search"
        label={t('meals.search')}
        placeholder={t('meals.search')}
        maxLength={200}
        value={query}
        onChangeText={setQuery}
      />
      <Segmented
        quiet
        label={t('meals.foods')}
        options={LISTS.map((value) => ({ value, title: t(`meals.list.${value}`) }))}
        value={list}
        onChange={setList}
      />
      <AfterPaint>
        <FoodList slot={slot} list={list} name={name} onPick={onPick} />
      </AfterPaint>
    </Dialog>
  );
}
