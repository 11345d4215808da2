import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '@/components/ui/card';
import { Chip, Chips } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { StatTile, StatTiles } from '@/components/ui/stat-tile';
import { Hint, Text } from '@/components/ui/text';
import { FILE_FORMATS, type FileReport } from '@/domain/imports/files';
import { MAX_NOTE_LENGTH } from '@/domain/training/workout-log';
import { formatCount } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';

const MOST_SHOWN = 30;

/** What a file holds, and what importing it will do or has done. */
export function FileReportView({ report, preview }: { report: FileReport; preview: boolean }): ReactNode {
  const { t } = useTranslation();
  const { format, added, updated, ignored, skipped, skippedCount, omitted, sets, ownExercises } = report;
  const tense = preview ? 'preview' : 'result';
  const [from, to] = [report.from, report.to].map((date) => date && formatDate(date, 'withYear'));
  const more = (total: number): ReactNode =>
    total > MOST_SHOWN && <Hint>{t('devices.more', { count: total - MOST_SHOWN })}</Hint>;

  return (
    <>
      <Column gap="sm">
        <Card gap="xs">
          <Text variant="heading">{t(`devices.format.${format}`)}</Text>
          <Text>
            {facts(
              t(`devices.count.${FILE_FORMATS[format]}`, { count: added + updated + ignored }),
              sets > 0 && t('devices.sets', { count: sets }),
            )}
          </Text>
          {from && <Hint>{from === to ? from : t('devices.range', { from, to })}</Hint>}
        </Card>
        <StatTiles>
          <StatTile label={t(`devices.${tense}.added`)} value={formatCount(added)} />
          {updated > 0 && <StatTile label={t(`devices.${tense}.updated`)} value={formatCount(updated)} />}
          <StatTile edge="teal" label={t(`devices.${tense}.ignored`)} value={formatCount(ignored)} />
          <StatTile edge="coral" label={t(`devices.${tense}.skipped`)} value={formatCount(skippedCount)} />
        </StatTiles>
      </Column>

      {omitted.length > 0 && (
        <Section title={t('devices.omittedTitle')}>
          <Card gap="sm">
            {omitted.map((kind) => (
              <Text key={kind} variant="small">
                {t(`devices.omitted.${kind}`, { max: MAX_NOTE_LENGTH })}
              </Text>
            ))}
          </Card>
        </Section>
      )}

      {skippedCount > 0 && (
        <Section title={t('devices.skippedTitle')}>
          <ListCard>
            {skipped.slice(0, MOST_SHOWN).map(({ line, reason }, index) => (
              <ListRow key={index} title={t('devices.line', { line })} detail={reason} />
            ))}
          </ListCard>
          {more(skippedCount)}
        </Section>
      )}

      {ownExercises.length > 0 && (
        <Section title={t('devices.newExercises')}>
          <Hint>{t('devices.newExercisesText')}</Hint>
          <Chips>
            {ownExercises.slice(0, MOST_SHOWN).map((title) => (
              <Chip key={title} text={title} />
            ))}
          </Chips>
          {more(ownExercises.length)}
        </Section>
      )}
    </>
  );
}
