// Builds the server and the web app into dist/, each only if its sources have changed.
// Progress goes to standard error, which keeps the output of `npm pack` clean.
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { bundleServer } from './bundleServer';
import { root, secondsSince, succeeds } from './run';

const NOT_SOURCE = /^(node_modules|android|ios|testing|expo-env\.d\.ts)$|\.test\.tsx?$/;

function fingerprint(workspace: string): string {
  const hash = createHash('sha256').update(process.env.QUICK_BUILD ?? '');
  const files = globSync(['package*.json', 'scripts/b*.ts', `{protocol,${workspace}}/**/*.*`], {
    cwd: root,
    exclude: (path) => NOT_SOURCE.test(basename(path)),
  });
  for (const file of files.filter((path) => !NOT_SOURCE.test(basename(path))).sort()) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

async function refresh(
  part: { name: string; workspace: string; output: string },
  make: (output: string) => Promise<void>,
): Promise<void> {
  const output = join(root, 'dist', part.output);
  const stamp = `${output}.built`;
  const wanted = fingerprint(part.workspace);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  console.error(`Building ${part.name}...`);
  const began = Date.now();
  const progress = setInterval(
    () => console.error(`  still building, ${secondsSince(began)}`),
    10_000,
  );
  rmSync(stamp, { force: true });
  await make(output).finally(() => clearInterval(progress));
  writeFileSync(stamp, wanted);
  console.error(`Built ${part.name} in ${secondsSince(began)}.`);
}

async function exportWebApp(): Promise<void> {
  // This app talks to the server that serves it, whatever address is set for phone builds.
  const env = { EXPO_PUBLIC_SERVER_URL: '', EXPO_NO_DOTENV: '1', NODE_ENV: 'production' };
  if (await succeeds('npm run --silent build:web -w mobile', { env, stdio: ['ignore', 2, 2] }))
    return;
  console.error('The web app could not be built.');
  process.exit(1);
}

// npm runs this after every install, because an install from Git needs it. Ours build afterwards.
if (process.env.VOICEMATCH_SKIP_BUILD) process.exit(0);

await refresh({ name: 'the server', workspace: 'server', output: 'server' }, bundleServer);
await refresh({ name: 'the web app', workspace: 'mobile', output: 'web' }, exportWebApp);
