import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { logTitle } from '@/components/training/workout-row';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { FormProblem } from '@/components/ui/form-problem';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Screen } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import { instantAt, localDate, localTime, MINUTE_MS } from '@/domain/calendar';
import { ProblemError, refuse } from '@/domain/problem';
import type { Stored } from '@/domain/records/history';
import { doubtfulLoad, isMistyped } from '@/domain/training/active/sets';
import { exercisesOfLog, loggedParts, type ActiveExercise } from '@/domain/training/active/workout';
import { SHORTEST_ACTIVITY_MINUTES, workoutEntrySchema, workoutMinutes } from '@/domain/training/workout-log';
import { readClockTime } from '@/domain/units/typing';
import { useForm } from '@/hooks/use-form';
import { useProfile, useRecords } from '@/hooks/use-history';
import { useRecordBook } from '@/hooks/use-record-book';
import { useToday } from '@/hooks/use-today';
import { FeedbackFields, type Feedback } from '../player/feedback-fields';
import { SurprisingLoadDialog } from '../sets/surprising-load-dialog';
import { PastExercises } from './past-exercises';

const ACTIVITIES = ['walk', 'class', 'swim', 'cycle', 'run', 'workout'] as const;
const USUAL_MINUTES = 30;

function Editor({ log }: { log: Stored<'workoutLog'> | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { store } = useAccount();
  const { timeZone } = useProfile();
  const { bests } = useRecordBook();
  const today = useToday();
  const [start] = useState(() => (log ? Date.parse(log.startedAt) : store.now() - USUAL_MINUTES * MINUTE_MS));
  const [opened] = useState(() => ({
    title: log ? logTitle(log) : '',
    date: log?.date ?? localDate(start, timeZone),
    time: localTime(start, timeZone),
    minutes: log ? String(Math.max(1, Math.round(workoutMinutes(log)))) : '',
    feedback: { effort: log?.effort ?? null, painIn: log?.painIn ?? [] } as Feedback,
  }));
  const [openedExercises] = useState(() => (log ? exercisesOfLog(log) : []));
  const [exercises, setExercises] = useState<ActiveExercise[]>(openedExercises);
  const [doubt, setDoubt] = useState<{ key: number; weightKg: number }>();

  const form = useForm({
    initialValues: opened,
    schema: workoutEntrySchema,
    numbers: ['minutes'],
    prepare: (input, { time }) => ({ ...input, time: readClockTime(time) }),
    rules: ({ date }) => date > today && refuse('futureDate', 'date'),
    async onSubmit({ title, date, time, minutes }, values) {
      if (exercises.some(({ sets }) => sets.some(isMistyped)))
        throw new ProblemError({ code: 'invalid', field: 'sets' });
      for (const entry of exercises) {
        const weightKg = Math.max(
          0,
          ...entry.sets.map((set) => doubtfulLoad(entry, set, bests.get(entry.item.exerciseId)) ?? 0),
        );
        if (weightKg) return setDoubt({ key: entry.key, weightKg });
      }
      // Times that she has not touched keep their seconds, and the zone that they were logged in.
      const from =
        date === opened.date && values.time === opened.time ? start : instantAt(date, time, timeZone);
      const length = log && values.minutes === opened.minutes ? workoutMinutes(log) : minutes;
      const times = {
        startedAt: new Date(from).toISOString(),
        endedAt: new Date(from + length * MINUTE_MS).toISOString(),
      };
      await store.save({
        type: 'workoutLog',
        id: log?.id,
        value: { ...log, title, date, ...times, ...values.feedback, ...loggedParts({ exercises }) },
      });
      toast({ text: t('history.saved') });
      navigation.goBack();
    },
  });

  function vouch({ key, weightKg }: NonNullable<typeof doubt>): void {
    setDoubt(undefined);
    setExercises(exercises.map((entry) => (entry.key === key ? { ...entry, vouchedKg: weightKg } : entry)));
    // After the render that holds her answer.
    setTimeout(form.submit);
  }

  const footer = (
    <Column grow>
      <FormProblem form={form} />
      <Button title={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Column>
  );
  return (
    <Screen title={t(log ? 'history.editTitle' : 'history.addTitle')} footer={footer}>
      {!log && (
        <ChooseOne
          {...form.field('title')}
          error={undefined}
          look="pills"
          label={t('history.whatWasIt')}
          options={ACTIVITIES.map((name) => t(`history.activity.${name}`)).map((title) => ({
            value: title as string,
            title,
          }))}
        />
      )}
      <TextField {...form.text('title')} label={t('fields.title')} />
      <DateField {...form.field('date')} label={t('fields.date')} max={today} />
      <Row align="flex-start">
        <TextField
          {...form.text('time')}
          grow
          label={t('fields.time')}
          keyboardType="numbers-and-punctuation"
        />
        <TextField
          {...form.text('minutes')}
          grow
          label={t('fields.minutes')}
          inputMode="numeric"
          hint={
            exercises.length === 0
              ? t('history.countsFrom', { minutes: SHORTEST_ACTIVITY_MINUTES })
              : undefined
          }
        />
      </Row>
      <PastExercises entries={exercises} date={today} onChange={setExercises} />
      <FeedbackFields
        {...form.field('feedback')}
        exerciseIds={[...exercises.map(({ item }) => item.exerciseId), ...opened.feedback.painIn]}
      />
      {doubt && (
        <SurprisingLoadDialog
          weightKg={doubt.weightKg}
          onConfirm={() => vouch(doubt)}
          onCancel={() => setDoubt(undefined)}
        />
      )}
      <LeaveGuard unsaved={(form.dirty || exercises !== openedExercises) && !form.busy} />
    </Screen>
  );
}

export function EditWorkoutScreen({ route }: ScreenProps<'EditWorkout'>): ReactNode {
  const logId = route.params?.logId;
  const log = useRecords('workoutLog').find(({ id }) => id === logId);
  return logId && !log ? <MissingScreen /> : <Editor log={log} />;
}
