import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseThumb } from '@/components/training/exercise-thumb';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { EmptyState } from '@/components/ui/states';
import { Hint, Text } from '@/components/ui/text';
import { withTextSize } from '@/components/ui/text-size';
import { space } from '@/constants/theme';
import { useExercises } from '@/context/catalogues';
import { RECENT_DAYS } from '@/domain/badges/wins';
import { daysBetween } from '@/domain/calendar';
import { recordBoard, type BoardEntry } from '@/domain/training/record-board';
import { useMemberName, useUnits } from '@/hooks/use-history';
import { useOpen } from '@/hooks/use-open';
import { useRecordBook } from '@/hooks/use-record-book';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import { titleOf } from '@/locales/prescription';
import { formatRecord } from '@/locales/records';

function BoardRow({ id, standing }: BoardEntry): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const units = useUnits();
  const today = useToday();
  const exercise = useExercises().get(id);
  return (
    <>
      <ListRow
        leading={<ExerciseThumb exercise={exercise} />}
        title={titleOf(exercise)}
        onPress={() => open('ExerciseHistory', { exerciseId: id })}
      />
      <Row wrap gap="sm" align="flex-start" style={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}>
        {standing.map(({ kind, set, log }) => (
          <Column grow key={kind} gap="none" style={{ minWidth: withTextSize(64) }}>
            <Text bold color={daysBetween(log.date, today) < RECENT_DAYS ? 'accentText' : 'text'}>
              {formatRecord(kind, set, units)}
            </Text>
            <Text variant="caption">{t(`records.kind.${kind}`)}</Text>
            <Text variant="caption" color="secondary">
              {formatDate(log.date, 'withYear')}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

export function RecordBoardScreen(): ReactNode {
  const { t } = useTranslation();
  const memberName = useMemberName();
  const { records } = useRecordBook();
  return (
    <Screen title={t('badges.board.title')} subtitle={memberName} scrolls={false}>
      <LongList
        items={recordBoard(records)}
        header={records.length > 0 && <Hint>{t('badges.board.recent', { days: RECENT_DAYS })}</Hint>}
        renderItem={(entry) => <BoardRow {...entry} />}
        empty={
          <EmptyState
            icon="trophy-outline"
            title={t('badges.board.none')}
            text={t('badges.board.noneText')}
          />
        }
      />
    </Screen>
  );
}
