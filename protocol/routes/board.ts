import { z } from 'zod';
import { LENGTHS } from '../limits';
import { cardSchema, idSchema } from '../people';
import { textField } from '../text';
import { created, pageOf, pageQuery, type RouteSpecs } from './route';

const postKindSchema = z.enum(['invite', 'post']);
export type PostKind = z.infer<typeof postKindSchema>;

const postSchema = z.object({
  id: z.string(),
  kind: postKindSchema,
  text: z.string(),
  author: cardSchema,
  replyCount: z.number(),
  createdAt: z.number(),
});
export type Post = z.infer<typeof postSchema>;

export const postDraftSchema = z.object({
  kind: postKindSchema,
  text: textField('A post', LENGTHS.post),
  parentId: idSchema.nullish(),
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
} as const satisfies RouteSpecs;
