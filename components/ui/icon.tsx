import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds it carries the label. Its box is kept while the font loads. */
export function Icon({ name, size = 20, color = 'secondary' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

/** An icon on a tinted disc. */
export function IconDisc({ name, size = 44, color = 'accentText' }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = color === 'accentText' ? colors.accentWash : colors.raised;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
