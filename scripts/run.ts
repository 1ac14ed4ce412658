import { spawn, type SpawnOptions, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';

export const root = join(import.meta.dirname, '..');

/** This process's environment and more. It keeps Expo from calling its hosted services. */
export function environment(more?: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...more };
}

interface RunOptions extends SpawnOptions {
  /** Runs the command at a low priority, and collects its output here. */
  background?: Buffer[];
}

/** Runs a command line in the project's folder. */
export async function succeeds(
  command: string,
  { background, ...options }: RunOptions = {},
): Promise<boolean> {
  const stdio: StdioOptions = background ? ['ignore', 'pipe', 'pipe'] : 'inherit';
  const env = environment(options.env);
  const line = background ? `nice ${command}` : command;
  const child = spawn(line, { cwd: root, shell: true, stdio, ...options, env });
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk: Buffer) => background?.push(chunk));
  const [code] = await once(child, 'close');
  return code === 0;
}

/** The first of these programs that is on the PATH or in one of the further folders. */
export function findProgram(names: string[], folders: string[] = []): string | undefined {
  return [...(process.env.PATH ?? '').split(delimiter), ...folders]
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => {
      try {
        accessSync(path, constants.X_OK);
        return true;
      } catch {
        return false;
      }
    });
}

export const secondsSince = (began: number): string =>
  `${Math.round((Date.now() - began) / 1000)} s`;
