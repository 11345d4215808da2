// In Chromium netinfo listens only for changes of connection type, and so misses going offline.
export function watchConnection(listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) window.addEventListener(event, report);
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
