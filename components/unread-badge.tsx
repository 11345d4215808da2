import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { useUnreadCount } from '@/hooks/use-threads';
import { Text } from './ui/text';

const MOST_SHOWN = 99;

export function UnreadBadge({ count, label }: { count: number; label?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View role="img" aria-label={label ?? t('chat.unread', { count })} style={styles.badge}>
      <Text bold center variant="caption" color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

/** For a tab. */
export function AllUnread(): ReactNode {
  return <UnreadBadge count={useUnreadCount()} />;
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: space.xs + 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
