// Runs the server and the app's bundler, each reloading on change. Arguments go to the server.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { readEnvironment } from '../server/config/envFile';
import { readSettings } from '../server/config/settings';
import { environment, root } from './run';

const appPort = process.env.RCT_METRO_PORT ?? '8081';
const serverArguments = process.argv.slice(2);
const lan = serverArguments.includes('--lan');
const { port, lanAddress } = readSettings({
  ...readEnvironment(),
  ...(lan && { HOST: '0.0.0.0' }),
});
const expo = createRequire(join(root, 'mobile/package.json')).resolve('expo/bin/cli');

const children = [
  spawn(
    process.execPath,
    [
      '--watch',
      '--watch-preserve-output',
      '--import=tsx',
      'server/cli/main.ts',
      ...serverArguments,
    ],
    {
      cwd: root,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: environment({ DEV_ORIGIN: `http://localhost:${appPort}` }),
    },
  ),
  spawn(process.execPath, [expo, 'start', '--port', appPort, lan ? '--lan' : '--localhost'], {
    cwd: join(root, 'mobile'),
    stdio: 'inherit',
    env: environment({
      EXPO_PUBLIC_SERVER_URL: `http://${lanAddress ?? 'localhost'}:${port}`,
    }),
  }),
];

const stop = (): void => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stop);
process.on('SIGINT', stop).on('SIGTERM', stop);
