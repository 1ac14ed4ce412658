import type { QuizResult } from '@voicematch/protocol';
import { useEffect, useRef, useState } from 'react';
import type { ApiError } from '../api/ApiError';
import { useSubmitQuiz } from '../api/quiz';
import { answerStatement, clearQuiz, showStatement, useQuiz } from '../stores/quiz';

/** Long enough to see the choice, and for the second half of a double tap to pass. */
const ADVANCE_MS = 300;

export interface QuizCallbacks {
  onSend?: () => void;
  onScored: (result: QuizResult) => void;
}

interface QuizSteps {
  /** Answers the statement on screen, and moves on a moment later. */
  choose: (answer: number) => void;
  /** Shows the next statement, or after the last one sends the answers. */
  advance: () => void;
  goBack: () => void;
  startOver: () => void;
  /** True between a choice and the move that it causes. */
  advancing: boolean;
  sending: boolean;
  error: ApiError | null;
}

export function useQuizSteps(length: number, { onSend, onScored }: QuizCallbacks): QuizSteps {
  const [advancing, setAdvancing] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const submit = useSubmitQuiz((result) => {
    onScored(result);
    clearQuiz();
  });

  function stopAdvancing(): void {
    clearTimeout(timer.current);
    setAdvancing(false);
  }

  function advance(): void {
    stopAdvancing();
    const { page, answers, retryKey } = useQuiz.getState();
    if (page < length - 1) return showStatement(page + 1);
    onSend?.();
    submit.mutate({ answers, retryKey });
  }

  function choose(answer: number): void {
    answerStatement(answer);
    setAdvancing(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(advance, ADVANCE_MS);
  }

  function goBack(): void {
    stopAdvancing();
    showStatement(Math.max(0, useQuiz.getState().page - 1));
  }

  function startOver(): void {
    stopAdvancing();
    submit.reset();
    clearQuiz();
  }

  const { isPending: sending, error } = submit;
  return { choose, advance, goBack, startOver, advancing, sending, error };
}
