import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RouteReply, TermsChange } from '@voicematch/protocol';
import { ApiError, request } from './http';
import { updateUser } from './me';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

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

/** Since the terms that the member last accepted. */
export function useTermsChanges(version: string): UseQueryResult<TermsChange[]> {
  return useQuery({
    queryKey: queryKeys.termsChanges(version),
    gcTime: 0,
    queryFn: async () =>
      (await request('GET /terms/:version/changes', { params: { version } })).changes,
  });
}

export function useAcceptances(): UseQueryResult<RouteReply<'GET /me/acceptances'>> {
  return useQuery({
    queryKey: queryKeys.acceptances,
    queryFn: () => request('GET /me/acceptances'),
  });
}

/** Follows up a request that accepts the terms. */
export async function applyAcceptance(acceptance: Promise<void>): Promise<void> {
  try {
    await acceptance;
  } catch (error) {
    const code = error instanceof ApiError ? error.code : undefined;
    if (code === 'terms_outdated') await queryClient.invalidateQueries({ queryKey });
    // An earlier try got through, and only its answer was lost.
    if (code !== 'already_registered') throw error;
  }
  await updateUser({ registered: true, termsCurrent: true });
  void queryClient.invalidateQueries({ queryKey: queryKeys.acceptances });
}

export function useAcceptTerms(): UseMutationResult<void, ApiError, string> {
  return useMutation({
    mutationFn: (termsVersion: string) =>
      applyAcceptance(request('POST /me/acceptances', { body: { termsVersion } })),
  });
}
