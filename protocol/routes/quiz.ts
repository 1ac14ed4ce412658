import { z } from 'zod';
import { idSchema, typeCodeSchema } from '../people';
import { AXES } from '../personality';
import { STATEMENTS } from '../quiz';
import { pageOf, pageQuery, type RouteSpecs } from './route';

const quizResultSchema = z.object({
  id: z.string(),
  type: typeCodeSchema,
  scores: z.record(z.enum(AXES), z.number()),
  takenAt: z.number(),
});
export type QuizResult = z.infer<typeof quizResultSchema>;

const notAnAnswer = 'Each answer is a whole number from 1 to 5.';
const notAllAnswered = `Answer all ${STATEMENTS.length} statements.`;

export const quizRoutes = {
  'GET /quiz': {
    summary: 'The 20 statements',
    reply: z.object({
      statements: z.array(
        z.object({ text: z.string(), axis: z.enum(AXES), reversed: z.boolean() }),
      ),
    }),
  },
  'POST /me/quiz': {
    summary: "Score answers and set the member's type",
    body: z.object({
      answers: z
        .array(z.int(notAnAnswer).min(1, notAnAnswer).max(5, notAnAnswer), notAllAnswered)
        .length(STATEMENTS.length, notAllAnswered),
      /** A UUID for the attempt. However often it is sent, it has one result. */
      retryKey: idSchema.optional(),
    }),
    reply: quizResultSchema,
  },
  'GET /me/quiz': {
    summary: "The member's results, newest first",
    query: pageQuery,
    reply: pageOf(quizResultSchema),
  },
} as const satisfies RouteSpecs;
