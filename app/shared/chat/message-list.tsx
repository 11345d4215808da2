import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useToday } from '@/hooks/use-today';
import { formatDay } from '@/locales/meetings';
import { Bubble } from './bubble';
import type { Line } from './lines';

interface Props {
  lines: Line[];
  /** Left out once the first message is in the list. */
  loadOlder?(): Promise<void>;
}

/** Inverted, so that it opens at the newest message, and earlier pages do not move what is in view. */
export function MessageList({ lines, loadOlder }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { run, busy } = useAction();
  const list = useRef<FlatList<Line>>(null);
  const ownLatestId = lines[0]?.status && lines[0].id;
  useEffect(() => {
    if (ownLatestId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ownLatestId]);

  return (
    <FlatList
      inverted
      ref={list}
      role="log"
      aria-label={t('tabs.Messages')}
      data={lines}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={20}
      contentContainerStyle={{ gap: space.md, paddingVertical: space.sm }}
      onEndReached={() => loadOlder && !busy && run(loadOlder)}
      ListFooterComponent={
        loadOlder && (
          <Button variant="quiet" busy={busy} title={t('chat.earlier')} onPress={() => run(loadOlder)} />
        )
      }
      renderItem={({ item }) => (
        <Column>
          {item.opensDay && (
            <Text bold center variant="caption" color="secondary">
              {formatDay(item.opensDay, today)}
            </Text>
          )}
          <Bubble line={item} />
        </Column>
      )}
    />
  );
}
