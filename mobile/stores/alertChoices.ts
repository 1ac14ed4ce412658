import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from '../api/session';

export type AlertKind = 'messages' | 'requests' | 'rings' | 'reports';

const all: Record<AlertKind, boolean> = {
  messages: true,
  requests: true,
  rings: true,
  reports: true,
};

/** Which notifications the member wants on this device. */
export const useAlertChoices = create<Record<AlertKind, boolean>>()(
  persist(() => all, { name: 'voicematch.alerts', storage: createJSONStorage(() => AsyncStorage) }),
);

onSessionEnd(() => useAlertChoices.setState(all));
