import { z } from 'zod';
import { typeCodeSchema } from '../people';
import type { RouteSpecs } from './route';

export const quizRoutes = {
  'GET /quiz': {
    summary: 'The 20 statements',
    reply: z.object({
      statements: z.array(
        z.object({
          text: z.string(),
          axis: z.enum(['EI', 'SN', 'TF', 'JP']),
          reversed: z.boolean(),
        }),
      ),
    }),
  },
  'POST /me/quiz': {
    summary: "Score answers and set the member's type",
    body: z.object({ answers: z.array(z.int().min(1).max(5)).length(20) }),
    reply: z.object({ type: typeCodeSchema }),
  },
} as const satisfies RouteSpecs;
