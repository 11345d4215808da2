import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadBadge } from '@/components/unread-badge';
import { usePages } from '@/hooks/use-pages';

/** Counts reported posts wherever the way to them starts, so that none waits unseen. */
export function WaitingReports(): ReactNode {
  const { t } = useTranslation();
  const count = usePages('/moderation', { filter: { view: 'reported' } }).data?.length ?? 0;
  return <UnreadBadge count={count} label={t('moderation.toReview', { count })} />;
}
