import type { Page } from '@playwright/test';

/** Tells the page that it has gone from Wi-Fi to cellular, or back, as Chrome on Android does. */
export function announceNewNetwork(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { connection } = navigator as unknown as { connection: EventTarget & { type?: string } };
    const value = connection.type === 'cellular' ? 'wifi' : 'cellular';
    Object.defineProperty(connection, 'type', { value, configurable: true });
    connection.dispatchEvent(new Event('change'));
  });
}
