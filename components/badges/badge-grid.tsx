import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { space } from '@/constants/theme';
import { useSubject } from '@/context/subject';
import type { BadgeStanding } from '@/domain/badges/evaluate';
import { VOCABULARY, type Family } from '@/domain/badges/rule';
import { earnedOf, nearestBadges, withoutFarRungs } from '@/domain/badges/standings';
import { groupBy } from '@/domain/collections';
import { useBadgeStandings } from '@/hooks/use-badge-standings';
import { useGoals } from '@/hooks/use-goals';
import { useOpen } from '@/hooks/use-open';
import { useRecordBook } from '@/hooks/use-record-book';
import { formatCount } from '@/locales/amounts';
import { t as translate } from '@/locales/i18n';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { Column } from '../ui/stack';
import { StatTile, StatTiles } from '../ui/stat-tile';
import { BadgeRows } from './badge-rows';
import { BadgeTiles } from './badge-tiles';

const ON_TOP = 3;
const LOCKED_SHOWN = 3;

const earnedOutOf = (standings: readonly BadgeStanding[]): string =>
  translate('common.outOf', { part: earnedOf(standings).length, total: standings.length });

function Overview({ standings }: { standings: BadgeStanding[] }): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const { isOwn } = useSubject();
  const { records } = useRecordBook();
  const nearest = nearestBadges(standings, ON_TOP, useGoals());
  const latest = earnedOf(standings).slice(0, ON_TOP);
  const lists = [
    { title: t('badges.nearest'), standings: nearest },
    { title: t('badges.latest'), standings: latest },
  ];
  return (
    <Column gap="xl">
      <StatTiles>
        <StatTile icon="ribbon" label={t('badges.earnedCount')} value={earnedOutOf(standings)} />
        <StatTile
          edge="teal"
          icon="trophy"
          label={t('badges.board.open')}
          value={formatCount(records.length)}
          detail={t('badges.board.title')}
          onPress={() => open('RecordBoard', {})}
        />
      </StatTiles>
      {/* A coach looks first for something to praise. */}
      {(isOwn ? lists : [...lists].reverse())
        .filter((list) => list.standings.length > 0)
        .map((list) => (
          <Section key={list.title} title={list.title}>
            <BadgeRows standings={list.standings} />
          </Section>
        ))}
    </Column>
  );
}

function FamilySection({ family, standings }: { family: Family; standings: BadgeStanding[] }): ReactNode {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  const near = withoutFarRungs(standings, LOCKED_SHOWN);
  const folded = standings.length - near.length;
  // Folding away less than a row would save no room.
  const isFolded = !isWhole && folded >= 3;
  return (
    <Section title={t(`badges.family.${family}`)} note={earnedOutOf(standings)}>
      <BadgeTiles standings={isFolded ? near : standings} />
      {isFolded && (
        <Button
          compact
          variant="quiet"
          title={t('badges.showMore', { count: folded })}
          onPress={() => setWhole(true)}
        />
      )}
    </Section>
  );
}

/** Every badge by family, under the nearest. It scrolls by itself, and draws a family only as it comes near. */
export function BadgeGrid(): ReactNode {
  const standings = useBadgeStandings();
  return (
    <FlatList
      data={[...groupBy(standings, ({ badge }) => VOCABULARY[badge.rule.measure].family)]}
      keyExtractor={([family]) => family}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      contentContainerStyle={{ gap: space.xl, paddingTop: space.xs, paddingBottom: space.xxl }}
      ListHeaderComponent={<Overview standings={standings} />}
      renderItem={({ item: [family, ofFamily] }) => <FamilySection family={family} standings={ofFamily} />}
    />
  );
}
