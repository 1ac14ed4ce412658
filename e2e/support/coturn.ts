import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../server/testing/freePort';

export const hasCoturn = !spawnSync('turnserver', ['--version']).error;

export interface Coturn extends AsyncDisposable {
  port: number;
  pid: number;
  /** The settings that lead a server to it. */
  env: { TURN_URLS: string; TURN_SECRET: string };
}

function answers(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export interface CoturnOptions {
  port?: number;
  secret?: string;
  /** Further settings, such as `user-quota=2`. */
  more?: string[];
}

/** The production relay, on loopback. */
export async function startCoturn(given: CoturnOptions = {}): Promise<Coturn> {
  const { port = await freePort(), secret = randomUUID(), more = [] } = given;
  const folder = await mkdtemp(join(tmpdir(), 'coturn-'));
  const options = `listening-ip=127.0.0.1 relay-ip=127.0.0.1 listening-port=${port} realm=local
    use-auth-secret allow-loopback-peers no-cli no-tls no-dtls
    log-file=stdout pidfile=pid db=db`;
  const flags = [...options.split(/\s+/), `static-auth-secret=${secret}`, ...more].map(
    (option) => `--${option}`,
  );
  const child = spawn('turnserver', ['-n', ...flags], { cwd: folder, stdio: 'ignore' });
  const exited = once(child, 'exit');
  while (!(await answers(port))) {
    if (child.exitCode !== null) throw new Error('coturn did not start.');
    await sleep(50);
  }
  return {
    port,
    pid: child.pid as number,
    env: { TURN_URLS: `turn:127.0.0.1:${port}?transport=udp`, TURN_SECRET: secret },
    async [Symbol.asyncDispose]() {
      child.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
