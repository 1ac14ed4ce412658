import type { QuizResult } from '@voicematch/protocol';
import { create } from 'zustand';
import { onSessionEnd } from '../api/session';

interface QuizState {
  /** The answers so far, kept while the member looks at another screen. */
  answers: number[];
  /** A new member's result, which keeps the tabs waiting until it has been read. */
  firstResult: QuizResult | null;
}

export const useQuiz = create<QuizState>(() => ({ answers: [], firstResult: null }));

onSessionEnd(() => useQuiz.setState(useQuiz.getInitialState()));
