import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseMany } from '@/components/ui/choices';
import { FieldError } from '@/components/ui/field';
import { FormDialog } from '@/components/ui/form-dialog';
import { copyDay, copyWeek } from '@/domain/training/building/days';
import { daysOf, firstDayOf, weeksUpTo, type DraftWorkout } from '@/domain/training/building/draft';
import { MAX_WEEKS } from '@/domain/training/plan';
import { ReplaceWarning } from './replace-warning';
import { useEditor } from './use-editor';
import { dateOf, dayName } from './wording';

interface Props {
  week: number;
  /** Without one, the whole week is copied. */
  workout?: DraftWorkout;
  onClose(): void;
}

export function CopyDialog({ week, workout, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, source, change, day: shownDay } = useEditor();
  const [weeks, setWeeks] = useState(workout ? [week] : []);
  const [weekdays, setWeekdays] = useState<number[]>([]);
  const [tried, setTried] = useState(false);
  const isOpen = (day: number): boolean => day !== workout?.dayIndex && !source.live?.locks.has(day);
  // One week past the end, so that a copy can lengthen the plan.
  const weekOptions = weeksUpTo(Math.min(MAX_WEEKS, draft.weeks + 1)).filter(
    (other) => (workout || other !== week) && daysOf(other).some(isOpen),
  );
  const days = weeks.flatMap(daysOf).filter((day) => isOpen(day) && (!workout || weekdays.includes(day % 7)));

  function submit(): void {
    setTried(true);
    if (days.length === 0) return;
    change((held) => (workout ? copyDay(held, workout.dayIndex, days) : copyWeek(held, week, weeks)), {
      day: shownDay,
    });
    onClose();
  }

  return (
    <FormDialog
      title={workout ? t('builder.copyTo', { title: workout.title }) : t('builder.copyWeekTitle', { week })}
      submitTitle={t('builder.copy')}
      form={{ submit, busy: false, dirty: days.length > 0 }}
      onClose={onClose}
    >
      {tried && days.length === 0 && <FieldError text={t('builder.chooseSomewhere')} />}
      {workout && (
        <ChooseMany
          look="pills"
          label={t('builder.toDays')}
          options={daysOf(week).map((day) => ({
            value: day - firstDayOf(week),
            title: dayName(day, dateOf(source, day), 'shortWeekday'),
          }))}
          value={weekdays}
          onChange={setWeekdays}
        />
      )}
      <ChooseMany
        look="pills"
        label={t(workout ? 'builder.inWeeks' : 'builder.toWeeks')}
        hint={
          weekOptions.includes(draft.weeks + 1)
            ? t('builder.lengthens', { week: draft.weeks + 1 })
            : undefined
        }
        options={weekOptions.map((value) => ({ value, title: String(value) }))}
        value={weeks}
        onChange={setWeeks}
      />
      {draft.weeks > 2 && (
        <Button
          compact
          variant="quiet"
          title={t('builder.everyWeek')}
          onPress={() => setWeeks(weekOptions.filter((other) => other <= draft.weeks))}
        />
      )}
      <ReplaceWarning days={days} />
    </FormDialog>
  );
}
