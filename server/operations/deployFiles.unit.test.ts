// These read the files in deploy/, and send nothing anywhere.
import { readFileSync } from 'node:fs';
import { BlockList, isIPv4 } from 'node:net';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readEnvironment } from '../config/envFile';
import { readSettings } from '../config/settings';

const pathOf = (name) => join(import.meta.dirname, '../../deploy', name);
const read = (name) => readFileSync(pathOf(name), 'utf8');

const coturn = read('turnserver.conf')
  .split('\n')
  .filter((line) => line && !line.startsWith('#'))
  .map((line) => line.split('='));
const option = (name) => coturn.filter(([key]) => key === name).map(([, value = true]) => value);

const example = readEnvironment(pathOf('production.env'), {});
const filledIn = () =>
  readSettings({
    ...example,
    OPERATOR_NAME: 'Example Ltd',
    OPERATOR_CONTACT: 'help@example.com',
    TURN_SECRET: 'a secret of some length',
  });

const familyOf = (address) => (isIPv4(address) ? 'ipv4' : 'ipv6');

test('the relay denies every peer but itself, in IPv4 and IPv6', () => {
  const denied = new BlockList();
  for (const [first, last] of option('denied-peer-ip').map((range) => range.split('-'))) {
    denied.addRange(first, last, familyOf(first));
  }
  const peers = `0.0.0.0 10.0.0.1 127.0.0.1 169.254.0.1 198.51.100.1 255.255.255.255
    :: ::1 ::ffff:10.0.0.1 64:ff9b::a00:1 2001:db8::1 fd00::1 fe80::1 ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff`;
  expect(peers.split(/\s+/).filter((peer) => !denied.check(peer, familyOf(peer)))).toEqual([]);
  expect(option('relay-ip')).toHaveLength(1);
  expect(option('allowed-peer-ip')).toEqual(option('relay-ip'));
  expect(option('allow-loopback-peers')).toEqual([]);
});

test('the relay asks for credentials, has quotas and has no console', () => {
  for (const name of ['use-auth-secret', 'no-tcp-relay', 'no-cli'])
    expect(option(name)).toEqual([true]);
  for (const name of ['user-quota', 'total-quota', 'max-bps'])
    expect(Number(option(name))).toBeGreaterThan(0);
  expect(Number(option('total-quota'))).toBeLessThanOrEqual(
    option('max-port') - option('min-port'),
  );
});

test('the example settings offer the UDP, TCP and TLS ports that the relay listens on', () => {
  expect(filledIn().turnUrls).toEqual([
    `turn:${option('realm')}:${option('listening-port')}?transport=udp`,
    `turn:${option('realm')}:${option('listening-port')}?transport=tcp`,
    `turns:${option('realm')}:${option('tls-listening-port')}?transport=tcp`,
  ]);
  expect(['no-udp', 'no-tcp', 'no-tls'].flatMap(option)).toEqual([]);
});

test('the example settings agree with the proxy and the unit, and are refused as they come', () => {
  const { publicUrl, host, port } = filledIn();
  expect(read('Caddyfile')).toContain(`${new URL(publicUrl).host} {`);
  expect(read('Caddyfile')).toContain(`reverse_proxy ${host}:${port}`);
  expect(example.DATA_DIR).toBe(
    `/var/lib/${/^StateDirectory=(.*)/m.exec(read('voicematch.service'))[1]}`,
  );
  expect(() => readSettings(example)).toThrow('TURN_SECRET is needed');
});

test("the manual's commands name files that are shipped, and examples that those files hold", () => {
  const commands = read('../docs/deployment.md').replaceAll('\\\n', '').split('\n');
  const uses = commands.filter((line) => line.includes('"$DEPLOY/'));
  expect(uses).toHaveLength(5);
  for (const line of uses) {
    const file = read(/\$DEPLOY\/([\w.]+)/.exec(line)[1]);
    for (const [, example] of line.matchAll(/\bs\/\^?([^/]+)\//g)) expect(file).toContain(example);
  }
});
