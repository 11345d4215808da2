import type { View } from 'react-native';

/** On a phone the system scrolls to whatever is being typed in. */
export const reveal: (view: View | null) => void = () => undefined;
