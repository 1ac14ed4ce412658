import type { Locator, Page } from '@playwright/test';
import { DAY, type TypeCode } from '@voicematch/protocol';
import { answersFor } from '../../server/testing/quizAnswers';
import { PASSWORD } from '../../server/testing/signUp';

export { PASSWORD };

const SCALE = ['Strongly disagree', 'Disagree', 'In between', 'Agree', 'Strongly agree'];

export function button(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(
  page: Page,
  name: 'Match' | 'Board' | 'Friends' | 'Profile',
): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** The next write to `url` reaches the server, and its reply never comes back. */
export async function loseNextReply(page: Page, url: string): Promise<void> {
  let lost = false;
  await page.route(url, async (route) => {
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

/** From Welcome. */
export async function signIn(page: Page, username: string, password = PASSWORD): Promise<void> {
  await button(page, 'Sign in').click();
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Continue').click();
}

/** From Profile Setup to the quiz. */
export async function setUpProfile(page: Page, nickname: string, gender = 'Other'): Promise<void> {
  await page.getByLabel('Nickname').fill(nickname);
  await page.getByRole('radio', { name: gender, exact: true }).click();
  await button(page, 'Continue').click();
}

/** From the first statement to the result. */
export async function takeQuiz(page: Page, type: TypeCode): Promise<void> {
  const answers = answersFor(type);
  for (const [index, answer] of answers.entries()) {
    await page.getByText(`${index + 1} of ${answers.length}`, { exact: true }).waitFor();
    await page.getByRole('radio', { name: SCALE[answer - 1], exact: true }).click();
  }
}

/** From a new member's result to the tabs, putting the recovery code off. */
export async function leaveFirstResult(page: Page): Promise<void> {
  await button(page, 'Continue').click();
  await button(page, 'Not now').click();
}

/** The birth date of someone who turned `age` about half a year ago. */
export const bornAged = (age: number): string =>
  new Date(Date.now() - (age + 0.5) * 365.25 * DAY).toISOString().slice(0, 10);

export async function enterBirthDate(page: Page, date: string): Promise<void> {
  const [year = '', month = '', day = ''] = date.split('-');
  await page.getByLabel('Day').fill(day);
  await page.getByLabel('Month').selectOption(String(Number(month)));
  await page.getByLabel('Year').fill(year);
}

export const agreeBox = (page: Page): Locator => page.getByRole('checkbox', { name: 'I agree' });

/** From Age & Terms to Profile Setup. */
export async function passAgeAndTerms(page: Page): Promise<void> {
  await enterBirthDate(page, '1990-05-04');
  await agreeBox(page).click();
  await button(page, 'Continue').click();
}
