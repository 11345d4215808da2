import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';

interface Props<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
  header?: ReactNode;
  empty?: ReactElement;
  /** What is being searched for. A change goes back to the top, where the best matches are. */
  scrollKey?: string;
}

/** Looks like a ListCard, but draws only the rows near the screen. Put it in a Screen with `scrolls={false}`. */
export function LongList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  empty,
  scrollKey,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const list = useRef<FlatList<Item>>(null);
  const scrolledFor = useRef(scrollKey);
  useEffect(() => {
    if (scrolledFor.current !== scrollKey) list.current?.scrollToOffset({ offset: 0, animated: false });
    scrolledFor.current = scrollKey;
  }, [scrollKey]);
  return (
    <FlatList
      ref={list}
      testID="long-list"
      data={items}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
          {renderItem(item)}
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  content: { paddingTop: space.xs, paddingBottom: space.xxl },
  header: { gap: space.xl, paddingBottom: space.md },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.large, borderTopRightRadius: radius.large },
  last: { borderBottomLeftRadius: radius.large, borderBottomRightRadius: radius.large },
}));
