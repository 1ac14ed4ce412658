import Constants from 'expo-constants';

// A development build falls back to the computer that serves its bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** The server's origin, without a trailing slash. */
export const serverUrl: string = (
  process.env.EXPO_PUBLIC_SERVER_URL?.trim() || `http://${bundlerHost}:4000`
).replace(/\/+$/, '');
