import { z } from 'zod';
import { meSchema } from './accounts';
import { friendRequestSchema, friendSchema, inboxSchema } from './friends';
import { pageOf, type RouteSpecs } from './route';

export const catchUpRoutes = {
  'GET /catch-up': {
    summary:
      'The account, the inbox and the first pages of friends and requests, after a reconnect',
    reply: z.object({
      me: meSchema,
      inbox: inboxSchema,
      friends: pageOf(friendSchema),
      requests: pageOf(friendRequestSchema),
    }),
  },
} as const satisfies RouteSpecs;
