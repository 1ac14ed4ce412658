import { execFileSync } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtempDisposableSync, readFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createServer as createTlsServer,
  getCACertificates,
  setDefaultCACertificates,
} from 'node:tls';
import { describe, expect, onTestFinished, test } from 'vitest';
import { hasCoturn, startCoturn } from '../../e2e/support/coturn';
import { FaultProxy } from '../testing/faultProxy';
import { freePort } from '../testing/freePort';
import { probeRelay } from './probe';

const secret = 'a secret for tests';
const at = (port, transport = 'udp') => `turn:127.0.0.1:${port}?transport=${transport}`;

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

describe.runIf(hasCoturn)('against coturn', () => {
  test('a working relay passes over UDP and TCP, and a wrong secret is named', async () => {
    await using coturn = await startCoturn({ secret });
    for (const transport of ['udp', 'tcp']) {
      expect(await probeRelay(at(coturn.port, transport), secret)).toBeNull();
      expect(await probeRelay(at(coturn.port, transport), 'another')).toContain('TURN_SECRET');
    }
  });

  test('a few lost packets are no fault', async () => {
    await using coturn = await startCoturn({ secret });
    await using network = await FaultProxy.start({ port: 0, turnPort: coturn.port });
    network.degrade({ loss: { percent: 15, run: 1 } });
    expect(await probeRelay(network.turnUrl, secret, { timeoutMs: 20_000 })).toBeNull();
  });

  test.each([
    ['denied-peer-ip=0.0.0.0-255.255.255.255', 'allowed-peer-ip'],
    ['total-quota=1', 'total-quota'],
  ])('%s is named', async (setting, advice) => {
    await using coturn = await startCoturn({ secret, more: [setting] });
    expect(await probeRelay(at(coturn.port), secret)).toContain(advice);
  });

  test('a relay that allocates but carries nothing is a fault', async () => {
    await using coturn = await startCoturn({ secret });
    await using network = await FaultProxy.start({ port: 0, turnPort: coturn.port });
    const SEND_INDICATION = 0x0016;
    network.onOffered = (_, packet) => packet.readUInt16BE() === SEND_INDICATION && network.cut();
    expect(await probeRelay(network.turnUrl, secret)).toContain('a packet did not get');
  });

  test('TLS needs a certificate that is trusted', async () => {
    await using coturn = await startCoturn({ secret });
    using folder = mkdtempDisposableSync(join(tmpdir(), 'certificate-'));
    const request = 'req -x509 -newkey rsa:2048 -nodes -keyout key -out cert -subj /CN=localhost';
    execFileSync('openssl', request.split(' '), { cwd: folder.path, stdio: 'ignore' });
    const [key, cert] = ['key', 'cert'].map((name) =>
      readFileSync(join(folder.path, name), 'utf8'),
    );
    const port = await listen(
      createTlsServer({ key, cert }, (client) => {
        const relay = connect(coturn.port, '127.0.0.1').on('error', () => {});
        client
          .on('error', () => {})
          .pipe(relay)
          .pipe(client);
      }),
    );
    const url = `turns:localhost:${port}?transport=tcp`;
    expect(await probeRelay(url, secret)).toContain('TLS certificate');

    const trusted = getCACertificates();
    onTestFinished(() => setDefaultCACertificates(trusted));
    setDefaultCACertificates([cert]);
    expect(await probeRelay(url, secret)).toBeNull();
  });
});

test('a closed port, a silent one and another kind of server are faults', async () => {
  const closed = await freePort();
  for (const transport of ['udp', 'tcp'])
    expect(await probeRelay(at(closed, transport), secret)).toContain('nothing listens');

  await using silent = createSocket('udp4');
  await once(silent.bind(0, '127.0.0.1'), 'listening');
  const web = await listen(
    createServer((client) =>
      client.on('error', () => {}).write('HTTP/1.1 400 Bad Request\r\n\r\n'),
    ),
  );
  for (const url of [at(silent.address().port), at(web, 'tcp')])
    expect(await probeRelay(url, secret, { timeoutMs: 300 })).toContain('does not answer');
});
