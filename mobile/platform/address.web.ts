export const openedAt = (path: string): boolean => location.pathname.replace(/\/$/, '') === path;

/** Goes to the app's plain address, so that a reload starts afresh. */
export function leaveAddress(): void {
  history.replaceState(history.state, '', '/');
}
