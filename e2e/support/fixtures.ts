import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { builtCommand, switchboardOf } from '../../server/testing/commandLine';
import type { Traits } from '../../server/testing/seed';
import {
  TestServer,
  type TestMember,
  type TestServerOptions,
} from '../../server/testing/testServer';
import { testChromiumOptions } from './chromium';
import { signedIn, type Account } from './session';
import { toneWav } from './tone';

const webDir = process.env.WEB_DIR ?? join(import.meta.dirname, '../../dist/web');

export interface DeviceOptions {
  /** Starts a browser of its own, whose microphone plays this pitch in hertz. */
  tone?: number;
  /** Where to load the app from, such as a proxy in front of the server. */
  url?: string;
  /** Runs before the app loads, to add routes or scripts. */
  prepare?: (page: Page) => Promise<unknown>;
  /** For example `{permissions: []}`, which withholds the microphone. */
  context?: BrowserContextOptions;
}

export interface Person extends TestMember {
  page: Page;
}

interface Fixtures {
  /** Set with `test.use`. */
  serverOptions: TestServerOptions;
  /** The real server, new for each test, serving the web build. */
  server: TestServer;
  /** Opens the app on a new device: at Welcome, or signed in to `account`. */
  openApp(options?: DeviceOptions & { account?: Account }): Promise<Page>;
  /** Seeds a member and opens the app as them, at the tabs. */
  openMember(traits?: Traits, options?: DeviceOptions): Promise<Person>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    if (!existsSync(webDir)) throw new Error('Build the app first: npm run build');
    const server = await TestServer.start({
      ...serverOptions,
      settings: {
        webDir,
        switchboardScript: switchboardOf(builtCommand),
        ...serverOptions.settings,
      },
    });
    await use(server);
    await server.close();
  },

  openApp: async ({ server, browser: sharedBrowser, playwright }, use, testInfo) => {
    const opened = new AsyncDisposableStack();
    const crashes: Error[] = [];

    await use(async ({ tone, url = server.url, prepare, context: options, account } = {}) => {
      let browser = sharedBrowser;
      if (tone) {
        const file = testInfo.outputPath(`${tone}.wav`);
        await writeFile(file, toneWav(tone));
        browser = opened.use(await playwright.chromium.launch(testChromiumOptions(file)));
      }
      const context = await browser.newContext({
        permissions: ['microphone'],
        ...(account && signedIn(url, account)),
        ...options,
      });
      opened.use(context).on('weberror', (crash) => crashes.push(crash.error()));
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(url);
      return page;
    });

    await opened.disposeAsync();
    expect(crashes, 'errors that the app left uncaught').toEqual([]);
  },

  openMember: async ({ server, openApp }, use) => {
    await use(async (traits, options) => {
      const account = await server.member(traits);
      const page = await openApp({ ...options, account });
      await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
      // A test that takes the server away next would otherwise break the icon font's download.
      await expect
        .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
        .toContain('loaded');
      return { ...account, page };
    });
  },
});
