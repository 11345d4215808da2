import { useState, type ComponentProps, type ReactNode } from 'react';
import type { z } from 'zod';
import { Input } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import type { Unread } from '@/domain/training/building/draft';
import { readTyped, showNumber, type Reading, type Scale } from '@/domain/training/building/numbers';

interface Props extends Omit<ComponentProps<typeof Input>, 'value'> {
  value: number | null;
  unread: Unread | undefined;
  schema: z.ZodType<number | null>;
  scale: Scale;
  onRead(reading: Reading): void;
}

/** Reports every keystroke, and leaves the text as it was typed ("2," stays) until the focus moves on. */
export function NumberBox({ value, unread, schema, scale, onRead, ...input }: Props): ReactNode {
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();
  // After an undo the value is no longer the one that was typed.
  const text = unread?.text ?? (typed?.value === value ? typed.text : showNumber(value, scale));

  function onChangeText(next: string): void {
    const reading = readTyped(next, schema, scale);
    if ('value' in reading) setTyped({ text: next, value: reading.value });
    onRead(reading);
  }

  return (
    <Input
      {...input}
      selectTextOnFocus
      inputMode={scale.decimals > 0 ? 'decimal' : 'numeric'}
      value={text}
      onChangeText={onChangeText}
      onBlur={() => setTyped(undefined)}
      boxStyle={[{ paddingHorizontal: space.xs }, input.boxStyle]}
      style={{ textAlign: 'center' }}
    />
  );
}
