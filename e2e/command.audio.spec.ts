// The built `voicematch` command, as someone who has just installed it meets it.
import { built, spawnServer } from '../server/testing/commandLine';
import { createTestDatabase } from '../server/testing/testDatabase';
import {
  bothCall,
  button,
  expect,
  expectToHear,
  leaveFirstResult,
  meet,
  passAgeAndTerms,
  setUpProfile,
  signIn,
  takeQuiz,
  test,
  watchMedia,
} from './support';

const program = process.env.VOICEMATCH_COMMAND ? [process.env.VOICEMATCH_COMMAND] : built;

test('two strangers register and hear each other, and are still there after a restart', async ({
  openApp,
}) => {
  test.slow();
  const stack = new AsyncDisposableStack();
  const { env } = stack.adopt(await createTestDatabase(false), ({ drop }) => drop());
  const start = async (more) =>
    stack.adopt(await spawnServer({ program, env: { ...env, ...more } }), ({ stop }) => stop());
  try {
    const first = await start();
    const blocked = [];
    const arrive = async (nickname, tone) => {
      const page = await openApp({ url: first.url, tone, prepare: (page) => watchMedia(page) });
      page.on(
        'console',
        (entry) => /Content Security Policy/i.test(entry.text()) && blocked.push(entry.text()),
      );
      await signIn(page, `${nickname}-login`);
      await passAgeAndTerms(page);
      await setUpProfile(page, nickname);
      await takeQuiz(page, 'ENFP');
      await leaveFirstResult(page);
      return { page, nickname };
    };
    const [ada, ben] = [await arrive('Ada', 440), await arrive('Ben', 880)];
    await meet(ada, ben);
    await bothCall(ada, ben);
    await expectToHear(ada.page, 880);
    await expectToHear(ben.page, 440);
    await button(ada.page, 'Hang up').click();
    expect(blocked).toEqual([]);

    expect(await first.stop('SIGINT')).toMatchObject({ code: 0, stderr: '' });
    const page = await openApp({ url: (await start()).url });
    await signIn(page, 'ada-login');
    await expect(page.getByRole('tab', { name: 'Match' })).toBeVisible();
  } finally {
    await stack.disposeAsync();
  }
});
