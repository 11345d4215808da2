import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import type { PersonalRecord } from '@/domain/training/personal-records';
import type { LoggedSet } from '@/domain/training/workout-log';
import { useUnits } from '@/hooks/use-history';
import { facts, formatSet } from '@/locales/prescription';
import { Chip } from '../ui/chip';
import { Row } from '../ui/stack';

/** Sets as they were done. A record has a trophy. */
export function SetChips({
  sets,
  records,
}: {
  sets: readonly LoggedSet[];
  records: readonly PersonalRecord[];
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  // An exercise that was all warm-up or cool-down does not need telling so on every set.
  const mixed = sets.some(({ type }) => type !== 'warmup');
  return (
    <Row wrap gap="xs" style={{ marginTop: space.xs }}>
      {sets.map((set, index) => {
        const isRecord = records.some((record) => record.set === set);
        const text = facts(
          formatSet(set, units),
          mixed && set.type !== 'work' && t(`player.setType.${set.type}`),
        );
        return (
          <Chip
            key={index}
            tone={isRecord ? 'accent' : 'success'}
            icon={isRecord ? 'trophy' : undefined}
            text={text}
          />
        );
      })}
      {sets.length === 0 && <Chip text={t('plans.notDone')} />}
    </Row>
  );
}
