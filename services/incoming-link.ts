import * as Linking from 'expo-linking';

export const openingUrl = (): string => Linking.getLinkingURL() ?? '';

/** Calls back with each URL that arrives while the app is open. */
export function watchLinks(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** Called once a link has been dealt with. */
export function forgetLink(): void {
  Linking.clearInitialURL();
}

/** Hands a link to the phone app, where there is one to hand it to. */
export const openInApp: ((path: string) => void) | undefined = undefined;
