import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';

const SCHEMES = ['dark', 'light'] as const;
const PHONES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

async function showIn(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await document.fonts.ready;
    // The change is announced in one frame, rendered by the next, and laid out in a third.
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
}

/** Checks what is on screen against WCAG 2.2 AA, in light and dark. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const scheme of SCHEMES) {
    await showIn(page, scheme);
    // Retried, because a control that is fading in has too little contrast for a moment.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page })
        // One pass in the page itself; the other mode opens a second page for each check.
        .setLegacyMode()
        .options({
          iframes: false,
          runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
        })
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
      expect(found, `axe, in ${scheme}`).toEqual([]);
    }).toPass({ timeout: 15_000 });
  }
}

/** If `SCREENSHOTS` names a folder, saves the screen there at two sizes, in light and dark. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  for (const size of PHONES) {
    await page.setViewportSize(size);
    // Lets a sheet slide to its new place.
    await page.waitForTimeout(500);
    for (const scheme of SCHEMES) {
      await showIn(page, scheme);
      await page.screenshot({ path: join(folder, `${name}-${size.width}-${scheme}.png`) });
    }
  }
}

export async function checkScreen(page: Page, name: string): Promise<void> {
  await screenshot(page, name);
  await expectAccessible(page);
}
