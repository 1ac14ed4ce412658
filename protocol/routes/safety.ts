import { z } from 'zod';
import { LENGTHS } from '../limits';
import { idSchema, statusSchema } from '../people';
import { textField } from '../text';
import { created, idParams, pageOf, pageQuery, userParams, type RouteSpecs } from './route';

const targetKindSchema = z.enum(['user', 'post', 'message', 'call']);
const reasonSchema = z.enum(['harassment', 'sexual', 'spam', 'underage', 'other']);

export const reportDraftSchema = z.object({
  targetKind: targetKindSchema,
  targetId: idSchema,
  reason: reasonSchema,
  note: textField('The note', LENGTHS.note).nullish(),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

/** A copy of the member's profile, and of the post or message, from when it was reported. */
const evidenceSchema = z.object({
  nickname: z.string(),
  bio: z.string(),
  text: z.string().optional(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

const queuedReportSchema = z.object({
  id: z.string(),
  targetKind: targetKindSchema,
  reason: reasonSchema,
  evidence: evidenceSchema.nullable(),
  createdAt: z.number(),
  /** Until the 24 hour target; negative once it is missed. */
  remainingMs: z.number(),
  urgent: z.boolean(),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

/** Null while the report is open. */
const actionSchema = z.enum(['remove', 'suspend', 'ban', 'none']).nullable();

const reportDetailSchema = queuedReportSchema.extend({
  action: actionSchema,
  note: z.string().nullable(),
  /** A `data:` address. */
  avatarUrl: z.string().nullable(),
  targetStatus: statusSchema,
  /** The member's device had been refused for age before they registered. */
  refusedBefore: z.boolean(),
  earlier: z.array(
    z.object({ id: z.string(), reason: reasonSchema, action: actionSchema, createdAt: z.number() }),
  ),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;

const verdictSchema = z.enum(['dismiss', 'remove', 'suspend', 'ban']);
export type Verdict = z.infer<typeof verdictSchema>;

export const safetyRoutes = {
  'PUT /blocks/:userId': { summary: 'Block a member', params: userParams },
  'DELETE /blocks/:userId': { summary: 'Unblock a member', params: userParams },
  'GET /blocks': {
    summary: 'The members that this member blocks',
    query: pageQuery,
    reply: pageOf(z.object({ id: z.string(), nickname: z.string() })),
  },
  'POST /reports': { summary: 'Report something', body: reportDraftSchema, reply: created },
  'GET /moderation/reports': {
    summary: 'Open reports about other people, oldest first',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(queuedReportSchema),
  },
  'GET /moderation/reports/:id': {
    summary: 'One report',
    access: 'moderator',
    params: idParams,
    reply: reportDetailSchema,
  },
  'POST /moderation/reports/:id/resolve': {
    summary: 'Resolve a report. Suspending and banning also remove what was reported.',
    access: 'moderator',
    params: idParams,
    body: z.object({ verdict: verdictSchema }),
  },
} as const satisfies RouteSpecs;
