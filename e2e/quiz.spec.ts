// "check N" is an acceptance check from the list in docs/development.md.
import { PERSONALITIES, STATEMENTS } from '@voicematch/protocol';
import { button, checkScreen, expect, openTab, takeQuiz, test } from './support';

test('check 3: the quiz gives the computed type, and Profile shows it', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await server.member({ type: null }) });
  await takeQuiz(page, 'ENFP');

  await expect(page.getByRole('heading', { name: 'ENFP' })).toBeVisible();
  await expect(page.getByText(PERSONALITIES.ENFP.description)).toBeVisible();
  for (const pole of ['Outgoing', 'Imaginative', 'Heart-led', 'Spontaneous']) {
    await expect(page.getByRole('img', { name: `${pole}, 100%` })).toBeVisible();
  }
  await checkScreen(page, 'quiz-result');

  await button(page, 'Start matching').click();
  await openTab(page, 'Profile');
  await expect(page.getByText('ENFP', { exact: true }).last()).toBeVisible();
  await expect(page.getByText(PERSONALITIES.ENFP.title, { exact: true }).last()).toBeVisible();
});

test('the quiz works by keyboard, and going back keeps the answer', async ({ server, openApp }) => {
  const page = await openApp({ account: await server.member({ type: null }) });
  const agree = page.getByRole('radio', { name: 'Agree', exact: true });
  await expect(button(page, 'Continue')).toBeDisabled();
  await agree.press('Space');
  await checkScreen(page, 'quiz');

  await button(page, 'Continue').press('Enter');
  await expect(page.getByRole('heading')).toHaveText(STATEMENTS[1]?.text ?? '');
  await expect(agree).not.toBeChecked();
  await button(page, 'Previous').press('Enter');
  await expect(agree).toBeChecked();
});

test('a retake survives a failed save, replaces the type and keeps the past', async ({
  openMember,
}) => {
  const { page, request } = await openMember();
  await request('POST /me/quiz', { answers: STATEMENTS.map(() => 3) });
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Retake the quiz' }).click();
  await page.route('**/me/quiz', (route) => route.abort(), { times: 1 });
  await takeQuiz(page, 'ISTP');
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');

  await button(page, 'See my type').click();
  await expect(page.getByRole('heading', { name: 'ISTP' })).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText(PERSONALITIES.ISTP.title, { exact: true }).last()).toBeVisible();

  await page.getByRole('button', { name: 'Your results' }).click();
  await expect(page.getByRole('button', { name: /ISTP|ESTJ/ })).toHaveText([/ISTP/, /ESTJ/]);
  await checkScreen(page, 'quiz-past');
  await page.getByRole('button', { name: 'ESTJ' }).click();
  await expect(page.getByRole('img', { name: 'Outgoing, 50%' })).toBeVisible();
});
