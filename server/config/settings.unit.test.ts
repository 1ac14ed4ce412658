import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { describeSettings, welcome } from '../cli/announce';
import { readEnvironment } from './envFile';
import { findLanAddress } from './lanAddress';
import { readSettings } from './settings';
import { settingsSchema } from './settingsSchema';

const production = {
  PUBLIC_URL: 'https://voice.example.com',
  OPERATOR_NAME: 'Example Ltd',
  OPERATOR_CONTACT: 'help@example.com',
  TURN_URLS: 'turn:relay.example.com:3478?transport=udp',
  TURN_SECRET: 'a secret of some length',
};

/** The first word of each line of the refusal. */
function blamed(env) {
  try {
    readSettings(env);
    return [];
  } catch (error) {
    return error.message.split('\n').map((line) => line.split(' ')[0]);
  }
}

function fromFile(content, own = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'voicematch-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, '.env'), content);
  return readEnvironment(join(folder, '.env'), own);
}

describe('a trial', () => {
  test('is the default: on loopback, with its own relay and test purchases', () => {
    expect(readSettings({ PORT: '', PUBLIC_URL: ' ' })).toMatchObject({
      host: '127.0.0.1',
      port: 4000,
      turnPort: 3478,
      database: { kind: 'sqlite', file: join('data', 'voicematch.sqlite') },
      signupsPerHour: 30,
      trustProxy: [],
      testPurchases: true,
      directFriendCalls: false,
      turnUrls: undefined,
      lanAddress: undefined,
      metrics: undefined,
    });
  });

  test('tells phones the address of a real network', () => {
    const on = (address, internal = false) => [{ address, internal, family: 'IPv4' }];
    const interfaces = {
      lo: on('127.0.0.1', true),
      docker0: on('172.17.0.1'),
      eth0: on('169.254.3.3'),
      wlan0: on('192.0.2.20'),
    };
    expect(findLanAddress(interfaces)).toBe('192.0.2.20');
    const settings = readSettings({ HOST: '0.0.0.0', LAN_ADDRESS: '192.0.2.7' });
    expect(welcome(settings, 4000)).toContain('http://192.0.2.7:4000');
  });
});

describe('production', () => {
  test('refuses test purchases unless they are turned on', () => {
    expect(readSettings(production).testPurchases).toBe(false);
    expect(readSettings({ ...production, TEST_PURCHASES: 'Yes' }).testPurchases).toBe(true);
  });

  test('names everything that is missing, at once', () => {
    expect(blamed({ PUBLIC_URL: 'http://voice.example.com' })).toEqual([
      'PUBLIC_URL',
      'OPERATOR_NAME',
      'OPERATOR_CONTACT',
      'TURN_URLS',
      'TURN_SECRET',
    ]);
  });

  test.each([
    ['PUBLIC_URL', 'https://example.com/voice'],
    ['PUBLIC_URL', 'voice.example.com'],
    ['PORT', '40O0'],
    ['PORT', '70000'],
    ['HOST', 'my computer'],
    ['DATABASE_URL', 'mysql://db/voice'],
    ['DATABASE_URL', ':memory:'],
    ['TURN_URLS', 'turn://relay.example.com, stun:relay.example.com'],
    ['TURN_SECRET', 'short'],
    ['TRUST_PROXY', 'true'],
    ['SIGNUPS_PER_HOUR', '1,000'],
    ['EARLY_CONNECT', 'web,windows'],
    ['DIRECT_FRIEND_CALLS', 'maybe'],
    ['LEGAL_DIR', 'no-such-folder'],
    ['WORD_LIST_FILE', '.'],
    ['LOG_LEVEL', 'loud'],
    ['DEV_ORIGIN', 'http://localhost:8081'],
  ])('%s=%s gets one line that names it', (name, value) => {
    expect(blamed({ ...production, [name]: value })).toEqual([name]);
  });

  test('takes values as people type them', () => {
    const typed = { PUBLIC_URL: ' HTTPS://Voice.Example.com/ ', TRUST_PROXY: '::1, 10.0.0.0/8,' };
    expect(readSettings({ ...production, ...typed, EARLY_CONNECT: 'Web iOS' })).toMatchObject({
      publicUrl: 'https://voice.example.com',
      trustProxy: ['::1', '10.0.0.0/8'],
      earlyConnect: expect.toSatisfy((list) => list.toSorted().join() === 'ios,web'),
    });
    expect(readSettings({ EARLY_CONNECT: 'none' }).earlyConnect).toEqual([]);
  });

  test('prints no secret', () => {
    const DATABASE_URL = 'postgres://voice:hunter2@db.example.com/voice?password=hunter2';
    const shown = describeSettings(readSettings({ ...production, DATABASE_URL }));
    expect(shown).toContain('db.example.com/voice');
    expect(shown).not.toMatch(/hunter2|a secret/);
  });
});

describe('a settings file', () => {
  const plain = 'PORT=5000\nOPERATOR_NAME=Café Zoë\nTURN_SECRET="a#b=c"\n';

  test.each([
    ['plain', plain],
    ['from Notepad', `\uFEFF${plain.replaceAll('\n', '\r\n')}`],
    ['from PowerShell', Buffer.from(`\uFEFF${plain}`, 'utf16le')],
    [
      'loosely typed',
      `# Ours\n\n export port = 5000 # web\nOPERATOR_NAME='Café Zoë' \nTURN_SECRET='a#b=c' # x`,
    ],
  ])('is read when %s', (_, content) => {
    expect(fromFile(content)).toEqual({
      PORT: '5000',
      OPERATOR_NAME: 'Café Zoë',
      TURN_SECRET: 'a#b=c',
    });
  });

  test('gives way to the environment', () => {
    expect(fromFile(plain, { PORT: '6000' }).PORT).toBe('6000');
  });

  test.each([
    ['PORT: 5000', 'write it as NAME=value'],
    ['PUBLC_URL=https://voice.example.com', 'PUBLC_URL is not a setting'],
    ['TURN_SECRET=abc#def', 'put TURN_SECRET in quotes'],
    ['OPERATOR_NAME="Example', 'OPERATOR_NAME needs a matching pair'],
    ['OPERATOR_NAME="Club "Example""', 'OPERATOR_NAME holds a quote'],
    ['OPERATOR_NAME=“Example”', 'OPERATOR_NAME needs a matching pair'],
    [Buffer.from('OPERATOR_NAME=Café', 'latin1'), 'save the file as UTF-8'],
  ])('with %s is refused, not misread', (content, advice) => {
    expect(() => fromFile(content)).toThrow(`line 1: ${advice}`);
  });
});

test('the manual lists every setting', () => {
  const manual = readFileSync(join(import.meta.dirname, '../../docs/settings.md'), 'utf8');
  expect(
    Object.keys(settingsSchema.shape).filter((name) => !manual.includes(`| \`${name}\``)),
  ).toEqual([]);
});
