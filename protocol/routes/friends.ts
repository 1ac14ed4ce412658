import { z } from 'zod';
import { cardSchema, idSchema } from '../people';
import { created, idParams, pageOf, pageQuery, type RouteSpecs } from './route';

export const friendRoutes = {
  'POST /friend-requests': {
    summary: 'Ask someone from a call or a shared thread to be friends',
    body: z.object({ toId: idSchema }),
    reply: created,
  },
  'POST /friend-requests/:id/accept': { summary: 'Accept a request', params: idParams },
  'GET /friends': {
    summary: "The member's friends",
    query: pageQuery,
    reply: pageOf(cardSchema.extend({ online: z.boolean() })),
  },
} as const satisfies RouteSpecs;
