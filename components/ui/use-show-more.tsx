import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';

/** How many of `total` rows to draw, and the button that draws more while any are left. */
export function useShowMore(total: number, atATime: number): { shown: number; moreButton: ReactNode } {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atATime);
  const moreButton = total > shown && (
    <Button compact variant="quiet" title={t('common.showMore')} onPress={() => setShown(shown + atATime)} />
  );
  return { shown, moreButton };
}
