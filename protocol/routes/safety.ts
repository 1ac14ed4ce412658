import { z } from 'zod';
import { LENGTHS } from '../limits';
import { idSchema } from '../people';
import { textField } from '../text';
import { created, userParams, type RouteSpecs } from './route';

export const reportDraftSchema = z.object({
  targetKind: z.enum(['user', 'post', 'message', 'call']),
  targetId: idSchema,
  reason: z.enum(['harassment', 'sexual', 'spam', 'underage', 'other']),
  note: textField('The note', LENGTHS.note).nullish(),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

export const safetyRoutes = {
  'PUT /blocks/:userId': { summary: 'Block a member', params: userParams },
  'POST /reports': { summary: 'Report something', body: reportDraftSchema, reply: created },
} as const satisfies RouteSpecs;
