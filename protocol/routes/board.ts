import { z } from 'zod';
import { LENGTHS } from '../limits';
import { cardSchema, idSchema } from '../people';
import { textField } from '../text';
import { created, idParams, pageOf, pageQuery, type RouteSpecs } from './route';

const postKindSchema = z.enum(['invite', 'post']);
export type PostKind = z.infer<typeof postKindSchema>;

const postSchema = z.object({
  id: z.string(),
  kind: postKindSchema,
  text: z.string(),
  author: cardSchema,
  replyCount: z.number(),
  /** Whether this is another member's invite, and its author could be rung just now. */
  ringable: z.boolean(),
  createdAt: z.number(),
});
export type Post = z.infer<typeof postSchema>;

export const postDraftSchema = z.object({
  kind: postKindSchema,
  text: textField('A post', LENGTHS.post),
  parentId: idSchema.nullish(),
  /** Sending the same draft again with the same key makes no second post. */
  retryKey: idSchema.optional(),
});

export const boardRoutes = {
  'POST /posts': {
    summary: 'Open a thread, or reply in one',
    access: 'current_terms',
    body: postDraftSchema,
    reply: created,
  },
  'GET /posts': {
    summary: 'Threads of one kind',
    query: pageQuery.extend({ kind: postKindSchema }),
    reply: pageOf(postSchema),
  },
  'GET /posts/:id': { summary: "A thread's opening post", params: idParams, reply: postSchema },
  'GET /posts/:id/replies': {
    summary: "A thread's replies",
    params: idParams,
    query: pageQuery,
    reply: pageOf(postSchema),
  },
  'DELETE /posts/:id': { summary: "Delete one's own post or reply", params: idParams },
} as const satisfies RouteSpecs;
