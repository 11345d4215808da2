import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { compareText, type IsoDate } from '@/domain/calendar';
import { useRecords } from '@/hooks/use-history';
import { formatDate } from '@/locales/dates';
import { facts } from '@/locales/prescription';
import { Notice } from '../ui/notice';

const MOST_SHOWN = 2;

/** The coach's latest tips up to a date. Earlier days show earlier ones. */
export function Tips({ date, onEdit }: { date: IsoDate; onEdit?(date: IsoDate): void }): ReactNode {
  const { t } = useTranslation();
  return useRecords('mealTip')
    .filter((tip) => tip.date <= date)
    .sort((a, b) => compareText(b.date, a.date))
    .slice(0, MOST_SHOWN)
    .map((tip) => (
      <Notice
        key={tip.id}
        tone="accent"
        icon="bulb"
        title={facts(tip.authorName, formatDate(tip.date, 'short'))}
        text={tip.body}
        action={onEdit && { title: t('common.edit'), onPress: () => onEdit(tip.date) }}
      />
    ));
}
