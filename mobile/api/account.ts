import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RouteInput } from '@voicematch/protocol';
import { stopDeleting } from './accountNotices';
import { request, type ApiError } from './http';
import { updateMe } from './me';
import { endSession, useSession } from './session';

type Body<R extends 'PUT /me/password' | 'POST /me/recovery-code' | 'POST /auth/recovery'> =
  RouteInput<R>['body'];

export function useChangePassword(): UseMutationResult<void, ApiError, Body<'PUT /me/password'>> {
  return useMutation({ mutationFn: (body) => request('PUT /me/password', { body }) });
}

export function useNewRecoveryCode(): UseMutationResult<
  { code: string },
  ApiError,
  Body<'POST /me/recovery-code'>
> {
  return useMutation({ mutationFn: (body) => request('POST /me/recovery-code', { body }) });
}

export function useRecover(): UseMutationResult<void, ApiError, Body<'POST /auth/recovery'>> {
  return useMutation({ mutationFn: (body) => request('POST /auth/recovery', { body }) });
}

export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, ApiError, void> {
  return useMutation({
    mutationFn: async () => {
      await request('DELETE /me');
      onDeleted();
      stopDeleting();
      await endSession();
    },
  });
}

/** Deletes the account that a mistyped username began, unless the account has registered since this screen was drawn. */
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
