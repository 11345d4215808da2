import type { ReactNode } from 'react';
import { space } from '@/constants/theme';
import { Button } from './button';
import { Column, Row } from './stack';
import { Text } from './text';

interface Props {
  title: string;
  action?: { title: string; label?: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column>
      <Row>
        <Text grow variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <Button {...action} compact variant="quiet" style={{ margin: -space.md }} />}
      </Row>
      {children}
    </Column>
  );
}
