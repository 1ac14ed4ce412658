// Browsers on phones show a notification only through a service worker, which also gets its taps.
// This one handles no requests and caches nothing, so it never serves an old version of the app.

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification));
});

// A page that is being closed or frozen has no time to take its notifications down by itself.
self.addEventListener('message', (event) => event.waitUntil(takeDown(event.data)));

/** Brings the app to the front, and tells it what the notification was about. */
async function openApp({ tag: topic, data: appPath }) {
  // The tab that was focused last comes first. Those at other paths show such pages as the terms.
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const app = tabs.find((tab) => new URL(tab.url).pathname === appPath);
  if (!app) return self.clients.openWindow('/');
  app.postMessage(topic);
  return app.focus();
}

async function takeDown(topics) {
  for (const notification of await self.registration.getNotifications())
    if (topics.includes(notification.tag)) notification.close();
}
