import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { weighInsOf } from '@/domain/body/measurement';
import { addDays } from '@/domain/calendar';
import { fromMetric, round, toMetric } from '@/domain/units/convert';
import { useRecords, useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatWeight } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { Chart } from '../charts/chart';
import { PeriodSwitch } from '../charts/period-switch';
import { Card } from '../ui/card';
import { Hint, Text } from '../ui/text';

export function WeightChartCard(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [weeks, setWeeks] = useState(12);
  const from = addDays(useToday(), -weeks * 7);
  const inPeriod = weighInsOf(useRecords('measurement').filter(({ date }) => date >= from));
  const lastOfEachDay = [...new Map(inPeriod.map((weighIn) => [weighIn.date, weighIn])).values()];
  const [first, last] = [lastOfEachDay[0], lastOfEachDay.at(-1)];

  return (
    <Card>
      <Text variant="heading">{t('body.chart')}</Text>
      <PeriodSwitch weeks={weeks} onChange={setWeeks} />
      {first && last && first !== last ? (
        <>
          <Chart
            name={t('fields.bodyWeight')}
            height={200}
            points={lastOfEachDay.map(({ date, valueMetric }) => ({
              date,
              value: round(fromMetric(valueMetric, units.body), 1),
            }))}
            formatValue={(value) => formatWeight(toMetric(value, units.body), units)}
          />
          <Hint>
            {t('body.chartSummary', {
              from: formatWeight(first.valueMetric, units),
              fromDate: formatDate(first.date, 'short'),
              to: formatWeight(last.valueMetric, units),
              toDate: formatDate(last.date, 'short'),
            })}
          </Hint>
        </>
      ) : (
        <Hint>{t('body.chartNeedsTwo')}</Hint>
      )}
    </Card>
  );
}
