import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeCelebration } from '@/components/badges/badge-celebration';
import { HabitRow, useActiveHabits } from '@/components/habits/habit-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Stepper } from '@/components/ui/stepper';
import { Hint } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import { useMemberName } from '@/hooks/use-history';
import { useToast } from '@/context/toast';
import { addDays, daysBetween } from '@/domain/calendar';
import { isoDate } from '@/domain/fields';
import type { Stored } from '@/domain/records/history';
import { lazyModule } from '@/hooks/lazy-module';
import { useRun } from '@/hooks/use-action';
import { useGoals } from '@/hooks/use-goals';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import type { Edit } from '@/store/outbox';
import { HabitDialog } from './habit-dialog';

const { useModule: useSwipe } = lazyModule(() => import('@/components/habits/swipe-to-delete'));

export function HabitsScreen({ route }: ScreenProps<'Habits'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const run = useRun();
  const swipe = useSwipe();
  const { store } = useAccount();
  const { isOwn } = useSubject();
  const memberName = useMemberName();
  const habits = useActiveHabits();
  const goals = useGoals();
  const today = useToday();
  const wanted = isoDate.safeParse(route.params?.date).data ?? today;
  const [daysBack, setDaysBack] = useState(Math.max(0, daysBetween(wanted, today)));
  const [editing, setEditing] = useState<{ habit?: Stored<'habit'> }>();
  const date = addDays(today, -daysBack);
  const edited = editing?.habit;

  // Its logs stay, and so do the badges that they earned.
  function remove(habit: Stored<'habit'>): void {
    const streaks = goals.filter(({ habitId, status }) => habitId === habit.id && status === 'active');
    const setActive = (active: boolean): Promise<void> =>
      store.save(
        { type: 'habit', id: habit.id, value: { ...habit, active } },
        ...streaks.map((goal): Edit => ({
          type: 'goal',
          id: goal.id,
          value: { ...goal, status: active ? 'active' : 'archived' },
        })),
      );
    const undo = { title: t('common.undo'), onPress: () => run(() => setActive(true)) };
    setEditing(undefined);
    run(() =>
      setActive(false).then(() => toast({ text: t('habits.deleted', { name: habit.name }), action: undo })),
    );
  }

  function row(habit: Stored<'habit'>): ReactNode {
    const plain = (isDragged = false): ReactNode => (
      <HabitRow
        key={habit.id}
        showsBest
        habit={habit}
        date={date}
        onPress={isOwn ? () => !isDragged && setEditing({ habit }) : undefined}
      />
    );
    if (!isOwn || !swipe) return plain();
    return (
      <swipe.SwipeToDelete key={habit.id} onDelete={() => remove(habit)}>
        {plain}
      </swipe.SwipeToDelete>
    );
  }

  return (
    <Screen title={t('habits.title')} subtitle={memberName}>
      {habits.length === 0 ? (
        <EmptyState icon="checkmark-done" title={t('habits.none')} text={t('habits.noneText')} />
      ) : (
        <>
          <Stepper
            title={daysBack === 0 ? t('common.today') : formatDate(date, 'weekday')}
            detail={formatDate(date, 'full')}
            previous={{ label: t('habits.previousDay'), onPress: () => setDaysBack(daysBack + 1) }}
            next={{
              label: t('habits.nextDay'),
              disabled: daysBack === 0,
              onPress: () => setDaysBack(daysBack - 1),
            }}
          />
          <ListCard>{habits.map(row)}</ListCard>
          {isOwn && <Hint center>{t('habits.howTo')}</Hint>}
        </>
      )}
      {isOwn && <Button variant="add" title={t('habits.add')} onPress={() => setEditing({})} />}
      {editing && (
        <HabitDialog
          habit={edited}
          onDelete={edited && (() => remove(edited))}
          onClose={() => setEditing(undefined)}
        />
      )}
      {isOwn && <BadgeCelebration />}
    </Screen>
  );
}
