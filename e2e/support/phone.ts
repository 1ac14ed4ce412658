import type { Page } from '@playwright/test';
import { build, type Plugin } from 'esbuild';
import { join } from 'node:path';

const mobile = join(import.meta.dirname, '../../mobile');

/** The adapters of a call, which take their phone side. All the others keep their web side. */
const CALL_ADAPTERS = /\/(audioSession|foregroundService|microphone|webrtc)$/;

const phoneSide: Plugin = {
  name: 'phone side',
  setup({ onResolve, onLoad }) {
    const standIn = (file: string) => () => ({ path: join(mobile, 'testing/native', file) });
    onResolve({ filter: CALL_ADAPTERS }, ({ path, resolveDir }) => ({
      path: join(resolveDir, `${path}.ts`),
    }));
    onResolve({ filter: /^react-native$/ }, standIn('reactNative.ts'));
    onResolve({ filter: /^react-native\/.*\/EventEmitter$/ }, standIn('bridge.ts'));
    // Expo's modules open the system's settings and keep the screen on, which is no part of a call.
    onResolve({ filter: /^expo-/ }, ({ path }) => ({ path, namespace: 'absent' }));
    onLoad({ filter: /./, namespace: 'absent' }, () => ({ contents: 'module.exports = {}' }));
  },
};

let bundled: Promise<string> | undefined;

async function bundle(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(mobile, 'testing/native/phoneApp.ts')],
    bundle: true,
    write: false,
    plugins: [phoneSide],
    // As Metro does, so that react-native-webrtc is read from its source.
    mainFields: ['react-native', 'browser', 'module', 'main'],
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js'],
    define: { 'process.env': '{}', global: 'window', __DEV__: 'false' },
    logLevel: 'error',
  });
  return outputFiles.map(({ text }) => text).join('');
}

/**
 * Call before the page loads. In place of the web app it then runs the phone's call code, with the
 * JavaScript of react-native-webrtc and the other call libraries, over stand-ins for their native side.
 */
export async function runAsPhone(page: Page, system: 'ios' | 'android'): Promise<void> {
  const body = `window.phoneSystem = '${system}';\n${await (bundled ??= bundle())}`;
  await page.route('**/_expo/static/js/web/index-*.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body }),
  );
}
