import { HOUR } from '@voicematch/protocol';
import type { Feature } from '../registry';
import { block, eraseBlocks, listBlocked, unblock } from './blocks';
import { describeReport, listOpenReports } from './queue';
import { fileReport, purgeEvidence } from './reports';
import { resolveReport } from './verdicts';

export const REPORTS_PER_HOUR = 30;

export const safetyFeature: Feature = ({ route, job, onDeletion }, context) => {
  const reporting = context.rateLimit({
    name: 'reports',
    max: REPORTS_PER_HOUR,
    perMs: HOUR,
    message:
      "You've sent a lot of reports. You can still block people, and report again in an hour.",
  });

  route('PUT /blocks/:userId', ({ caller, params }) =>
    block(context, caller.userId, params.userId),
  );
  route('DELETE /blocks/:userId', ({ caller, params }) =>
    unblock(context, caller.userId, params.userId),
  );
  route('GET /blocks', ({ caller, query }) => listBlocked(context.db, caller.userId, query.cursor));

  route('POST /reports', async ({ caller, body }) => {
    await reporting.take(caller.userId);
    return { id: await fileReport(context, caller.userId, body) };
  });
  route('GET /moderation/reports', ({ caller, query }) =>
    listOpenReports(context, caller.userId, query.cursor),
  );
  route('GET /moderation/reports/:id', ({ caller, params }) =>
    describeReport(context, caller.userId, params.id),
  );
  route('POST /moderation/reports/:id/resolve', ({ caller, params, body }) =>
    resolveReport(context, caller.userId, params.id, body.verdict),
  );
  job(() => purgeEvidence(context));

  // Reports stay, with their evidence.
  onDeletion({ erase: (userId, { db }) => eraseBlocks(db, userId) });
};
