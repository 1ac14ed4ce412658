import { build } from 'esbuild';
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { root } from './run';

/** Bundles everything but the package's own dependencies, which hold native code. */
export async function bundleServer(outdir: string): Promise<void> {
  const { dependencies } = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'));
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: {
      voicematch: 'server/cli/launch.ts',
      switchboard: 'server/switchboard/worker.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node24',
    external: Object.keys(dependencies),
    // Bundled CommonJS packages still ask for Node's own modules with require().
    banner: {
      js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
  await cp(join(root, 'server/features/legal/texts'), join(outdir, 'texts'), { recursive: true });
}
