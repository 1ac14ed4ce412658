// "check N" is an acceptance check from the list in docs/development.md.
import { PERSONALITIES, STATEMENTS } from '@voicematch/protocol';
import {
  button,
  checkScreen,
  expect,
  leaveFirstResult,
  loseNextReply,
  openTab,
  screenshot,
  takeQuiz,
  test,
} from './support';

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

  await leaveFirstResult(page);
  await openTab(page, 'Profile');
  await expect(page.getByText('ENFP', { exact: true }).last()).toBeVisible();
  await expect(page.getByText(PERSONALITIES.ENFP.title, { exact: true }).last()).toBeVisible();
});

test('a choice advances the quiz once, and answers outlast going back and a restart', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await server.member({ type: null }) });
  const agree = page.getByRole('radio', { name: 'Agree', exact: true });
  const expectStatement = (index) =>
    expect(page.getByRole('heading')).toHaveText(STATEMENTS[index].text);
  await expect(button(page, 'Next')).toBeDisabled();
  await agree.press('Space');
  await expectStatement(1);
  await expect(agree).not.toBeChecked();
  await agree.dblclick();
  await expectStatement(2);

  await page.reload();
  await expectStatement(2);
  await expect(agree).not.toBeChecked();
  await button(page, 'Previous').press('Enter');
  await expect(agree).toBeChecked();
  await checkScreen(page, 'quiz');
  await button(page, 'Next').click();
  await expectStatement(2);

  await button(page, 'Start over').click();
  await button(page, 'Clear answers').click();
  await expectStatement(0);
  await expect(agree).not.toBeChecked();
});

test('a retake whose reply is lost stores one result, and earlier ones are dated', async ({
  server,
  openMember,
}) => {
  const { page, request } = await openMember();
  await request('POST /me/quiz', { answers: STATEMENTS.map(() => 3) });
  server.clock.advance(1000);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Retake the quiz' }).click();
  await loseNextReply(page, '**/me/quiz');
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
  await expect(page.getByText(/^Earlier result · .*\d{4}$/)).toBeVisible();
  await screenshot(page, 'quiz-earlier');
});
