import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import type { IsoDate } from '@/domain/calendar';
import { totalsOf, type MacroTotal } from '@/domain/nutrition/diary';
import { MACROS, type Macro } from '@/domain/nutrition/food';
import { useMealsOn, useTargetOn } from '@/hooks/use-meals';
import { formatCount, withUnit } from '@/locales/amounts';
import { formatGrams, formatKcal } from '@/locales/meals';
import { ProgressBar, ProgressRing } from '../ui/progress';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';

const COLORS: Record<Macro, ColorName> = { proteinG: 'coral', carbsG: 'teal', fatG: 'yellow' };

const percentOf = (eaten: number, target?: number): number =>
  target ? Math.min(100, (eaten / target) * 100) : 0;

function MacroBar({ macro, total, target }: { macro: Macro; total: MacroTotal; target?: number }): ReactNode {
  const { t } = useTranslation();
  const label = t(`fields.${macro}`);
  const known = total.grams === null ? undefined : String(Math.round(total.grams));
  const amount = known && total.partial ? t('meals.atLeast', { amount: known }) : (known ?? t('common.none'));
  return (
    <Column gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text bold variant="small">
          {label}
        </Text>
        <Text tabular variant="small" color="secondary">
          {target === undefined
            ? withUnit(amount, 'g')
            : t('meals.macroOfTarget', { amount, target: formatGrams(target) })}
        </Text>
      </Row>
      <ProgressBar label={label} color={COLORS[macro]} percent={percentOf(total.grams ?? 0, target)} />
    </Column>
  );
}

/** A day's calories and macros against its target. Going over is never marked as a fault. */
export function DayTotals({ date }: { date: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const totals = totalsOf(useMealsOn(date));
  const target = useTargetOn(date);
  const kcal = formatKcal(totals.kcal);
  return (
    <>
      <Row gap="lg">
        <View
          accessible
          role="img"
          aria-label={
            target
              ? t('meals.eatenOfTarget', { kcal, target: formatKcal(target.kcal) })
              : t('meals.eaten', { kcal })
          }
        >
          <ProgressRing size={120} stroke={9} percent={percentOf(totals.kcal, target?.kcal)}>
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {formatCount(Math.round(totals.kcal))}
            </Text>
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
              {target ? t('meals.ofTarget', { target: formatKcal(target.kcal) }) : t('units.symbol.kcal')}
            </Text>
          </ProgressRing>
        </View>
        <Column grow>
          {MACROS.map((macro) => (
            <MacroBar key={macro} macro={macro} total={totals[macro]} target={target?.[macro]} />
          ))}
        </Column>
      </Row>
      {MACROS.some((macro) => totals[macro].partial) && (
        <Text variant="caption" color="secondary">
          {t('meals.partial')}
        </Text>
      )}
    </>
  );
}
