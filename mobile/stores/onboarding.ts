import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QuizResult } from '@voicematch/protocol';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from '../api/session';

interface Onboarding {
  /** True while Profile Setup has a change of photo that isn't saved. */
  photoUnsaved: boolean;
  /** True from when the first quiz is sent until its result has been read. */
  resultUnread: boolean;
  result: QuizResult | null;
}

const blank: Onboarding = { photoUnsaved: false, resultUnread: false, result: null };

/** What keeps a new member on a step that the server already counts as done. */
export const useOnboarding = create<Onboarding>()(
  persist(() => blank, {
    name: 'voicematch.onboarding',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ resultUnread, result }) => ({ resultUnread, result }),
  }),
);

export function finishOnboarding(): void {
  useOnboarding.setState(blank);
}

onSessionEnd(finishOnboarding);
