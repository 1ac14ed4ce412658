import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { leaveAddress, openedAt } from '../platform/address';

interface Notices {
  /** Someone was just refused for their age. */
  underAge: boolean;
  /** Delete Account was asked for from outside Profile: by its web address, or from a sanction. */
  deleting: boolean;
  /** How many times the server has asked for the new terms to be accepted. */
  termsReminders: number;
}

/** Screens that are due whichever group is on show. */
export const useNotices = create<Notices>(() => ({
  underAge: false,
  deleting: openedAt('/delete-account'),
  termsReminders: 0,
}));

export function stopDeleting(): void {
  leaveAddress();
  useNotices.setState({ deleting: false });
}

export function remindOfTerms(): void {
  useNotices.setState(({ termsReminders }) => ({ termsReminders: termsReminders + 1 }));
}

/** It outlives every account on this device, and says nothing about who was refused. */
const REFUSED_KEY = 'voicematch.refused';

export async function noteRefusal(): Promise<void> {
  useNotices.setState({ underAge: true });
  await AsyncStorage.setItem(REFUSED_KEY, 'yes').catch(() => undefined);
}

export async function wasRefusedBefore(): Promise<boolean> {
  return (await AsyncStorage.getItem(REFUSED_KEY).catch(() => null)) !== null;
}
