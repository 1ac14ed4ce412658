import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { leaveAddress, openedAt } from '../platform/address';

interface AccountNotices {
  /** Someone was just refused for their age. */
  underAge: boolean;
  /** Delete Account was asked for from outside Profile: by its web address, or from a sanction. */
  deleting: boolean;
  /** How many times the server has asked for the new terms to be accepted. */
  termsReminders: number;
}

/** Account screens that must be shown, whether the member is signed out, registering or a member. */
export const useAccountNotices = create<AccountNotices>(() => ({
  underAge: false,
  deleting: openedAt('/delete-account'),
  termsReminders: 0,
}));

export function stopDeleting(): void {
  leaveAddress();
  useAccountNotices.setState({ deleting: false });
}

export function remindOfTerms(): void {
  useAccountNotices.setState(({ termsReminders }) => ({ termsReminders: termsReminders + 1 }));
}

/** It outlives every account on this device, and says nothing about who was refused. */
const REFUSED_KEY = 'voicematch.refused';

export async function noteRefusal(): Promise<void> {
  useAccountNotices.setState({ underAge: true });
  await AsyncStorage.setItem(REFUSED_KEY, 'yes').catch(() => undefined);
}

export async function wasRefusedBefore(): Promise<boolean> {
  return (await AsyncStorage.getItem(REFUSED_KEY).catch(() => null)) !== null;
}
