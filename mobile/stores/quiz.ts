import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from '../api/session';
import { uuid } from '../platform/uuid';

interface QuizAttempt {
  answers: number[];
  /** The index of the statement on screen. */
  page: number;
  /** Names the attempt, so that sending it again stores no second result. */
  retryKey?: string;
}

const blank: QuizAttempt = { answers: [], page: 0, retryKey: undefined };

/** The quiz under way. It outlasts a restart of the app. */
export const useQuiz = create<QuizAttempt>()(
  persist(() => blank, { name: 'voicematch.quiz', storage: createJSONStorage(() => AsyncStorage) }),
);

export function clearQuiz(): void {
  useQuiz.setState(blank);
}

onSessionEnd(clearQuiz);

export function showStatement(page: number): void {
  useQuiz.setState({ page });
}

export function answerStatement(answer: number): void {
  useQuiz.setState(({ answers, page, retryKey = uuid() }) => ({
    answers: [...answers.slice(0, page), answer, ...answers.slice(page + 1)],
    retryKey,
  }));
}
