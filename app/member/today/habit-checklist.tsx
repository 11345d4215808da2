import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HabitRow, useActiveHabits } from '@/components/habits/habit-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useOpen } from '@/hooks/use-open';
import { useToday } from '@/hooks/use-today';
import { HabitDialog } from '../../shared/habits/habit-dialog';

export function HabitChecklist(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const today = useToday();
  const habits = useActiveHabits();
  const [adding, setAdding] = useState(false);
  const manage = { title: t('common.seeAll'), label: t('habits.all'), onPress: () => open('Habits', {}) };
  return (
    <Section title={t('habits.title')} action={habits.length > 0 ? manage : undefined}>
      {habits.length > 0 ? (
        <ListCard>
          {habits.map((habit) => (
            <HabitRow key={habit.id} habit={habit} date={today} />
          ))}
        </ListCard>
      ) : (
        <Button variant="add" title={t('habits.add')} onPress={() => setAdding(true)} />
      )}
      {adding && <HabitDialog onClose={() => setAdding(false)} />}
    </Section>
  );
}
