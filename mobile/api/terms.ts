import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RouteReply } from '@voicematch/protocol';
import { deviceTimeZone } from '../utils/timeZone';
import { noteRefusal, wasRefusedBefore } from './accountNotices';
import { ApiError, request } from './http';
import { updateMe } from './me';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { endSession } from './session';

export type Terms = RouteReply<'GET /terms'> & { html: string };

const queryKey = queryKeys.terms;

/** The current terms' version and summary, and who runs the server. */
export function useTerms(): UseQueryResult<RouteReply<'GET /terms'>> {
  return useQuery({ queryKey, queryFn: () => request('GET /terms') });
}

async function fetchText(version: string): Promise<string> {
  return (await request('GET /terms/:version', { params: { version } })).html;
}

/** The text comes with its version. Neither is cached, or a screen could open on outdated terms. */
export function useTermsToAgree(): UseQueryResult<Terms> {
  return useQuery({
    queryKey: queryKeys.termsToAgree,
    gcTime: 0,
    queryFn: async () => {
      const terms = await request('GET /terms');
      return { ...terms, html: await fetchText(terms.version) };
    },
  });
}

export function useTermsText(version: string): UseQueryResult<string> {
  return useQuery({
    queryKey: queryKeys.termsText(version),
    queryFn: () => fetchText(version),
    staleTime: 'static',
  });
}

export function useAcceptances(): UseQueryResult<RouteReply<'GET /me/acceptances'>> {
  return useQuery({
    queryKey: queryKeys.acceptances,
    queryFn: () => request('GET /me/acceptances'),
  });
}

async function applyAcceptance(acceptance: Promise<void>): Promise<void> {
  try {
    await acceptance;
  } catch (error) {
    const code = error instanceof ApiError ? error.code : undefined;
    if (code === 'terms_outdated') await queryClient.invalidateQueries({ queryKey });
    if (code === 'under_age') await Promise.all([noteRefusal(), endSession()]);
    // An earlier try got through, and only its answer was lost.
    if (code !== 'already_registered') throw error;
  }
  await updateMe((me) => ({ ...me, user: { ...me.user, registered: true, termsCurrent: true } }));
  void queryClient.invalidateQueries({ queryKey: queryKeys.acceptances });
}

interface Registration {
  birthDate: string;
  /** Empty if the box is not ticked, which can lead only to a refusal. */
  termsVersion: string;
}

export function useRegister(): UseMutationResult<void, ApiError, Registration> {
  return useMutation({
    mutationFn: async (registration: Registration) => {
      const body = {
        ...registration,
        timeZone: deviceTimeZone(),
        refusedBefore: await wasRefusedBefore(),
      };
      await applyAcceptance(request('POST /me/registration', { body }));
    },
  });
}

export function useAcceptTerms(): UseMutationResult<void, ApiError, string> {
  return useMutation({
    mutationFn: (termsVersion: string) =>
      applyAcceptance(request('POST /me/acceptances', { body: { termsVersion } })),
  });
}
