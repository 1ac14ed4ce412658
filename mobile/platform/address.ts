/** Whether the app was opened at this path. Only the web has an address bar. */
export const openedAt: (path: string) => boolean = () => false;

export function leaveAddress(): void {}
