import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseMany, ChooseOne } from '@/components/ui/choices';
import { FormProblem } from '@/components/ui/form-problem';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Hint } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/context/account';
import { useToast } from '@/context/toast';
import { EQUIPMENT, JOINTS, LEVELS } from '@/domain/training/exercise';
import { HEALTH_FLAGS, intakeSchema, MENOPAUSE_STAGES, type Intake } from '@/domain/training/intake';
import { readMetricList, shownLoad } from '@/domain/units/typing';
import { useForm } from '@/hooks/use-form';
import { useProfile, useRecords, useUnits } from '@/hooks/use-history';
import { withUnit } from '@/locales/amounts';
import { weekdayName } from '@/locales/dates';

const UNANSWERED: Intake = {
  experience: 'beginner',
  weekdays: [],
  minutes: 30,
  preferredTime: null,
  equipment: ['chair'],
  weightsKg: [],
  soreJoints: [],
  healthFlags: [],
  menopauseStage: null,
};
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MINUTES = [15, 20, 30, 45, 60, 90];
const TIMES = { morning: '07:00', midday: '12:30', evening: '18:00', any: null };

function options<Value>(
  values: readonly Value[],
  titleOf: (value: Value) => string,
): { value: Value; title: string }[] {
  return values.map((value) => ({ value, title: titleOf(value) }));
}

export function IntakeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { store } = useAccount();
  const units = useUnits();
  const { sex } = useProfile();
  const [saved] = useRecords('intake');
  const [opened] = useState<Intake>(saved ?? UNANSWERED);
  const ownsWeights = ({ equipment }: Pick<Intake, 'equipment'>): boolean =>
    equipment.includes('dumbbells') || equipment.includes('kettlebell');

  const form = useForm({
    initialValues: {
      ...opened,
      weightsKg: opened.weightsKg.map((kg) => shownLoad(kg, units.load)).join(' '),
    },
    schema: intakeSchema,
    units,
    prepare: (input, values) => ({
      ...input,
      weightsKg: ownsWeights(values) ? readMetricList(values.weightsKg, units.load) : [],
    }),
    async onSubmit(value) {
      await store.save({ type: 'intake', value });
      toast({ text: t('intake.saved') });
      navigation.goBack();
    },
  });
  const weightsError = form.field('weightsKg').error;
  // The form is long, so a field with an error may be out of view.
  const firstError = form.field('weekdays').error ?? weightsError;

  const footer = (
    <Column grow>
      {firstError ? <Notice tone="danger" text={firstError} /> : <FormProblem form={form} />}
      <Row>
        {!saved && (
          <Button variant="secondary" title={t('intake.skip')} onPress={() => navigation.goBack()} />
        )}
        <Button grow title={t('common.save')} busy={form.busy} onPress={form.submit} />
      </Row>
    </Column>
  );
  return (
    <Screen title={t('intake.title')} footer={footer}>
      <Hint>{t('intake.intro')}</Hint>
      <Column gap="xxl">
        <ChooseOne
          {...form.field('experience')}
          label={t('intake.experienceLabel')}
          options={options(LEVELS, (level) => t(`intake.experience.${level}`))}
        />
        <ChooseMany
          {...form.field('weekdays')}
          look="pills"
          label={t('intake.daysLabel')}
          options={options(WEEKDAYS, (day) => weekdayName(day, 'short'))}
        />
        <ChooseOne
          {...form.field('minutes')}
          look="pills"
          label={t('intake.minutesLabel')}
          options={options(MINUTES, (minutes) => withUnit(minutes, 'min'))}
        />
        <ChooseOne
          {...form.field('preferredTime')}
          look="pills"
          label={t('intake.timeLabel')}
          options={(['morning', 'midday', 'evening', 'any'] as const).map((name) => ({
            value: TIMES[name],
            title: t(`intake.time.${name}`),
          }))}
        />
        <ChooseMany
          {...form.field('equipment')}
          look="pills"
          label={t('intake.equipmentLabel')}
          hint={t('intake.equipmentHint')}
          options={options(EQUIPMENT, (piece) => t(`training.equipment.${piece}`))}
        />
        {ownsWeights(form.values) && (
          <TextField
            {...form.text('weightsKg')}
            label={t('intake.weightsLabel')}
            hint={t('intake.weightsHint')}
            error={weightsError && `${weightsError} ${t('intake.weightsHint')}`}
            suffix={t(`units.symbol.${units.load}`)}
            keyboardType="numbers-and-punctuation"
          />
        )}
        <ChooseMany
          {...form.field('soreJoints')}
          look="pills"
          label={t('intake.jointsLabel')}
          hint={t('intake.jointsHint')}
          options={options(JOINTS, (joint) => t(`training.joint.${joint}`))}
        />
        <Column>
          <ChooseMany
            {...form.field('healthFlags')}
            label={t('intake.healthLabel')}
            options={options(HEALTH_FLAGS, (flag) => t(`intake.health.${flag}`))}
          />
          {form.values.healthFlags.length > 0 && (
            <Notice
              tone="accent"
              icon="medkit"
              title={t('intake.doctorTitle')}
              text={t('intake.doctorText')}
            />
          )}
        </Column>
        {sex !== 'male' && (
          <ChooseOne
            {...form.field('menopauseStage')}
            look="pills"
            label={t('intake.menopauseLabel')}
            options={options([null, ...MENOPAUSE_STAGES], (stage) =>
              t(`intake.menopause.${stage ?? 'none'}`),
            )}
          />
        )}
      </Column>
      <LeaveGuard unsaved={form.dirty && !form.busy} />
    </Screen>
  );
}
