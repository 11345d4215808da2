import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import type { BadgeStanding } from '@/domain/badges/evaluate';
import { round } from '@/domain/units/convert';
import { useBadgeStandings } from '@/hooks/use-badge-standings';
import { formatDate } from '@/locales/dates';
import { t as translate } from '@/locales/i18n';
import { Card, ListCard } from '../ui/card';
import { Dialog } from '../ui/dialog';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';
import { Medal } from './medal';

const ruleOf = ({ badge: { rule } }: BadgeStanding): string =>
  translate(`badges.rule.${rule.measure}`, { count: rule.atLeast });

function progressOf({ badge: { rule }, best }: BadgeStanding): string {
  const [part, total] = [round(best, 1, 'down'), rule.atLeast].map((value) =>
    rule.measure === 'weightLostPercent' ? translate('units.percent', { value }) : value,
  );
  return translate('common.outOf', { part, total });
}

export function BadgeGrid(): ReactNode {
  const { t } = useTranslation();
  const standings = useBadgeStandings();
  const [opened, setOpened] = useState<BadgeStanding>();

  function tile(standing: BadgeStanding): ReactNode {
    const { badge, award } = standing;
    const date = award && formatDate(award.date, 'withYear');
    const progress = progressOf(standing);
    const label = date
      ? t('badges.earned', { title: badge.title, date })
      : t('badges.locked', { title: badge.title, progress });
    return (
      <View key={badge.id} style={{ width: '33.33%', padding: space.xs }}>
        <Card
          gap="sm"
          label={label}
          onPress={() => setOpened(standing)}
          style={{ flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs }}
        >
          <Medal standing={standing} size={68} />
          <Column gap="none">
            <Text bold center variant="small" color={award ? 'text' : 'secondary'}>
              {badge.title}
            </Text>
            <Text center variant="caption" color="secondary">
              {date ?? progress}
            </Text>
          </Column>
        </Card>
      </View>
    );
  }

  return (
    <Section
      title={t('badges.earnedCount', {
        earned: standings.filter(({ award }) => award).length,
        total: standings.length,
      })}
    >
      <Row wrap gap="none" align="stretch" style={{ margin: -space.xs }}>
        {standings.map(tile)}
      </Row>
      {opened && (
        <Dialog title={opened.badge.title} onClose={() => setOpened(undefined)}>
          <Column align="center">
            <Medal standing={opened} size={112} />
            <Text center>{ruleOf(opened)}</Text>
            <Hint center>
              {opened.award
                ? t('badges.earnedOn', { date: formatDate(opened.award.date, 'full') })
                : progressOf(opened)}
            </Hint>
          </Column>
        </Dialog>
      )}
    </Section>
  );
}

export function BadgeRows({ standings }: { standings: BadgeStanding[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {standings.map((standing) => (
        <ListRow
          key={standing.badge.id}
          leading={<Medal standing={standing} size={56} />}
          title={standing.badge.title}
          detail={
            standing.award
              ? t('badges.earnedOn', { date: formatDate(standing.award.date, 'long') })
              : undefined
          }
        />
      ))}
    </ListCard>
  );
}
