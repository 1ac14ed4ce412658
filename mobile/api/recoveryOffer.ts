import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from './session';

interface RecoveryOffer {
  /** True after registering or recovering, until a code is made or put off. */
  due: boolean;
  /** From the sign-in, so that the offer needn't ask again. Never stored, and dropped at the tabs. */
  password: string;
}

const none: RecoveryOffer = { due: false, password: '' };

export const useRecoveryOffer = create<RecoveryOffer>()(
  persist(() => none, {
    name: 'voicematch.recoveryOffer',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ due }) => ({ due }),
  }),
);

export function closeRecoveryOffer(): void {
  useRecoveryOffer.setState(none);
}

onSessionEnd(closeRecoveryOffer);
