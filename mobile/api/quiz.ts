import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { QuizResult, RouteInput, Statement } from '@voicematch/protocol';
import { request, type ApiError } from './http';
import { updateMe } from './me';
import { type PagedQuery, paging, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

/** From the server, so that an old app never answers other statements than the ones scored. */
export function useStatements(): UseQueryResult<Statement[]> {
  return useQuery({
    queryKey: queryKeys.quizStatements,
    queryFn: async () => (await request('GET /quiz')).statements,
  });
}

export function useQuizResults(): PagedQuery<QuizResult> {
  return useInfiniteQuery({
    ...paging,
    queryKey: queryKeys.quizResults,
    queryFn: ({ pageParam }) => request('GET /me/quiz', { query: { cursor: pageParam } }),
    meta: { persist: true },
  });
}

type Answers = RouteInput<'POST /me/quiz'>['body'];

/** `onScored` runs before the new type reaches the rest of the app. */
export function useSubmitQuiz(
  onScored: (result: QuizResult) => void,
): UseMutationResult<QuizResult, ApiError, Answers> {
  return useMutation({
    mutationFn: (body: Answers) => request('POST /me/quiz', { body }),
    onSuccess: async (result) => {
      onScored(result);
      void queryClient.invalidateQueries({ queryKey: queryKeys.quizResults });
      await updateMe((me) => ({
        ...me,
        profile: me.profile && { ...me.profile, type: result.type },
      }));
    },
  });
}
