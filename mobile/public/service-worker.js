// Browsers on phones show a notification only through a service worker, which also gets its taps.
// This one handles no requests and caches nothing, so it never serves an old version of the app.

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.tag));
});

/** Brings the app to the front, and tells it what the notification was about. */
async function openApp(topic) {
  // The tab that was focused last comes first.
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const app = tabs.find((tab) => new URL(tab.url).pathname === '/');
  if (!app) return self.clients.openWindow('/');
  app.postMessage(topic);
  return app.focus();
}
