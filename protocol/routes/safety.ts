import { z } from 'zod';
import { LENGTHS } from '../limits';
import { cardSchema, idSchema } from '../people';
import { textField } from '../text';
import { messageSchema } from './chat';
import { created, pageOf, pageQuery, userParams, type RouteSpecs } from './route';

export const targetKindSchema = z.enum(['user', 'post', 'message', 'call']);
export type TargetKind = z.infer<typeof targetKindSchema>;

export const reasonSchema = z.enum(['harassment', 'sexual', 'spam', 'underage', 'other']);
export type ReportReason = z.infer<typeof reasonSchema>;

export const reportDraftSchema = z.object({
  targetKind: targetKindSchema,
  targetId: idSchema,
  reason: reasonSchema,
  note: textField('The note', LENGTHS.note).nullish(),
  /** The card on the reporter's screen. It counts only if the member really showed it. */
  seen: cardSchema.pick({ nickname: true, bio: true, avatarUrl: true }).optional(),
  /** Also blocks the member. */
  block: z.boolean().optional(),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

const acquaintanceSchema = z.object({
  /** As the member saw it then. Its photo's address is dead if the photo has been replaced. */
  card: cardSchema,
  /** Whether the member blocks them. A block the other way is never told. */
  blocked: z.boolean(),
  deleted: z.boolean(),
});
export type Acquaintance = z.infer<typeof acquaintanceSchema>;

const encounterSchema = acquaintanceSchema.extend({
  /** For a call, its id. */
  id: z.string(),
  /** `request` is a friend request received, and `friendship` one that has ended. */
  kind: z.enum(['preview', 'ring', 'call', 'request', 'friendship']),
  at: z.number(),
});
export type Encounter = z.infer<typeof encounterSchema>;

export const safetyRoutes = {
  'PUT /blocks/:userId': { summary: 'Block a member', params: userParams },
  'DELETE /blocks/:userId': { summary: 'Unblock a member', params: userParams },
  'GET /blocks': {
    summary: 'The members that this member blocks, by the nicknames last seen',
    query: pageQuery,
    reply: pageOf(z.object({ id: z.string(), nickname: z.string() })),
  },
  'GET /encounters': {
    summary: 'Whom the member met in the last 7 days, whoever has blocked or deleted since',
    query: pageQuery,
    reply: pageOf(encounterSchema),
  },
  'GET /encounters/:userId': {
    summary: 'Someone met in the last 7 days, as last seen',
    params: userParams,
    reply: acquaintanceSchema,
  },
  'GET /encounters/:userId/messages': {
    summary: 'The messages received from someone in the last 7 days, also once the chat has closed',
    params: userParams,
    query: pageQuery,
    reply: pageOf(messageSchema),
  },
  'POST /reports': { summary: 'Report something', body: reportDraftSchema, reply: created },
} as const satisfies RouteSpecs;
