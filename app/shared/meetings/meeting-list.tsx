import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedCards } from '@/components/ui/paged-cards';
import { Segmented } from '@/components/ui/segmented';
import { usePages } from '@/hooks/use-pages';

const WHENS = ['upcoming', 'past'] as const;
type When = (typeof WHENS)[number];

interface Props<Item> {
  path: '/sessions' | '/classes';
  renderItem(item: Item): ReactNode;
  empty: Record<When, ReactNode>;
  /** These go above and below the upcoming ones. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function MeetingList<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { path, renderItem, empty, header, footer } = props;
  const { t } = useTranslation();
  const [when, setWhen] = useState<When>('upcoming');
  const pages = usePages<Item>(path, { filter: { when }, keep: true });
  const options = WHENS.map((value) => ({ value, title: t(`meetings.${value}`) }));
  return (
    <PagedCards
      pages={pages}
      renderItem={renderItem}
      empty={empty[when]}
      header={
        <>
          <Segmented
            quiet
            label={t('meetings.whichOnes')}
            options={options}
            value={when}
            onChange={setWhen}
          />
          {when === 'upcoming' && header}
        </>
      }
      footer={when === 'upcoming' && footer}
    />
  );
}
