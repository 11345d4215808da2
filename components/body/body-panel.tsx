import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubject } from '@/context/subject';
import { bmi } from '@/domain/body/bmi';
import { MEASUREMENT_KINDS, measurementsOf, type MeasurementKind } from '@/domain/body/measurement';
import { trendOf } from '@/domain/body/trend';
import { waistToHeight } from '@/domain/body/waist';
import type { Stored } from '@/domain/records/history';
import { useDailyWeights } from '@/hooks/use-goals';
import { useProfile, useRecords, useUnits, useVoice } from '@/hooks/use-history';
import { formatChange } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { formatMeasurement } from '@/locales/goals';
import { PhotosCard } from '../photos/photos-card';
import { Button } from '../ui/button';
import { LongList } from '../ui/long-list';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Segmented } from '../ui/segmented';
import { StatTile, StatTiles } from '../ui/stat-tile';
import { EmptyState } from '../ui/states';
import { BodyChartCard } from './body-chart-card';
import { EntryRow } from './entry-row';
import { MeasurementDialog } from './measurement-dialog';

type Entry = Stored<'measurement'>;

function Figures({ latest: { kind, date, valueMetric }, first }: { latest: Entry; first: Entry }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const voice = useVoice();
  const { heightCm } = useProfile();
  const trend = trendOf(useDailyWeights()).at(-1);
  const format = (metric: number): string => formatMeasurement(metric, kind, units);
  const change = valueMetric - first.valueMetric;
  const waist = kind === 'waist' && heightCm !== null && waistToHeight(valueMetric, heightCm);
  return (
    <>
      <StatTiles>
        <StatTile label={t('body.latest')} value={format(valueMetric)} detail={formatDate(date, 'medium')} />
        {kind === 'weight' && trend && (
          <StatTile
            edge="coral"
            label={t('body.trend')}
            value={format(trend.kg)}
            detail={t('body.trendHint')}
          />
        )}
        {kind === 'weight' && heightCm !== null && (
          <StatTile
            edge="teal"
            label={t('body.bmi')}
            value={bmi(valueMetric, heightCm).toFixed(1)}
            detail={t('body.bmiHint')}
          />
        )}
        {kind !== 'weight' && (
          <StatTile
            edge="coral"
            label={t('body.change')}
            value={formatChange(change, format)}
            detail={t('body.since', { date: formatDate(first.date, 'short') })}
          />
        )}
      </StatTiles>
      {waist && (
        <Notice
          icon="body"
          title={t('body.waistToHeight', { ratio: waist.ratio.toFixed(2) })}
          text={t(`body.waistBand.${waist.band}`, { ...voice, half: format(heightCm / 2) })}
        />
      )}
    </>
  );
}

/** Weight and each girth: its figures, its chart and every entry. It scrolls by itself. */
export function BodyPanel(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { isOwn } = useSubject();
  const [kind, setKind] = useState<MeasurementKind>('weight');
  const [editing, setEditing] = useState<{ entry?: Entry }>();
  const entries = measurementsOf(useRecords('measurement'), kind).reverse();
  const [latest, first] = [entries[0], entries.at(-1)];

  const header = (
    <>
      <Segmented
        quiet
        label={t('body.tab')}
        options={MEASUREMENT_KINDS.map((value) => ({ value, title: t(`body.kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {latest && first && <Figures latest={latest} first={first} />}
      {!latest && <EmptyState icon="body-outline" title={t('body.none')} text={t(`body.howTo.${kind}`)} />}
      {isOwn && kind !== 'weight' && (
        <Button variant="add" title={t('body.addMeasurement')} onPress={() => setEditing({})} />
      )}
      {latest && <BodyChartCard kind={kind} />}
      <PhotosCard />
      {latest && <Section title={t(kind === 'weight' ? 'body.weighIns' : 'body.measurements')} />}
    </>
  );
  return (
    <>
      <LongList
        items={entries}
        header={header}
        renderItem={(entry) => (
          <EntryRow
            type="measurement"
            entry={entry}
            value={formatMeasurement(entry.valueMetric, kind, units)}
            onEdit={() => setEditing({ entry })}
          />
        )}
      />
      {editing && (
        <MeasurementDialog kind={kind} entry={editing.entry} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
