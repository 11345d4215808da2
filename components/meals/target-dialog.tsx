import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_FACTORS, DEFICIT_KCAL, type Target, type Working } from '@/domain/nutrition/targets';
import { useUnits } from '@/hooks/use-history';
import { formatAmount, formatWeight } from '@/locales/amounts';
import { formatKcal } from '@/locales/meals';
import { Divider } from '../ui/card';
import { Dialog } from '../ui/dialog';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';

function Step({ title, detail, value }: { title: string; detail?: string; value: string }): ReactNode {
  return (
    <Column gap="none">
      <Row align="flex-start">
        <Text grow>{title}</Text>
        <Text bold tabular>
          {value}
        </Text>
      </Row>
      {detail ? <Hint>{detail}</Hint> : null}
    </Column>
  );
}

function Steps({ working }: { working: Working }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { age, activity, aim, raisedTo } = working;
  const weight = formatWeight(working.weightKg, units);
  const height = formatAmount(working.heightCm, 'height', units);
  return (
    <>
      <Step
        title={t('meals.target.resting')}
        detail={t('meals.target.restingFrom', { weight, height, age })}
        value={formatKcal(working.restingKcal)}
      />
      <Step
        title={t('meals.target.maintenance')}
        detail={t('meals.target.maintenanceFrom', {
          activity: t(`meals.questions.level.${activity}`),
          factor: ACTIVITY_FACTORS[activity],
        })}
        value={formatKcal(working.maintenanceKcal)}
      />
      {aim === 'losing' && (
        <Step
          title={t('meals.target.deficit')}
          value={t('meals.target.less', { kcal: formatKcal(DEFICIT_KCAL) })}
        />
      )}
      {raisedTo !== null && <Step title={t('meals.target.floor')} value={formatKcal(raisedTo)} />}
      <Divider />
      <Step
        title={t('meals.target.title')}
        detail={t('meals.target.split')}
        value={formatKcal(working.kcal)}
      />
      <Hint>{t(`meals.target.aim.${aim}`)}</Hint>
    </>
  );
}

interface Props {
  target: Target;
  footer?: ReactNode;
  onClose(): void;
}

/** Where a day's target comes from. */
export function TargetDialog({ target, footer, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('meals.target.title')} footer={footer} onClose={onClose}>
      {target.working ? (
        <Steps working={target.working} />
      ) : (
        <Text>{t('meals.target.setBy', { name: target.setBy, kcal: formatKcal(target.kcal) })}</Text>
      )}
    </Dialog>
  );
}
