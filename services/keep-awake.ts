import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

// A browser may refuse, as in power saving. The workout goes on regardless.
const ignore = (): void => undefined;

/** Keeps the screen on until the returned function is called. */
export function keepAwake(): () => void {
  const activate = (): void => void activateKeepAwakeAsync().catch(ignore);
  // A browser lets go whenever the tab is hidden.
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && activate());
  activate();
  return () => {
    subscription.remove();
    deactivateKeepAwake().catch(ignore);
  };
}
