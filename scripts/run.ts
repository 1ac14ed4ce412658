import { spawn, type SpawnOptions, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '..');

/** This process's environment and more. It keeps Expo from calling its hosted services. */
export function environment(more?: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...more };
}

interface RunOptions extends SpawnOptions {
  /** Collects the command's output here, instead of printing it. */
  output?: Buffer[];
}

/** Runs a command line in the project's folder. */
export async function succeeds(
  command: string,
  { output, ...options }: RunOptions = {},
): Promise<boolean> {
  const stdio: StdioOptions = output ? ['ignore', 'pipe', 'pipe'] : 'inherit';
  const env = environment(options.env);
  const child = spawn(command, { cwd: root, shell: true, stdio, ...options, env });
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk: Buffer) => output?.push(chunk));
  const [code] = await once(child, 'close');
  return code === 0;
}

export const secondsSince = (began: number): string =>
  `${Math.round((Date.now() - began) / 1000)} s`;
