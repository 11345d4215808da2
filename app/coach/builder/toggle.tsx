import type { ReactNode } from 'react';
import { ChooseMany } from '@/components/ui/choices';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ title, detail, value, onChange }: Props): ReactNode {
  return (
    <ChooseMany
      hideLabel
      label={title}
      options={[{ value: true, title, detail }]}
      value={value ? [true] : []}
      onChange={(chosen) => onChange(chosen.length > 0)}
    />
  );
}
