import { expect, type Locator, type Page } from '@playwright/test';
import { button, openTab } from './steps';

/** A row of a list or a menu, by the words in its name. */
export const row = (page: Page, words: string): Locator =>
  page.getByRole('button', { name: new RegExp(words) });

export async function openFromProfile(page: Page, title: string): Promise<void> {
  await openTab(page, 'Profile');
  await row(page, `^${title}`).click();
}

/** From an open report form. */
export async function sendReport(page: Page, reason = 'Harassment'): Promise<void> {
  await page.getByRole('radio', { name: reason }).click();
  await button(page, 'Send report').click();
  await expect(button(page, 'Send report')).toBeHidden();
  await expect(page.getByText('Report sent')).toBeVisible();
}
