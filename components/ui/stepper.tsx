import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Column, Row } from './stack';
import { Hint, Text } from './text';

interface Step {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

/** Steps through days or weeks. */
export function Stepper({
  title,
  detail,
  previous,
  next,
}: {
  title: string;
  detail?: string;
  previous: Step;
  next: Step;
}): ReactNode {
  return (
    <Row>
      <IconButton {...previous} outlined icon="chevron-back" color="accentText" />
      <Column grow gap="none" aria-live="polite">
        <Text bold center>
          {title}
        </Text>
        {detail ? <Hint center>{detail}</Hint> : null}
      </Column>
      <IconButton {...next} outlined icon="chevron-forward" color="accentText" />
    </Row>
  );
}
