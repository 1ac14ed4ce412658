import { MINUTE, SECOND } from '@voicematch/protocol';
import type { Logger } from 'pino';
import type { Clock } from '../utils/clock';
import type { OpenRelay } from './open';
import { probeRelay } from './probe';

export const PROBE_EVERY_MS = MINUTE;
/** Sooner, so that calls resume shortly after a repair. */
export const PROBE_BROKEN_EVERY_MS = 10 * SECOND;

/** Keeps testing each address of the relay, and logs each change. */
export class RelayMonitor {
  /** By address: why its last test failed, or null if it passed. */
  readonly faults = new Map<string, string | null>();
  readonly #stopping = new AbortController();
  readonly #cancelNextProbe = new Map<string, () => void>();

  constructor(
    private readonly relay: OpenRelay,
    private readonly context: { clock: Clock; log: Logger },
  ) {}

  get anyAddressWorks(): boolean {
    return [...this.faults.values()].includes(null);
  }

  /** Resolves as soon as one address has passed, or all have failed. */
  start(): Promise<void> {
    return new Promise((resolve) => {
      const probes = this.relay.probeUrls.map(async (url) => {
        await this.#probe(url);
        if (this.anyAddressWorks) resolve();
      });
      void Promise.all(probes).then(() => resolve());
    });
  }

  stop(): void {
    this.#stopping.abort();
    for (const cancel of this.#cancelNextProbe.values()) cancel();
  }

  async #probe(url: string): Promise<void> {
    const { clock, log } = this.context;
    const { signal } = this.#stopping;
    const attempt = (): Promise<string | null> =>
      probeRelay(url, this.relay.access.secret, { signal });
    const before = this.faults.get(url);
    let fault = await attempt();
    // One stall, here or on the way, must not turn everyone away.
    if (fault && before === null) fault = await attempt();
    if (signal.aborted) return;

    this.faults.set(url, fault);
    if (fault !== before) {
      if (fault) log.error({ url }, `a relay address does not work: ${fault}`);
      else log.info({ url }, 'a relay address works');
    }
    const nextAt = clock.now() + (fault ? PROBE_BROKEN_EVERY_MS : PROBE_EVERY_MS);
    this.#cancelNextProbe.set(
      url,
      clock.at(nextAt, () => void this.#probe(url)),
    );
  }
}
