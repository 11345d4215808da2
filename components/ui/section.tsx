import type { ReactNode } from 'react';
import { space } from '@/constants/theme';
import { Button } from './button';
import { Column, Row } from './stack';
import { Hint, Text } from './text';

interface Props {
  title: string;
  /** A figure at the end of the title row. */
  note?: string;
  action?: { title: string; label?: string; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, note, action, children }: Props): ReactNode {
  return (
    <Column>
      <Row>
        <Text grow variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {note ? <Hint>{note}</Hint> : null}
        {action && <Button {...action} compact variant="quiet" style={{ margin: -space.md }} />}
      </Row>
      {children}
    </Column>
  );
}
