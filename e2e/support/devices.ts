import { expect, type Locator, type Page } from '@playwright/test';

declare global {
  interface Window {
    /** The name of the error that opening the microphone fails with, if it does. */
    microphoneError: string | null;
    wakeLocks: WakeLockSentinel[];
  }
}

/** Call before the app loads. Lets a test take the microphone away, and see the page's wake locks. */
export async function controlDevices(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.microphoneError = null;
    window.wakeLocks = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (!window.microphoneError) return open(constraints);
      // A real device takes a while to fail, by which time the server has had the member's Call.
      await new Promise((resolve) => setTimeout(resolve, 200));
      throw new DOMException('', window.microphoneError ?? '');
    };
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    navigator.wakeLock.request = async (type) => {
      const lock = await request(type);
      window.wakeLocks.push(lock);
      return lock;
    };
  });
}

export async function setMicrophoneError(page: Page, name: string | null): Promise<void> {
  await page.evaluate((name) => void (window.microphoneError = name), name);
}

/** Needs `watchMedia` too. */
export async function unplugMicrophone(page: Page): Promise<void> {
  await setMicrophoneError(page, 'NotFoundError');
  await page.evaluate(() => {
    const track = window.media.microphones.at(-1);
    track?.stop();
    track?.dispatchEvent(new Event('ended'));
  });
}

export function heldWakeLocks(page: Page): Promise<number> {
  return page.evaluate(() => window.wakeLocks.filter(({ released }) => !released).length);
}

/** Taps a control, and the same spot again as soon as the control has gone. That must hit nothing. */
export async function doubleTap(control: Locator): Promise<void> {
  await expect(control).toBeEnabled();
  const secondTap = await control.evaluateHandle((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const done = new Promise<string | null | undefined>((resolve) => {
      const look = (): void => {
        if (element.isConnected) return void requestAnimationFrame(look);
        const target = document.elementFromPoint(x + width / 2, y + height / 2);
        target?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
        resolve(target?.getAttribute('data-testid'));
      };
      look();
    });
    return { done };
  });
  await control.click();
  expect(await secondTap.evaluate(({ done }) => done)).toBe('tap-shield');
}
