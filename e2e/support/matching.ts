import { expect, type Page } from '@playwright/test';
import type { Person } from './fixtures';
import { button } from './steps';

export async function expectSearching(page: Page): Promise<void> {
  await expect(page.getByText('Looking for someone')).toBeVisible();
}

/** Both press Start, and each sees the other's card. */
export async function meet(a: Person, b: Person): Promise<void> {
  await button(a.page, 'Start').click();
  await button(b.page, 'Start').click();
  await expectCards(a, b);
}

export async function expectCards(a: Person, b: Person): Promise<void> {
  await expect(a.page.getByRole('heading', { name: b.nickname })).toBeVisible();
  await expect(b.page.getByRole('heading', { name: a.nickname })).toBeVisible();
}

/** From a preview: both press Call, and sound flows. */
export async function bothCall(a: Person, b: Person): Promise<void> {
  for (const { page } of [a, b]) await button(page, 'Call').click();
  for (const { page } of [a, b]) await expect(page.getByText('In a call')).toBeVisible();
}
