import { SIGN_OUT_MESSAGES, type SignOutCause } from '@voicematch/protocol';
import { create } from 'zustand';
import { leaveAddress, openedAt } from '../platform/address';
import { rememberRefusal } from './deviceHold';
import { endSession } from './session';

interface AccountNotices {
  /** Why the device was signed out, if its member didn't ask for that. Cleared by signing in. */
  signedOut: { cause: SignOutCause; message: string } | null;
  /** Delete Account was asked for from outside Profile: by its web address, or from a sanction. */
  deleting: boolean;
  /** How many times the server has asked for the new terms to be accepted. */
  termsReminders: number;
}

/** Account screens that must be shown, whether the member is signed out, registering or a member. */
export const useAccountNotices = create<AccountNotices>(() => ({
  signedOut: null,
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

/** Ends a session that the server has ended, and keeps the reason for the next screen. */
export async function endSessionBecause(cause: SignOutCause): Promise<void> {
  if (cause === 'deleted') stopDeleting();
  useAccountNotices.setState({ signedOut: { cause, message: SIGN_OUT_MESSAGES[cause] } });
  await Promise.all([cause === 'under_age' && rememberRefusal(), endSession()]);
}

export function clearSignOutNotice(): void {
  useAccountNotices.setState({ signedOut: null });
}
