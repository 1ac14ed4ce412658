import type { LaunchOptions } from '@playwright/test';
import { findProgram } from './programs';

/** `CHROMIUM_PATH`, or one on the `PATH`. Without either, Playwright uses its own download. */
export function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH || findProgram(['chromium', 'chromium-browser']);
}

/** Chromium heeds only the last such list, so this repeats what we need of Playwright's own. */
const DISABLED_FEATURES = [
  // The address bar's pop-ups load as pages of their own in every window, which doubles its cost.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'InitialWebUI'],
  // These use the network unasked.
  ...['MediaRouter', 'OptimizationHints', 'NetworkTimeServiceQuerying', 'PreconnectToSearch'],
  ...['AimEnabled', 'LensOverlay', 'HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable'],
  // These get in the way of driving a page.
  ...['PaintHolding', 'DestroyProfileOnBrowserClose', 'AvoidUnnecessaryBeforeUnloadCheckSync'],
  ...['ThirdPartyStoragePartitioning', 'AvoidCorsURLLoaderRestartOnRedirect'],
];

/** A browser that reaches only this computer. Its microphone plays `soundFile`, or else beeps. */
export function chromiumOptions(soundFile?: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--allow-loopback-in-peer-connection',
      '--use-fake-device-for-media-stream',
      ...(soundFile ? [`--use-file-for-fake-audio-capture=${soundFile}`] : []),
    ],
  };
}

/** The same without V8's optimising compilers, which cost a short-lived page more than they save. */
export function testChromiumOptions(soundFile?: string): LaunchOptions {
  const { args = [], ...options } = chromiumOptions(soundFile);
  const flags = '--js-flags=--no-maglev --no-turbofan --min-semi-space-size=32';
  return { ...options, args: [...args, flags] };
}
