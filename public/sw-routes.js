// Part of the service worker. Where the browser allows it, API calls pass it by: they need nothing from it, and one
// that wakes an old version just as it hands over stalls the update.
self.addEventListener('install', (event) =>
  event.addRoutes?.([
    { condition: { or: [{ requestMode: 'navigate' }, { urlPattern: '/app/*' }] }, source: 'fetch-event' },
    { condition: { urlPattern: '/*' }, source: 'network' },
  ]),
);
