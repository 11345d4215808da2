import { Workbox } from 'workbox-window';
import type { watchUpdates as phoneTwin } from './app-updates';

// Being offline only delays the next look, and without a worker the app still runs online.
const ignore = (): void => undefined;

/** The new version waits until she takes it, or closes every tab, so the page never reloads under her hands. */
export const watchUpdates: typeof phoneTwin = (onReady) => {
  // Browsers allow a worker only on https and localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const worker = new Workbox('/app/sw.js', { scope: '/' });
  const reload = (): void => location.reload();

  worker.addEventListener('waiting', () => {
    // Another tab may take it first.
    worker.addEventListener('controlling', () => onReady(reload));
    onReady(() => {
      worker.addEventListener('controlling', reload);
      worker.messageSkipWaiting();
    });
  });
  worker
    .register()
    .then(
      () =>
        document.addEventListener(
          'visibilitychange',
          () => void (document.hidden || worker.update().catch(ignore)),
        ),
      ignore,
    );
};
