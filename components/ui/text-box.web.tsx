import type { ComponentProps, ReactNode, Ref } from 'react';
import { TextInput } from 'react-native';

type Props = ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> };

function selectAll(box: HTMLInputElement): void {
  const { value } = box;
  box.select();
  // Safari drops the selection as the press ends.
  setTimeout(() => document.activeElement === box && box.value === value && box.select());
}

/** react-native-web selects on a timer alone, so a quick first key is selected too, and the second replaces it. */
export function TextBox({ selectTextOnFocus, onFocus, ...rest }: Props): ReactNode {
  return (
    <TextInput
      {...rest}
      onFocus={(event) => {
        if (selectTextOnFocus) selectAll(event.target as unknown as HTMLInputElement);
        onFocus?.(event);
      }}
    />
  );
}
