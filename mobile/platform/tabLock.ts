// Browser tabs share one sign-in, and the server keeps one socket for it. The tab that is searching
// or calling holds a lock, which keeps the others from connecting. A phone runs the app only once.

export const setTabBusy: (busy: boolean) => void = () => {};

export async function isOtherTabBusy(): Promise<boolean> {
  return false;
}

/** Breaks the other tab's lock, because the member chose to go on here. */
export function overruleOtherTab(): void {}
