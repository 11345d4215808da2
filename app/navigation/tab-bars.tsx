import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/logo';
import { arrowKeys } from '@/components/ui/arrow-keys';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { layout, radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { useProfile } from '@/hooks/use-history';
import type { Tab } from './route-table';

interface Props {
  tabs: Tab[];
  selected: string | undefined;
  onSelect(name: string): void;
}

function TabButtons({ tabs, selected, onSelect, inSideBar }: Props & { inSideBar?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return tabs.map(({ name, icon, selectedIcon, Badge }) => {
    const isSelected = name === selected;
    const color = isSelected ? 'accentText' : 'secondary';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => onSelect(name)}
        style={inSideBar ? [styles.sideItem, isSelected && styles.selected] : styles.tab}
      >
        <Icon name={isSelected ? selectedIcon : icon} size={inSideBar ? 20 : 24} color={color} />
        <Text
          bold
          variant={inSideBar ? 'body' : 'caption'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {t(`tabs.${name}`)}
        </Text>
        {Badge && (
          <View style={inSideBar ? styles.sideBadge : styles.tabBadge}>
            <Badge />
          </View>
        )}
      </Touchable>
    );
  });
}

export function TabBar(props: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.tabBar, { paddingBottom: bottom }]}>
      <Row {...arrowKeys} gap="none" role="tablist">
        <TabButtons {...props} />
      </Row>
    </View>
  );
}

export function SideBar({ onOpenSettings, ...props }: Props & { onOpenSettings(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { name } = useProfile();
  return (
    <Column
      gap="xl"
      role="navigation"
      style={[styles.sideBar, { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.md }]}
    >
      <Row style={styles.brand}>
        <Logo size={36} />
        <Text bold variant="small">
          {t('common.appName')}
        </Text>
      </Row>
      <Column {...arrowKeys} grow gap="xs" role="tablist">
        <TabButtons {...props} inSideBar />
      </Column>
      <Touchable label={t('account.settingsOf', { name })} onPress={onOpenSettings} style={styles.sideItem}>
        <Avatar name={name} size={36} />
        <Text grow bold variant="small" numberOfLines={2}>
          {name}
        </Text>
        <Icon name="settings-outline" size={18} />
      </Touchable>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  tabBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  // Sized from its label, so that a long one fits among five on a small phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: layout.tabBar,
  },
  tabBadge: { position: 'absolute', top: 2, left: '50%', marginLeft: space.xs },
  sideBadge: { marginLeft: 'auto' },
  sideBar: {
    width: layout.sideBar,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  brand: { paddingHorizontal: space.sm },
  sideItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.accentWash },
}));
