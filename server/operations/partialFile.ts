import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Removes the partial files of this process, and of any that was killed outright. */
function removePartials(folder: string): void {
  for (const name of readdirSync(folder)) {
    const pid = Number(/\.(\d+)\.voicematch-partial(-journal)?$/.exec(name)?.[1]);
    if (pid && (pid === process.pid || !isRunning(pid)))
      rmSync(join(folder, name), { force: true });
  }
}

/** An empty private file beside `target`. Unless it is renamed, it goes on disposal or on Ctrl-C. */
export function createPartialFile(target: string): Disposable & { path: string } {
  const folder = dirname(target);
  const dispose = (): void => {
    removePartials(folder);
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
  };
  const stop = (signal: NodeJS.Signals): void => {
    dispose();
    process.kill(process.pid, signal);
  };
  removePartials(folder);
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  const path = `${target}.${process.pid}.voicematch-partial`;
  writeFileSync(path, '', { flag: 'wx', mode: 0o600 });
  return { path, [Symbol.dispose]: dispose };
}
