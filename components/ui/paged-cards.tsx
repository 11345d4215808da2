import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { space } from '@/constants/theme';
import { problemIn } from '@/domain/problem';
import type { Pages } from '@/hooks/use-pages';
import { describeProblem } from '@/locales/describe-problem';
import { Button } from './button';
import { Column } from './stack';
import { QueryState } from './states';
import { Hint } from './text';

interface Props<Item> {
  pages: Pages<Item>;
  renderItem(item: Item): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
}

const CONTENT = { gap: space.md, paddingTop: space.xs, paddingBottom: space.xxl };

/** Cards from the server, which fetch more as she nears their end. Put it in a Screen with `scrolls={false}`. */
export function PagedCards<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { pages, renderItem, header, footer, empty } = props;
  const { t } = useTranslation();
  return (
    <FlatList
      data={pages.data}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT}
      // After a failure it waits for the button, rather than trying on every scroll.
      onEndReached={pages.error ? undefined : pages.more}
      renderItem={({ item }) => <>{renderItem(item)}</>}
      ListHeaderComponent={header ? <Column>{header}</Column> : undefined}
      ListEmptyComponent={<QueryState query={pages}>{() => empty}</QueryState>}
      ListFooterComponent={
        <Column>
          {pages.more && Boolean(pages.error) && (
            <Hint center>{describeProblem(problemIn(pages.error))}</Hint>
          )}
          {pages.more && (
            <Button
              variant="quiet"
              title={t('common.showMore')}
              busy={pages.isFetching}
              onPress={pages.more}
            />
          )}
          {footer}
        </Column>
      }
    />
  );
}
