import { z } from 'zod';
import { LENGTHS } from '../limits';
import { idSchema } from '../people';
import { textField } from '../text';
import { pageOf, pageQuery, userParams, type RouteSpecs } from './route';

export const messageSchema = z.object({
  /** Made by the sender, so unique only together with `senderId`. */
  id: z.string(),
  senderId: z.string(),
  text: z.string(),
  /** Rises with every message of a chat, so it also gives their order. */
  sentAt: z.number(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageDraftSchema = z.object({
  id: idSchema,
  toId: idSchema,
  text: textField('A message', LENGTHS.message),
});

export const chatRoutes = {
  'GET /friends/:userId/messages': {
    summary: 'The chat with a friend',
    params: userParams,
    query: pageQuery,
    reply: pageOf(messageSchema),
  },
  'POST /friends/:userId/read': {
    summary: 'Mark the chat as read up to the message with that `sentAt`',
    params: userParams,
    body: z.object({ upTo: z.int().min(0) }),
  },
} as const satisfies RouteSpecs;
