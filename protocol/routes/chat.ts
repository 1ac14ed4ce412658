import { z } from 'zod';
import { LENGTHS } from '../limits';
import { idSchema } from '../people';
import { textField } from '../text';
import { pageOf, pageQuery, userParams, type RouteSpecs } from './route';

const messageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  text: z.string(),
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
} as const satisfies RouteSpecs;
