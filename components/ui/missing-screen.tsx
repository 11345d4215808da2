import type { ReactNode } from 'react';
import { Screen } from './screen';
import { ErrorState } from './states';

/** For a URL whose record does not exist, or no longer does. */
export function MissingScreen(): ReactNode {
  return (
    <Screen centered>
      <ErrorState problem={{ code: 'notFound' }} />
    </Screen>
  );
}
