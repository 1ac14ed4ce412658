import { z } from 'zod';
import { cardSchema } from '../people';
import { pageOf, pageQuery, type RouteSpecs } from './route';

const recentCallSchema = z.object({
  id: z.string(),
  partner: cardSchema,
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  /** The call's length: its time with sound. Zero if it never connected. */
  talkedMs: z.number(),
  /** How much longer `call.ring` takes this call's id, or null. */
  ringBackInMs: z.number().nullable(),
  endReason: z.enum(['hangup', 'network']).nullable(),
});
export type RecentCall = z.infer<typeof recentCallSchema>;

export const callRoutes = {
  'GET /calls': {
    summary: "The last day's calls, each with the card that was seen then",
    query: pageQuery,
    reply: pageOf(recentCallSchema),
  },
} as const satisfies RouteSpecs;
