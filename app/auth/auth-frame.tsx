import type { ReactNode } from 'react';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';

export function AuthFrame({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen centered width="narrowColumn">
      <Column align="center" gap="lg" style={{ paddingTop: space.lg }}>
        <Logo size={56} />
        <Column gap="sm">
          <Text center variant="display" role="heading" aria-level={1}>
            {title}
          </Text>
          <Text center color="secondary">
            {text}
          </Text>
        </Column>
      </Column>
      {children}
    </Screen>
  );
}
