import { z } from 'zod';
import { toAsciiDigits } from '../age';
import { statusSchema } from '../people';
import { idParams, pageOf, pageQuery, type RouteSpecs } from './route';
import { reasonSchema, targetKindSchema } from './safety';

/** A copy of the card that the reporter saw, and of the post or message. */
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
  /** It is one of the reports that keep the account paused. Those head the queue. */
  pausing: z.boolean(),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

const verdictSchema = z.enum(['dismiss', 'remove', 'suspend', 'ban']);
export type Verdict = z.infer<typeof verdictSchema>;

const penaltySchema = verdictSchema.exclude(['dismiss']);
export type Penalty = z.infer<typeof penaltySchema>;

/**
 * What a suspension or ban falls on.
 * - `account`: the reported account.
 * - `successor`: that was deleted, so the account which has its username now.
 * - `username`: that was deleted, so its username, which nobody can then take.
 * - `nothing`: that was deleted, and its username is no longer known.
 */
const reachSchema = z.enum(['account', 'successor', 'username', 'nothing']);
export type SanctionReach = z.infer<typeof reachSchema>;

/** What a verdict did. */
const outcomeSchema = z.enum([
  ...reachSchema.options,
  'dismissed',
  'removed',
  'already_gone',
  'already_banned',
]);
export type VerdictOutcome = z.infer<typeof outcomeSchema>;

/** Null while the report is open. */
const actionSchema = z.enum([...penaltySchema.options, 'none']).nullable();

/** The case was undone on appeal. */
const undoneSchema = z.boolean();

const reportDetailSchema = queuedReportSchema.extend({
  action: actionSchema,
  /** Also null for a verdict of version 0.1.0. */
  outcome: outcomeSchema.nullable(),
  caseNumber: z.string().nullable(),
  undone: undoneSchema,
  note: z.string().nullable(),
  /** A `data:` address. */
  avatarUrl: z.string().nullable(),
  /** How long the reported call lasted. */
  callMs: z.number().nullable(),
  targetStatus: statusSchema,
  reach: reachSchema,
  accountAgeMs: z.number(),
  /** How many different people have ever reported the member. */
  reporters: z.number(),
  /** The member's device had been refused for age before they registered. */
  refusedBefore: z.boolean(),
  earlier: z.array(
    z.object({
      id: z.string(),
      reason: reasonSchema,
      note: z.string().nullable(),
      action: actionSchema,
      undone: undoneSchema,
      createdAt: z.number(),
      /** It is open and about the same thing, so a verdict on this report closes it too. */
      alike: z.boolean(),
    }),
  ),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;

/** Eight digits, however they were typed or pasted, written as `1234-5678`. */
export const caseNumberSchema = z
  .string()
  .max(40, 'A case number has eight digits.')
  .overwrite((typed) =>
    toAsciiDigits(typed.normalize('NFKC'))
      .replace(/\D/g, '')
      .replace(/^\d{4}/, '$&-'),
  )
  .regex(/^\d{4}-\d{4}$/, 'A case number has eight digits.');
export const caseParams = z.object({ number: caseNumberSchema });

const caseSchema = z.object({
  number: z.string(),
  action: penaltySchema,
  reason: z.string(),
  decidedAt: z.number(),
  /** When a suspension ends. */
  until: z.number().nullable(),
  undoneAt: z.number().nullable(),
  /** Null if the operator decided. */
  reportId: z.string().nullable(),
  nickname: z.string().nullable(),
  /** The account's status now, which another case may be the cause of. */
  status: statusSchema,
});
export type Case = z.infer<typeof caseSchema>;

const removalSchema = z.object({
  caseNumber: z.string(),
  kind: targetKindSchema.exclude(['call']),
  reason: z.string(),
  undone: undoneSchema,
  contact: z.string(),
});
export type Removal = z.infer<typeof removalSchema>;

export const moderationRoutes = {
  'GET /me/removals': {
    summary: "What moderators have removed of the member's, that they have yet to be shown",
    query: pageQuery,
    reply: pageOf(removalSchema),
  },
  'POST /me/removals/:number/seen': {
    summary: 'Note that the member has been shown a removal',
    params: caseParams,
  },
  'GET /moderation/summary': {
    summary: 'How many reports wait for this moderator',
    access: 'moderator',
    reply: z.object({ open: z.number() }),
  },
  'GET /moderation/reports': {
    summary: 'Open reports about other people: those that pause an account, then oldest first',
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
    summary: 'Resolve a report and those like it. Suspending and banning also remove the content.',
    access: 'moderator',
    params: idParams,
    body: z.object({ verdict: verdictSchema }),
    reply: z.object({ outcome: outcomeSchema, caseNumber: z.string().nullable() }),
  },
  'GET /moderation/cases/:number': {
    summary: 'A removal, suspension or ban, by the number on its notice',
    access: 'moderator',
    params: caseParams,
    reply: caseSchema,
  },
  'POST /moderation/cases/:number/undo': {
    summary: 'Undo a case, which lifts its suspension or ban. Removed content stays removed.',
    access: 'moderator',
    params: caseParams,
    reply: caseSchema,
  },
} as const satisfies RouteSpecs;
