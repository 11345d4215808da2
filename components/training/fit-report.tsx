import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercises } from '@/context/catalogues';
import type { FitChange, FittedPlan } from '@/domain/training/fit';
import { describeChange, describeShortfall } from '@/locales/fitting';
import { ListCard } from '../ui/card';
import { Icon, type IconName } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { Column } from '../ui/stack';

const ICONS: Record<FitChange['type'], IconName> = {
  movedDays: 'calendar-outline',
  fewerDays: 'calendar-outline',
  swapped: 'swap-horizontal',
  removed: 'remove-circle-outline',
  trimmed: 'time-outline',
};

/** What fitting changed and why, after whatever it could not put right. */
export function FitReport({ fitted: { changes, shortfalls } }: { fitted: FittedPlan }): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  return (
    <Column>
      {shortfalls.map((shortfall, index) => (
        <Notice key={index} tone="danger" text={describeShortfall(shortfall)} />
      ))}
      {changes.length + shortfalls.length === 0 && <Notice tone="success" text={t('fitting.fitsAsItIs')} />}
      {changes.length > 0 && (
        <ListCard>
          {changes.map((change, index) => (
            <ListRow
              key={index}
              leading={<Icon name={ICONS[change.type]} color="accentText" />}
              {...describeChange(change, exercises)}
            />
          ))}
        </ListCard>
      )}
    </Column>
  );
}
