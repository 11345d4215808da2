import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayTotals } from '@/components/meals/day-totals';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useAccount } from '@/context/account';
import { localTime } from '@/domain/calendar';
import { slotAt } from '@/domain/nutrition/diary';
import type { MealSlot } from '@/domain/nutrition/meal-entry';
import { useProfile } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { AddMealDialog } from '../meals/meal-dialog';

export function MealsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const { timeZone } = useProfile();
  const today = useToday();
  const [slot, setSlot] = useState<MealSlot>();
  const openDiary = {
    title: t('common.seeAll'),
    label: t('meals.openDiary'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Meals', params: { date: undefined } }),
  };
  return (
    <Section title={t('meals.title')} action={openDiary}>
      <Card>
        <DayTotals date={today} />
        <Button
          variant="add"
          title={t('meals.add')}
          onPress={() => setSlot(slotAt(localTime(store.now(), timeZone)))}
        />
      </Card>
      {slot && <AddMealDialog date={today} slot={slot} onClose={() => setSlot(undefined)} />}
    </Section>
  );
}
