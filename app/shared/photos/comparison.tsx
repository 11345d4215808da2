import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoImage } from '@/components/photos/photo-image';
import { nameOf } from '@/components/photos/use-photos';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { weighInNear } from '@/domain/body/photo';
import { daysBetween } from '@/domain/calendar';
import type { Units } from '@/domain/units/convert';
import { useRecords, useUnits } from '@/hooks/use-history';
import { formatWeight } from '@/locales/amounts';
import { t } from '@/locales/i18n';
import type { Photo } from '@/store/photo-queue';

function describeChange(kg: number, units: Units): string {
  const weight = formatWeight(Math.abs(kg), units);
  return weight === formatWeight(0, units)
    ? t('photos.steady')
    : t(kg < 0 ? 'photos.down' : 'photos.up', { weight });
}

export function Comparison({
  before,
  after,
  onBack,
}: {
  before: Photo;
  after: Photo;
  onBack(): void;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const measurements = useRecords('measurement');
  const sides = [before, after].map((photo) => ({ photo, weighIn: weighInNear(measurements, photo.date) }));
  const [from, to] = sides.map(({ weighIn }) => weighIn);
  return (
    <Screen title={t('photos.comparison')} onBack={onBack}>
      <Row gap="sm" align="flex-start">
        {sides.map(({ photo, weighIn }) => (
          <Column grow gap="xs" key={photo.id}>
            <PhotoImage whole photo={photo} />
            <Text bold center variant="small">
              {nameOf(photo)}
            </Text>
            <Hint center>{weighIn ? formatWeight(weighIn.valueMetric, units) : t('photos.noWeighIn')}</Hint>
          </Column>
        ))}
      </Row>
      <Card gap="xs">
        {from && to && from !== to && (
          <Text center variant="title">
            {describeChange(to.valueMetric - from.valueMetric, units)}
          </Text>
        )}
        <Hint center>{t('photos.apart', { count: daysBetween(before.date, after.date) })}</Hint>
      </Card>
    </Screen>
  );
}
