import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Me, Profile, RouteInput } from '@voicematch/protocol';
import { createContext, use } from 'react';
import { clearSignOutNotice, useAccountNotices } from './accountNotices';
import { isDeviceHeld } from './deviceHold';
import { request, type ApiError } from './http';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { useRecoveryOffer } from './recoveryOffer';
import { beginSession, endSession } from './session';

const queryKey = queryKeys.me;

export function useMeQuery(): UseQueryResult<Me> {
  return useQuery({ queryKey, queryFn: () => request('GET /me'), meta: { persist: true } });
}

/** Fetches the account again. `Gate` picks the group of screens from it. */
export function refreshMe(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}

/** Applies a change that the server has confirmed, without another round trip. */
export async function updateMe(change: (me: Me) => Me): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Me>(queryKey, (me) => me && change(me));
}

export function updateUser(change: Partial<Me['user']>): Promise<void> {
  return updateMe((me) => ({ ...me, user: { ...me.user, ...change } }));
}

export const MeContext = createContext<Me | null>(null);

/** The account, on any registering or member screen. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in account.');
  return me;
}

/** The member's own profile, on any member screen. */
export function useOwnProfile(): Profile {
  const { profile } = useMe();
  if (!profile) throw new Error('useOwnProfile needs a finished registration.');
  return profile;
}

type Credentials = RouteInput<'POST /auth/session'>['body'];

export async function signIn(body: Credentials, { offerCode = false } = {}): Promise<void> {
  const { token, user } = await request('POST /auth/session', { body });
  clearSignOutNotice();
  useRecoveryOffer.setState({ due: offerCode, password: body.password });
  await beginSession({ token, userId: user.id });
}

/** An unknown name starts an account, unless the aim is to delete one or the device is held. */
export function useSignIn(): UseMutationResult<void, ApiError, Credentials> {
  return useMutation({
    mutationFn: async (credentials: Credentials) => {
      const existingOnly = useAccountNotices.getState().deleting || (await isDeviceHeld());
      await signIn({ ...credentials, existingOnly });
    },
  });
}

/** Takes effect at once, also offline; a token that the server never hears about expires. */
export function signOut(): Promise<void> {
  request('DELETE /auth/session').catch(() => undefined);
  return endSession();
}
