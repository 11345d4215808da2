import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayTotals } from '@/components/meals/day-totals';
import { TargetDialog } from '@/components/meals/target-dialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { space } from '@/constants/theme';
import type { IsoDate } from '@/domain/calendar';
import { inForce } from '@/domain/nutrition/targets';
import { useProfile, useRecords } from '@/hooks/use-history';
import { useTargetOn } from '@/hooks/use-meals';
import { QuestionsDialog } from './questions-dialog';

/** A day's totals, with whatever her target still needs from her. */
export function TargetCard({ date }: { date: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = useTargetOn(date);
  const { heightCm } = useProfile();
  const answered = useRecords('nutritionAnswers').length > 0;
  const hasCoachTarget = Boolean(inForce(useRecords('coachTarget'), date)?.kcal);
  const [open, setOpen] = useState<'working' | 'questions'>();
  const close = (): void => setOpen(undefined);
  const ask = (): void => setOpen('questions');

  return (
    <Card>
      <DayTotals date={date} />
      {!target && heightCm === null && (
        <Notice
          text={t('meals.target.noHeight')}
          action={{ title: t('meals.target.addHeight'), onPress: () => navigation.navigate('Settings') }}
        />
      )}
      {(target || hasCoachTarget) && !answered && (
        <Notice
          tone="accent"
          title={t('meals.questions.promptTitle')}
          text={t(target?.working ? 'meals.questions.prompt' : 'meals.questions.promptWithCoach')}
          action={{ title: t('meals.questions.answer'), onPress: ask }}
        />
      )}
      {target && (
        <Button
          compact
          variant="quiet"
          title={t('meals.target.how')}
          style={{ marginVertical: -space.sm }}
          onPress={() => setOpen('working')}
        />
      )}
      {open === 'working' && target && (
        <TargetDialog
          target={target}
          footer={<Button grow variant="secondary" title={t('meals.target.changeAnswers')} onPress={ask} />}
          onClose={close}
        />
      )}
      {open === 'questions' && <QuestionsDialog onClose={close} />}
    </Card>
  );
}
