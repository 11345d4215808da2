import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { BadgeStanding } from '@/domain/badges/evaluate';
import { useUnits } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { describeProgress, describeStanding } from '@/locales/badges';
import { formatDate } from '@/locales/dates';
import { Card } from '../ui/card';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { hasLargeText } from '../ui/text-size';
import { StandingMedal } from './medal';

function BadgeTile({ standing }: { standing: BadgeStanding }): ReactNode {
  const open = useOpen();
  const units = useUnits();
  const { badge, award } = standing;
  return (
    <View style={[styles.cell, hasLargeText() && styles.wideCell]}>
      <Card
        gap="sm"
        label={describeStanding(standing, units)}
        onPress={() => open('Badge', { badgeId: badge.id })}
        style={styles.tile}
      >
        <StandingMedal standing={standing} size={72} />
        <Column gap="none" style={styles.words}>
          <Text bold center variant="small" color={award ? 'text' : 'secondary'}>
            {badge.title}
          </Text>
          <Text center variant="caption" color="secondary">
            {award ? formatDate(award.date, 'withYear') : describeProgress(standing, units)}
          </Text>
        </Column>
      </Card>
    </View>
  );
}

/** Three across, or two with large text. */
export function BadgeTiles({ standings }: { standings: readonly BadgeStanding[] }): ReactNode {
  return (
    <Row wrap gap="none" align="stretch" style={styles.grid}>
      {standings.map((standing) => (
        <BadgeTile key={standing.badge.id} standing={standing} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  wideCell: { width: '50%' },
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.md },
  words: { alignSelf: 'stretch' },
});
