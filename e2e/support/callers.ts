import type { Page } from '@playwright/test';
import { expectToHear, watchMedia } from './audio';
import { FaultProxy } from '../../server/testing/faultProxy';
import { test as base, type Person } from './fixtures';

export interface Caller extends Person {
  tone: number;
  network: FaultProxy;
  /** The address that the server and the relay see. */
  address: string;
  /** Every WebSocket frame that the page has received. */
  frames: string[];
}

export interface CallerOptions {
  /** By default, those of the test's server. */
  ports?: { port: number; turnPort?: number };
  /** Runs before Ben's app loads. */
  prepareBen?: (page: Page) => Promise<unknown>;
}

/** Adds two members, each with a browser, a tone and a network of their own. */
export const test = base.extend<{
  openCallers(options?: CallerOptions): Promise<[Caller, Caller]>;
}>({
  openCallers: async ({ server, openMember }, use) => {
    const networks = new AsyncDisposableStack();
    await use(async ({ ports = server.running, prepareBen } = {}) => {
      const open = async (
        nickname: string,
        tone: number,
        address: string,
        more?: typeof prepareBen,
      ): Promise<Caller> => {
        const network = networks.use(await FaultProxy.start({ ...ports, from: address }));
        const frames: string[] = [];
        const prepare = async (page: Page): Promise<void> => {
          page.on('websocket', (socket) =>
            socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
          );
          await watchMedia(page, network.turnUrl);
          await more?.(page);
        };
        const person = await openMember({ nickname }, { tone, url: network.url, prepare });
        return { ...person, tone, network, address, frames };
      };
      return Promise.all([
        open('Ada', 440, '127.0.0.21'),
        open('Ben', 880, '127.0.0.22', prepareBen),
      ]);
    });
    await networks.disposeAsync();
  },
});

export async function expectToHearEachOther(a: Caller, b: Caller): Promise<void> {
  await Promise.all([expectToHear(a.page, b.tone), expectToHear(b.page, a.tone)]);
}
