import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from '../api/session';

export type AlertKind = 'matches' | 'waiting' | 'messages' | 'requests' | 'rings' | 'reports';

const all: Record<AlertKind, boolean> = {
  matches: true,
  waiting: true,
  messages: true,
  requests: true,
  rings: true,
  reports: true,
};

/** Which notifications the member wants on this device. `waiting` covers the app's own too. */
export const useAlertChoices = create<Record<AlertKind, boolean>>()(
  persist(() => all, { name: 'voicematch.alerts', storage: createJSONStorage(() => AsyncStorage) }),
);

onSessionEnd(() => useAlertChoices.setState(all));
