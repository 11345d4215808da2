import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStepper, Diary } from '@/components/meals/diary';
import { Tips } from '@/components/meals/tips';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import type { IsoDate } from '@/domain/calendar';
import { isoDate } from '@/domain/fields';
import type { MealSlot } from '@/domain/nutrition/meal-entry';
import type { Stored } from '@/domain/records/history';
import { useRun } from '@/hooks/use-action';
import { useToday } from '@/hooks/use-today';
import { AddMealDialog, MealDialog } from './meal-dialog';
import { TargetCard } from './target-card';

export function MealsScreen({ route }: ScreenProps<'Meals'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const run = useRun();
  const { store } = useAccount();
  const today = useToday();
  const asked = isoDate.safeParse(route.params?.date).data;
  const date = asked && asked < today ? asked : today;
  const [adding, setAdding] = useState<MealSlot>();
  const [editing, setEditing] = useState<Stored<'mealEntry'>>();

  // Today has no date in the URL, so that the screen turns over at midnight.
  const show = (day: IsoDate): void =>
    navigation.navigate('Tabs', { screen: 'Meals', params: { date: day === today ? undefined : day } });

  async function remove(entry: Stored<'mealEntry'>): Promise<void> {
    const put = (value: typeof entry | null): Promise<void> =>
      store.save({ type: 'mealEntry', id: entry.id, value });
    await put(null);
    toast({
      text: t('meals.deleted', { name: entry.name }),
      action: { title: t('common.undo'), onPress: () => run(() => put(entry)) },
    });
  }

  return (
    <Screen
      title={t('meals.title')}
      actions={
        date !== today && (
          <Button compact variant="quiet" title={t('meals.backToToday')} onPress={() => show(today)} />
        )
      }
      pinned={<DayStepper date={date} onChange={show} />}
    >
      <Column>
        <TargetCard date={date} />
        <Tips date={date} />
        <Diary
          date={date}
          actions={{ add: setAdding, edit: setEditing, remove: (entry) => run(() => remove(entry)) }}
        />
      </Column>
      {adding && <AddMealDialog date={date} slot={adding} onClose={() => setAdding(undefined)} />}
      {editing && <MealDialog entry={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
