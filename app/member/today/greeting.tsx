import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { layout, space } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { useProfile } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';

export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { name } = useProfile();
  const today = useToday();
  return (
    <LinearGradient
      colors={[colors.glow, colors.page]}
      style={{
        paddingTop: top + space.xl,
        paddingBottom: 2 * space.xxl,
        marginBottom: -space.xxl - space.md,
      }}
    >
      <Row
        style={{ width: '100%', maxWidth: layout.column, alignSelf: 'center', paddingHorizontal: space.lg }}
      >
        <Column grow gap="none">
          <Text variant="title" role="heading" aria-level={1} numberOfLines={2}>
            {t('today.greeting', { name: name.split(' ')[0] })}
          </Text>
          <Text>{formatDate(today, 'long')}</Text>
        </Column>
        <Touchable label={t('account.settings')} onPress={() => navigation.navigate('Settings')}>
          <Avatar filled name={name} size={48} />
        </Touchable>
      </Row>
    </LinearGradient>
  );
}
