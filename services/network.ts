import NetInfo from '@react-native-community/netinfo';

// By default netinfo probes a third party's host. Our own requests tell us whether the server is in reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back at once, and then on every change. Returns the function that stops it. */
export function watchConnection(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
