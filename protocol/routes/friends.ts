import { z } from 'zod';
import { cardSchema, idSchema } from '../people';
import { messageSchema } from './chat';
import { created, idParams, pageOf, pageQuery, userParams, type RouteSpecs } from './route';

/** How a member stands with another. `none` also covers blocked, departed and unknown people. */
const relationSchema = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['none', 'may_ask', 'asked', 'friends']) }),
  z.object({ state: z.literal('asked_me'), requestId: z.string() }),
]);
export type Relation = z.infer<typeof relationSchema>;

export const friendSchema = cardSchema.extend({
  online: z.boolean(),
  unread: z.boolean(),
  lastMessage: messageSchema.nullable(),
  /** When they last rang unanswered, unless the member has seen that. */
  missedCallAt: z.number().nullable(),
});
export type Friend = z.infer<typeof friendSchema>;

export const friendRequestSchema = z.object({
  id: z.string(),
  from: cardSchema,
  createdAt: z.number(),
});
export type FriendRequest = z.infer<typeof friendRequestSchema>;

export const inboxSchema = z.object({
  requests: z.number(),
  unreadChats: z.number(),
  missedCalls: z.number(),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const friendRoutes = {
  'POST /friend-requests': {
    summary: 'Ask someone from a call or a shared thread to be friends',
    body: z.object({ toId: idSchema }),
    reply: created,
  },
  'GET /friend-requests': {
    summary: "Requests that wait for the member's answer",
    query: pageQuery,
    reply: pageOf(friendRequestSchema),
  },
  'POST /friend-requests/:id/accept': { summary: 'Accept a request', params: idParams },
  'POST /friend-requests/:id/decline': { summary: 'Decline a request', params: idParams },
  'GET /relations/:userId': {
    summary: 'Whether the member is friends with someone, or may ask to be',
    params: userParams,
    reply: relationSchema,
  },
  'GET /friends': {
    summary: "The member's friends, latest chat or friendship first",
    query: pageQuery,
    reply: pageOf(friendSchema),
  },
  'GET /friends/:userId': { summary: 'One friend', params: userParams, reply: friendSchema },
  'DELETE /friends/:userId': { summary: 'End a friendship', params: userParams },
  'GET /inbox': {
    summary: 'How many requests, unread chats and missed calls wait for the member',
    reply: inboxSchema,
  },
} as const satisfies RouteSpecs;
