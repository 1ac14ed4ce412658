/** The server's origin, without a trailing slash. It serves the web app, except in development. */
export const serverUrl: string = (
  process.env.EXPO_PUBLIC_SERVER_URL?.trim() || window.location.origin
).replace(/\/+$/, '');
