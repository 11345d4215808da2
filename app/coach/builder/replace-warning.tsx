import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useEditor } from './use-editor';

/** Says how many workouts would be lost by writing over these days. */
export function ReplaceWarning({ days }: { days: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  const { draft, source } = useEditor();
  const count = draft.workouts.filter(
    ({ dayIndex }) => days.includes(dayIndex) && !source.live?.locks.has(dayIndex),
  ).length;
  return count > 0 && <Notice tone="accent" text={t('builder.replaces', { count })} />;
}
