import type { ReactNode } from 'react';
import { useTheme } from '@/context/theme';
import { Column } from './stack';
import { Text } from './text';

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /^[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({
  name,
  size = 44,
  filled,
}: {
  name: string;
  size?: number;
  filled?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = filled ? colors.accent : colors.accentWash;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size, backgroundColor }}
    >
      <Text
        bold
        allowFontScaling={false}
        variant={size > 56 ? 'title' : 'body'}
        color={filled ? 'onAccent' : 'accentText'}
      >
        {initialsOf(name)}
      </Text>
    </Column>
  );
}
