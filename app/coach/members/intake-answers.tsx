import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import type { Intake } from '@/domain/training/intake';
import { useUnits } from '@/hooks/use-history';
import { formatLoad, withUnit } from '@/locales/amounts';
import { weekdayName } from '@/locales/dates';
import { listed } from '@/locales/fitting';
import { facts } from '@/locales/prescription';

export function HealthFlagNotice({ intake }: { intake: Intake | null | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!intake?.healthFlags.length) return null;
  return (
    <Notice
      tone="danger"
      icon="medkit"
      title={t('coach.healthTitle')}
      text={facts(...intake.healthFlags.map((flag) => t(`intake.health.${flag}`)))}
    />
  );
}

export function IntakeAnswers({ intake }: { intake: Intake | undefined }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  if (!intake) return <Notice text={t('coach.noIntake')} />;
  const answers = {
    experience: t(`intake.experience.${intake.experience}`),
    days: listed(intake.weekdays.map((day) => weekdayName(day, 'short'))),
    time: facts(withUnit(intake.minutes, 'min'), intake.preferredTime),
    equipment:
      listed(intake.equipment.map((piece) => t(`training.equipment.${piece}`))) || t('training.noEquipment'),
    weights: listed(intake.weightsKg.map((kg) => formatLoad(kg, units))),
    joints: listed(intake.soreJoints.map((joint) => t(`training.joint.${joint}`))),
    menopause: intake.menopauseStage && t(`intake.menopause.${intake.menopauseStage}`),
  };
  return (
    <Card>
      {(Object.keys(answers) as (keyof typeof answers)[]).map((name) =>
        answers[name] ? (
          <Row key={name} align="flex-start">
            <Hint>{t(`coach.answer.${name}`)}</Hint>
            <Text grow bold variant="small" style={{ textAlign: 'right' }}>
              {answers[name]}
            </Text>
          </Row>
        ) : null,
      )}
    </Card>
  );
}
