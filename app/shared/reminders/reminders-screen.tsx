import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseMany } from '@/components/ui/choices';
import { FormProblem } from '@/components/ui/form-problem';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Hint } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAccount, useMe } from '@/context/account';
import { useToast } from '@/context/toast';
import { fromKeys } from '@/domain/collections';
import { LEAD_MINUTES, silencedKinds } from '@/domain/reminders/plan';
import { REMINDER_KINDS, reminderPrefSchema, workoutTimeOf } from '@/domain/reminders/prefs';
import { readClockTime } from '@/domain/units/typing';
import { useForm } from '@/hooks/use-form';
import { useRecords } from '@/hooks/use-history';
import { PermissionNotice } from './permission-notice';
import { useReminderPrefs } from './use-upcoming';

const TIMES = ['workoutTime', 'habitTime', 'quietStart', 'quietEnd'] as const;
type Typed = Record<(typeof TIMES)[number], string> & { kinds: (typeof REMINDER_KINDS)[number][] };

const read = (typed: Typed) => ({
  ...fromKeys(REMINDER_KINDS, (kind) => typed.kinds.includes(kind)),
  ...fromKeys(TIMES, (name) => readClockTime(typed[name])),
});

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { store } = useAccount();
  const isMember = useMe().role === 'member';
  const prefs = useReminderPrefs();
  const [intake] = useRecords('intake');
  const [opened] = useState<Typed>({
    ...prefs,
    kinds: REMINDER_KINDS.filter((kind) => prefs[kind]),
    workoutTime: workoutTimeOf(prefs, intake),
  });
  const form = useForm({
    initialValues: opened,
    schema: reminderPrefSchema,
    prepare: (_input, values) => read(values),
    async onSubmit(value) {
      // Left as it was, it goes on following her training answers.
      const workoutTime = value.workoutTime === opened.workoutTime ? prefs.workoutTime : value.workoutTime;
      await store.save({ type: 'reminderPref', value: { ...value, workoutTime } });
      toast({ text: t('reminders.saved') });
      navigation.goBack();
    },
  });
  const typed = reminderPrefSchema.safeParse(read(form.values)).data;
  const time = (name: (typeof TIMES)[number]): ReactNode => (
    <TextField {...form.text(name)} grow label={t(`fields.${name}`)} keyboardType="numbers-and-punctuation" />
  );

  return (
    <Screen
      title={t('common.reminders')}
      footer={<Button grow title={t('common.save')} busy={form.busy} onPress={form.submit} />}
    >
      <PermissionNotice />
      <ChooseMany
        {...form.field('kinds')}
        label={t('reminders.remindMe')}
        options={REMINDER_KINDS.filter((kind) => isMember || kind === 'sessions').map((value) => ({
          value,
          title: t(`reminders.kind.${value}`),
          detail:
            value === 'habits' ? t('reminders.onceADay') : t('reminders.before', { count: LEAD_MINUTES }),
        }))}
      />
      {isMember && (
        <Row align="flex-start">
          {time('workoutTime')}
          {time('habitTime')}
        </Row>
      )}
      <Section title={t('reminders.quiet')}>
        <Row align="flex-start">
          {time('quietStart')}
          {time('quietEnd')}
        </Row>
        <Hint>{t('reminders.quietHint')}</Hint>
        {isMember &&
          typed &&
          silencedKinds(typed, intake).map((kind) => (
            <Notice key={kind} tone="accent" icon="moon" text={t(`reminders.silenced.${kind}`)} />
          ))}
      </Section>
      <FormProblem form={form} />
      <LeaveGuard unsaved={form.dirty && !form.busy} />
    </Screen>
  );
}
