import { create } from 'zustand';

interface ConnectionState {
  /** False only once a failure is known, so that opening the app shows no banner. */
  online: boolean;
  /** Another tab has taken this sign-in. `reclaimSession` in `api/socket` undoes that. */
  replaced: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ online: true, replaced: false }));
