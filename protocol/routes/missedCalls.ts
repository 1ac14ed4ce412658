import { z } from 'zod';
import { cardSchema, idSchema } from '../people';
import { pageOf, pageQuery, type RouteSpecs } from './route';

const missedCallSchema = z.object({
  partner: cardSchema,
  origin: z.enum(['friend', 'invite', 'redial']),
  at: z.number(),
  seen: z.boolean(),
});
export type MissedCall = z.infer<typeof missedCallSchema>;

export const missedCallRoutes = {
  'GET /missed-calls': {
    summary: "Each caller's latest unanswered ring of the last week",
    query: pageQuery,
    reply: pageOf(missedCallSchema),
  },
  'POST /missed-calls/seen': {
    summary: "Mark every missed call as seen, or one caller's",
    body: z.object({ callerId: idSchema.optional() }),
  },
} as const satisfies RouteSpecs;
