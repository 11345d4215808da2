import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { isEasierWeek, workoutOn } from '@/domain/training/building/days';
import { daysOf, weekOf } from '@/domain/training/building/draft';
import { useIsWide } from '@/hooks/use-is-wide';
import { useClashes } from './clash-list';
import { DayEditor } from './day-editor';
import { DayHeading } from './day-heading';
import { useEditor } from './use-editor';
import { WeekSummary } from './week-summary';
import { WeekTools } from './week-tools';
import { dateOf, dayName } from './wording';

function DayCard({ day, failure, clashes }: { day: number; failure: unknown; clashes: boolean }): ReactNode {
  const { draft, source, day: chosenDay } = useEditor();
  const isWide = useIsWide();
  const isChosen = day === chosenDay;
  // Opening one day closes no other, since that would move the page under her thumb.
  // Undo, a move and a refused save each choose a day, which then opens by itself.
  const [view, setView] = useState({ isOpen: isChosen, isChosen, failure });
  if (view.isChosen !== isChosen || view.failure !== failure)
    setView({ isOpen: view.isOpen || (isChosen && (!view.isChosen || Boolean(failure))), isChosen, failure });
  const { isOpen } = view;
  const canAdd = !workoutOn(draft, day) && !source.live?.locks.has(day);

  return (
    <Card gap="sm" style={{ paddingVertical: space.sm, paddingHorizontal: space.md }}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setView({ ...view, isOpen: !isOpen })}
        style={{ flexDirection: 'row', alignItems: 'center', gap: space.sm }}
      >
        <DayHeading day={day} title={dayName(day, dateOf(source, day))} />
        {clashes && <Icon name="warning" color="accentText" />}
        <Icon
          name={isOpen ? 'chevron-up' : canAdd ? 'add' : 'chevron-down'}
          color={canAdd && !isOpen ? 'accentText' : 'secondary'}
        />
      </Touchable>
      {isOpen && (
        <Column style={{ paddingBottom: space.xs }}>
          <DayEditor day={day} keyboard={isWide ? { focusSearch: false } : undefined} />
        </Column>
      )}
    </Card>
  );
}

/** The phone's layout: a week at a time, and a card for each day. */
export function WeekCards({ failure }: { failure: unknown }): ReactNode {
  const { t } = useTranslation();
  const { draft, day, select } = useEditor();
  const clashDays = useClashes().flatMap(({ dayIndexes }) => dayIndexes);
  const week = weekOf(day);
  return (
    <Column>
      <Stepper
        title={t('training.weekOf', { week, weeks: draft.weeks })}
        detail={isEasierWeek(draft, week) ? t('training.easierWeek') : undefined}
        previous={{ label: t('training.previousWeek'), disabled: week === 1, onPress: () => select(day - 7) }}
        next={{
          label: t('training.nextWeek'),
          disabled: week === draft.weeks,
          onPress: () => select(day + 7),
        }}
      />
      {daysOf(week).map((other) => (
        <DayCard key={other} day={other} failure={failure} clashes={clashDays.includes(other)} />
      ))}
      <Field label={t('builder.wholeWeek', { week })}>
        <WeekTools />
      </Field>
      <WeekSummary />
    </Column>
  );
}
