import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { pushService } from '../platform/pushService';
import type { PushNote, PushTarget } from '../platform/pushTypes';
import { useActivity } from './activity';
import { onSessionEnd } from './session';

interface NotificationChoices {
  /** Null until the member turns notifications on. */
  token: string | null;
  muted: PushTarget['kind'][];
}

const blank: NotificationChoices = { token: null, muted: [] };

export const useNotificationChoices = create<NotificationChoices>()(
  persist(() => blank, {
    name: 'voicematch.notifications',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSessionEnd(() => {
  useNotificationChoices.setState(blank);
  pushService.clear().catch(() => undefined);
});

/** Resolves to false if permission is refused. */
export async function turnOnNotifications(): Promise<boolean> {
  await pushService.requestPermission();
  const token = await pushService.register();
  useNotificationChoices.setState({ token });
  return token !== null;
}

/** Shows a notification if the member wants that kind and isn't looking at the app. */
export function notify(note: PushNote): void {
  const { token, muted } = useNotificationChoices.getState();
  if (!token || muted.includes(note.target.kind) || AppState.currentState === 'active') return;
  const silent = useActivity.getState().activity.state === 'in_call';
  pushService.show({ ...note, silent }).catch(() => undefined);
}
