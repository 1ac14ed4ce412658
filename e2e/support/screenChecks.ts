import { expect, type Page } from '@playwright/test';
import type axe from 'axe-core';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const RULES = {
  light: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // The schemes differ in colour alone, and these are the rules above that look at colour.
  dark: ['color-contrast', 'link-in-text-block'],
};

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

function violations(page: Page, runOnly: string[]): Promise<string[]> {
  return page.evaluate(async (runOnly) => {
    const options: axe.RunOptions = { runOnly, iframes: false, resultTypes: ['violations'] };
    const { violations } = await window.axe.run(options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
  }, runOnly);
}

/** Checks what is on screen against WCAG 2.2 AA, in light and dark. */
export async function expectAccessible(page: Page): Promise<void> {
  // axe gives no verdict on the contrast of text that something lies over.
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${AXE_SOURCE};0`);
  for (const scheme of SCHEMES) {
    await showIn(page, scheme);
    // Retried, because a control that is fading in has too little contrast for a moment.
    await expect
      .poll(() => violations(page, RULES[scheme]), { message: `axe, in ${scheme}` })
      .toEqual([]);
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
