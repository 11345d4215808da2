import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayTotals } from '@/components/meals/day-totals';
import { DayStepper, Diary } from '@/components/meals/diary';
import { TargetDialog } from '@/components/meals/target-dialog';
import { Tips } from '@/components/meals/tips';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Hint } from '@/components/ui/text';
import type { IsoDate } from '@/domain/calendar';
import { useTargetOn } from '@/hooks/use-meals';
import { useToday } from '@/hooks/use-today';
import { Cautions, SetTargetDialog, TipDialog } from './meal-dialogs';

/** A member's diary as her coach reads it, with her target and tips to write. */
export function MemberMeals(): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(useToday());
  const target = useTargetOn(date);
  const [open, setOpen] = useState<'working' | 'target'>();
  const [tipDate, setTipDate] = useState<IsoDate>();
  const close = (): void => setOpen(undefined);
  return (
    <Column>
      <DayStepper date={date} onChange={setDate} />
      <Cautions />
      <Card>
        <DayTotals date={date} />
        {target ? (
          <Button compact variant="quiet" title={t('meals.target.how')} onPress={() => setOpen('working')} />
        ) : (
          <Hint>{t('meals.target.noHeightCoach')}</Hint>
        )}
        <Row>
          <Button
            grow
            compact
            variant="secondary"
            title={t('meals.target.set')}
            onPress={() => setOpen('target')}
          />
          <Button
            grow
            compact
            variant="secondary"
            title={t('meals.tips.write')}
            onPress={() => setTipDate(date)}
          />
        </Row>
      </Card>
      <Tips date={date} onEdit={setTipDate} />
      <Diary date={date} />
      {open === 'working' && target && <TargetDialog target={target} onClose={close} />}
      {open === 'target' && <SetTargetDialog onClose={close} />}
      {tipDate && <TipDialog date={tipDate} onClose={() => setTipDate(undefined)} />}
    </Column>
  );
}
