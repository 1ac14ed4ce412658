import type { Page } from '@playwright/test';

/** A driven page always counts as visible, so this stands in for a switch of tabs. */
export function setHidden(page: Page, hidden: boolean): Promise<void> {
  return page.evaluate((hidden) => {
    const value = hidden ? 'hidden' : 'visible';
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

declare global {
  interface Window {
    showing?: Promise<void>;
  }
}

/** Chromium forgets a notification if the list is read while it is being put up, so note when. */
export function watchNotifications(page: Page): Promise<unknown> {
  return page.addInitScript(() => {
    const { prototype } = ServiceWorkerRegistration;
    const { showNotification } = prototype;
    prototype.showNotification = function (...args) {
      return (window.showing = showNotification.apply(this, args));
    };
  });
}

/** The notifications that the browser itself is showing. Needs `watchNotifications`. */
export function notifications(page: Page): Promise<{ text: string; silent: boolean }[]> {
  return page.evaluate(async () => {
    const worker = await navigator.serviceWorker.getRegistration();
    await window.showing;
    const shown = (await worker?.getNotifications()) ?? [];
    return shown.map(({ title, body, silent }) => ({
      text: `${title}: ${body}`,
      silent: !!silent,
    }));
  });
}

/** Notifications lie outside the page, so this hands the service worker the event of a tap. */
export async function tapNotification(page: Page): Promise<void> {
  const context = page.context();
  const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
  await worker.evaluate(`self.registration.getNotifications().then(([notification]) => {
    const tap = new NotificationEvent('notificationclick', { notification });
    // Only a real tap may keep the worker alive, or focus a window.
    tap.waitUntil = (work) => work.catch(() => {});
    self.dispatchEvent(tap);
  })`);
}
