import type { Page } from '@playwright/test';

/** On a profile form. The browser believes `mimeType`, as it would a file's name. */
export async function choosePhoto(page: Page, mimeType: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /(Add a|Change) photo/ }).click();
  await (await chooser).setFiles({ name: 'photo', mimeType, buffer });
}
