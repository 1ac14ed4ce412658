import { LEGAL_PAGES } from '@voicematch/protocol';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { serverForTest } from '../../testing/serverForTest';

function folderWith(name, content) {
  const LEGAL_DIR = mkdtempSync(join(tmpdir(), 'voicematch-'));
  onTestFinished(() => rmSync(LEGAL_DIR, { recursive: true }));
  writeFileSync(join(LEGAL_DIR, name), content);
  return { LEGAL_DIR };
}

test('each public page names the operator and the contact, as text', async () => {
  const env = {
    OPERATOR_NAME: '<b>Smith</b> & *Sons*',
    OPERATOR_CONTACT: 'first_last@example.com',
  };
  const server = await serverForTest({ env });
  for (const name of LEGAL_PAGES) {
    const { body } = await server.request(`GET /legal/${name}`);
    expect(body).toContain('&lt;b&gt;Smith&lt;/b&gt; &amp; *Sons*');
    expect(body.replace(/<.*?>/g, '')).toContain(' first_last@example.com');
    expect(body).not.toMatch(/<script|\{\{|mailto:last@/);
  }
  expect((await server.request('GET /terms')).body.summary).toHaveLength(5);
});

test('the privacy notice says when friends may connect directly', async () => {
  const server = await serverForTest();
  const notice = async () => (await server.request('GET /legal/privacy')).body;
  expect(await notice()).not.toContain('connect directly');
  await server.restart({ DIRECT_FRIEND_CALLS: 'true' });
  expect(await notice()).toContain('connect directly');
});

test('the version follows the text, however it is saved, and every version stays readable', async () => {
  const server = await serverForTest();
  const current = async () => (await server.request('GET /terms')).body;
  const shipped = await current();
  await server.restart(folderWith('terms.md', '# Our terms\n\nBe kind to {{operator}}.\n'));
  const own = await current();
  expect(own.version).not.toBe(shipped.version);
  await server.restart(
    folderWith('Terms.MD', '\uFEFF# Our terms \r\n\r\nBe\u00A0kind to {{ Operator }}.'),
  );
  expect((await current()).version).toBe(own.version);

  expect((await server.request(`GET ${own.url}`)).body).toMatch(/Be\skind to the operator/);
  expect((await server.request(`GET ${shipped.url}`)).body).toContain('No abuse');
  expect((await server.request('GET /legal/terms/%00')).status).toBe(404);
});

test.each([
  ['terms-of-use.md', 'Terms', 'which is not one of terms.md'],
  ['terms.md', ' \n', 'is empty'],
  ['privacy.md', 'Ask {{owner}}', 'has {{owner}}'],
  ['terms.md', Buffer.from('Café', 'latin1'), 'as UTF-8'],
])('a faulty %s stops the server at boot (%#)', async (name, content, message) => {
  const server = await serverForTest();
  await expect(server.restart(folderWith(name, content))).rejects.toThrow(message);
});
