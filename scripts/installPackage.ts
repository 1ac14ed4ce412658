import { execFile } from 'node:child_process';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import manifest from '../package.json' with { type: 'json' };
import { environment, root } from './run';

/** Packs the last build and installs it in a temporary folder, as an operator would. */
export async function installPackage(): Promise<AsyncDisposable & { command: string }> {
  await using cleanup = new AsyncDisposableStack();
  const { path } = cleanup.use(await mkdtempDisposable(join(tmpdir(), 'voicematch-package-')));
  const env = environment({ VOICEMATCH_SKIP_BUILD: '1' });
  const npm = (cwd: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)('npm', [...args, '--loglevel=error'], { cwd, env });

  await npm(root, 'pack', '--pack-destination', path);
  const { name, version, allowScripts } = manifest;
  await writeFile(join(path, 'package.json'), JSON.stringify({ private: true, allowScripts }));
  await npm(
    path,
    'install',
    '--prefer-offline',
    '--no-audit',
    '--no-fund',
    `./${name}-${version}.tgz`,
  );
  return Object.assign(cleanup.move(), { command: join(path, 'node_modules/.bin/voicematch') });
}
