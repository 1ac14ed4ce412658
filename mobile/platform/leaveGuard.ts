/**
 * Keeps the member from leaving the app by accident, until the returned function is called.
 * A phone's call goes on in the background, so only a browser needs this.
 */
export const guardAgainstLeaving: (onRefused: () => void) => () => void = () => () => {};
