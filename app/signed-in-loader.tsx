import { useState, type ComponentProps, type ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { lazyModule } from '@/hooks/lazy-module';
import type { SignedIn } from './signed-in';

// One chunk for every role: Metro would load up front whatever two chunks share.
const { load, useModule } = lazyModule(() => import('./signed-in'));
export const loadSignedIn = load;

type Props = ComponentProps<typeof SignedIn>;

function Attempt({ onRetry, ...props }: Props & { onRetry(): void }): ReactNode {
  const loaded = useModule();
  if (loaded) return <loaded.SignedIn {...props} />;
  return (
    <Screen centered>
      {loaded === null ? <ErrorState problem={{ code: 'offline' }} onRetry={onRetry} /> : <LoadingState />}
    </Screen>
  );
}

/** The web shows the way in first, and fetches the rest of the app while she signs in. */
export function SignedInLoader(props: Props): ReactNode {
  const [tries, setTries] = useState(0);
  return <Attempt key={tries} {...props} onRetry={() => setTries(tries + 1)} />;
}
