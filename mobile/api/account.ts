import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RouteInput } from '@voicematch/protocol';
import { saveFile } from '../platform/saveFile';
import { endSessionBecause, useAccountNotices } from './accountNotices';
import { explainIfUnanswered, wasUnanswered } from './ApiError';
import { request, type ApiError } from './http';
import { refreshMe, signIn, updateMe, updateUser } from './me';
import { endSession, useSession } from './session';

type Body<R extends 'PUT /me/password' | 'POST /me/recovery-code' | 'POST /auth/recovery'> =
  RouteInput<R>['body'];

const passwordInDoubt = explainIfUnanswered(
  'The new password may already be set. Sending it again is safe.',
);

export function useChangePassword(): UseMutationResult<void, ApiError, Body<'PUT /me/password'>> {
  return useMutation({
    mutationFn: async (body) => {
      await request('PUT /me/password', { body }).catch(passwordInDoubt);
      await updateUser({ hasRecoveryCode: false });
    },
  });
}

export function useNewRecoveryCode(): UseMutationResult<
  { code: string },
  ApiError,
  Body<'POST /me/recovery-code'>
> {
  return useMutation({
    mutationFn: (body) =>
      request('POST /me/recovery-code', { body }).catch(
        explainIfUnanswered('An earlier code may no longer work.'),
      ),
    onSuccess: () => updateUser({ hasRecoveryCode: true }),
  });
}

/** Sets the new password and signs in with it. The code is then spent, so another is offered. */
export function useRecover(
  onRecovered: () => void,
): UseMutationResult<void, ApiError, Body<'POST /auth/recovery'>> {
  return useMutation({
    mutationFn: async (body) => {
      await request('POST /auth/recovery', { body }).catch(passwordInDoubt);
      const { username, password } = body;
      await signIn({ username, password, existingOnly: true }, { offerCode: true }).catch(
        passwordInDoubt,
      );
    },
    onSuccess: onRecovered,
  });
}

const NOT_DELETED = 'Your account has not been deleted, because your sign-in had ended.';

export function useDeleteAccount(): UseMutationResult<void, ApiError, void> {
  return useMutation({
    mutationFn: () => request('DELETE /me'),
    onSuccess: () => endSessionBecause('deleted'),
    async onError(error) {
      // If it worked unheard, asking brings the news.
      if (wasUnanswered(error)) return refreshMe();
      const { signedOut } = useAccountNotices.getState();
      if (!signedOut || signedOut.cause === 'deleted') return;
      useAccountNotices.setState({
        deleting: true,
        signedOut: { ...signedOut, message: NOT_DELETED },
      });
    },
  });
}

/** Deletes the account that a mistyped username began, unless it has registered on another device. */
export function useDiscardUsername(): UseMutationResult<void, ApiError, void> {
  return useMutation({
    mutationFn: async () => {
      const me = await request('GET /me');
      if (me.user.registered) return updateMe(() => me);
      await request('DELETE /me');
      await endSession();
    },
  });
}

/** Takes the notice away if the sanction is over. */
export function useRecheckSanction(): UseMutationResult<void, ApiError, void> {
  return useMutation({
    mutationFn: async () => {
      await request('GET /me');
      useSession.setState({ sanction: null });
    },
  });
}

/** Its result is the file's name, or null if the member chose nowhere to save it. */
export function useDownloadData(): UseMutationResult<string | null, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const data = await request('GET /me/data');
      // With the time, since iOS won't replace a file of the same name.
      const name = `voice-match-${data.madeAt.slice(0, 19).replace(/[T:]/g, '-')}.json`;
      const saved = await saveFile(name, 'application/json', JSON.stringify(data, null, 2));
      return saved ? name : null;
    },
  });
}
