const LOCK = 'voicematch.busy';

/** An insecure page has no locks. It has no microphone either, so it is never busy. */
const locks: LockManager | undefined = navigator.locks;

/** Set while this tab holds the lock, or waits for it. */
let release: (() => void) | null = null;

export function setTabBusy(busy: boolean): void {
  if (!busy) {
    release?.();
    release = null;
  } else if (!release) {
    const idle = new Promise<void>((resolve) => (release = resolve));
    // It rejects when another tab breaks the lock.
    locks?.request(LOCK, () => idle).catch(() => setTabBusy(false));
  }
}

/** Breaking the lock holds it for an instant, which must not be taken for another tab. */
let overruling: Promise<void> | undefined;

export async function isOtherTabBusy(): Promise<boolean> {
  await overruling;
  const state = await locks?.query();
  return !release && !!state?.held?.some(({ name }) => name === LOCK);
}

export function overruleOtherTab(): void {
  overruling = locks?.request(LOCK, { steal: true }, () => {}).catch(() => {});
}
