import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import type { Environment } from '../config/settingsSchema';

export const builtCommand = join(import.meta.dirname, '../..', manifest.bin.voicematch);

/** Bundled afresh for each run of Vitest, apart from the build that other checks may be using. */
export const commandUnderTest = join(import.meta.dirname, '../../dist/under-test/voicematch.js');

/** The script of the switchboard's thread that was bundled with a command. */
export const switchboardOf = (command: string): string => join(command, '../switchboard.js');

/** The shipped command. It has to be built first. */
export const built = [process.execPath, builtCommand];

export interface CommandOptions {
  /** The whole of its settings: none are inherited. Ports are free ones unless they are given. */
  env: Environment;
  /** What stands for `voicematch`. By default, `commandUnderTest`. */
  program?: string[];
}

export interface Outcome {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  /** Sends a signal, and resolves once the process and all that it started have ended. */
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
}

function launch(
  args: string[],
  { env, program = [process.execPath, commandUnderTest] }: CommandOptions,
): [ChildProcess, Promise<Outcome>] {
  const [file = '', ...first] = program;
  const child = spawn(file, [...first, ...args], {
    // Away from the checkout, where a developer's .env may lie.
    cwd: env.DATA_DIR ?? tmpdir(),
    env: { PATH: process.env.PATH, PORT: '0', TURN_PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].on('data', (text) => (output[name] += text));
  }
  return [child, once(child, 'close').then(([code]) => ({ code, ...output }))];
}

/** Runs `voicematch` to its end. */
export function runCommand(args: string[], options: CommandOptions): Promise<Outcome> {
  return launch(args, options)[1];
}

/** Starts a trial server in a process of its own, and resolves once it listens. */
export async function spawnServer(options: CommandOptions): Promise<ServerProcess> {
  const [child, ended] = launch([], options);
  const port = await new Promise((resolve, reject) => {
    child.stdout?.on('data', (text) => {
      const found = /running at \S+:(\d+)/.exec(text);
      if (found) resolve(found[1]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)), reject);
  });
  return {
    url: `http://127.0.0.1:${port}`,
    stop(signal) {
      child.kill(signal);
      return ended;
    },
  };
}
