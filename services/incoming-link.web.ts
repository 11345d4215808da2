export const openingUrl = (): string => window.location.href;

export function watchLinks(listener: (url: string) => void): () => void {
  const report = (): void => listener(window.location.href);
  // A second link pasted into the same tab changes only the fragment.
  window.addEventListener('hashchange', report);
  return () => window.removeEventListener('hashchange', report);
}

export function forgetLink(): void {
  window.history.replaceState(null, '', '/app/');
}

export const openInApp: ((path: string) => void) | undefined = (path) =>
  window.location.assign(`weightlosscoaching://${path}`);
