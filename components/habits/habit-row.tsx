import { useOptimistic, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import { compareText, type IsoDate } from '@/domain/calendar';
import { MAX_DAILY_COUNT } from '@/domain/habits/habit';
import { bestStreak, currentStreak } from '@/domain/habits/streak';
import type { Stored } from '@/domain/records/history';
import { clamp } from '@/domain/training/prescription';
import { showWhile, useRun } from '@/hooks/use-action';
import { useRecords } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { facts } from '@/locales/prescription';
import { haptics } from '@/services/haptics';
import { selectorOf } from '@/store/selectors';
import { SaveMark } from '../sync/save-mark';
import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { ProgressRing } from '../ui/progress';
import { Row } from '../ui/stack';
import { Hint } from '../ui/text';

export function useActiveHabits(): Stored<'habit'>[] {
  return useRecords('habit')
    .filter(({ active }) => active)
    .sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()));
}

interface Props {
  habit: Stored<'habit'>;
  date: IsoDate;
  showsBest?: boolean;
  onPress?(): void;
}

/** One habit on one day: a check if its target is 1, and otherwise a count. */
export function HabitRow({ habit, date, showsBest, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const run = useRun();
  const today = useToday();
  const { store } = useAccount();
  const { isOwn } = useSubject();
  const { id: habitId, name, unit, targetPerDay } = habit;
  const logs = useRecords('habitLog').filter((log) => log.habitId === habitId);
  const { count: saved = 0, target = targetPerDay } = logs.find((log) => log.date === date) ?? {};
  const [count, showCount] = useOptimistic(saved);
  const isMet = count >= target;
  const streak = currentStreak(logs, today);
  const best = showsBest ? bestStreak(logs) : 0;

  function change(next: (latest: number) => number): void {
    const after = (latest: number): number => clamp(next(latest), { min: 0, max: MAX_DAILY_COUNT });
    haptics.tick();
    run(() => {
      const saving = store.saveFrom((state) => {
        const latest = selectorOf('habitLog')(state).find(
          (log) => log.habitId === habitId && log.date === date,
        );
        return [{ type: 'habitLog', value: { habitId, date, count: after(latest?.count ?? 0) } }];
      });
      // Streaks and goals follow the save.
      showWhile(saving, () => showCount(after(count)));
      return saving;
    });
  }

  const controls =
    target === 1 ? (
      <IconButton
        role="checkbox"
        aria-checked={isMet}
        icon={isMet ? 'checkbox' : 'square-outline'}
        color={isMet ? 'success' : 'secondary'}
        label={name}
        outlined
        onPress={() => change((latest) => Number(latest === 0))}
      />
    ) : (
      <Row gap="xs">
        <IconButton
          outlined
          icon="remove"
          label={t('habits.oneLess', { name })}
          disabled={count === 0}
          onPress={() => change((latest) => latest - 1)}
        />
        <IconButton
          outlined
          icon="add"
          color="accentText"
          label={t('habits.oneMore', { name })}
          onPress={() => change((latest) => latest + 1)}
        />
      </Row>
    );
  const ring = (
    <ProgressRing
      size={36}
      percent={Math.min(100, (count / target) * 100)}
      color={isMet ? 'success' : 'accent'}
    >
      {isMet && <Icon name="checkmark-sharp" size={18} color="success" />}
    </ProgressRing>
  );
  const streaks = facts(
    streak > 0 && t('habits.streak', { count: streak }),
    best > 0 && t('habits.best', { count: best }),
  );
  const tally =
    target > 1
      ? `${t('common.outOf', { part: count, total: target })} ${unit}`.trim()
      : t(isMet ? 'common.done' : 'habits.notYet');
  return (
    <ListRow leading={ring} title={name} action={isOwn && controls} onPress={onPress}>
      <Row wrap gap="none" style={{ columnGap: space.sm }}>
        <Hint>{tally}</Hint>
        {streaks ? <Hint color={streak > 0 ? 'accentText' : 'secondary'}>{streaks}</Hint> : null}
      </Row>
      <Row>
        <SaveMark id={`${habitId}:${date}`} />
      </Row>
    </ListRow>
  );
}
