import { createContext } from 'react';

/** True beneath a screen that covers the app, such as a call. */
export const Covered = createContext(false);
