import { watchOperatorChanges } from '../../operations/operatorChanges';
import type { Feature } from '../registry';
import { findCase, undoCase } from './cases';
import { eraseLeftoverPosts } from './leftoverPosts';
import { announceBans } from './operator';
import { countOpenReports, listOpenReports } from './queue';
import { listUnseenRemovals, markRemovalSeen } from './removals';
import { describeReport } from './reportDetail';
import { resolveReport } from './verdicts';

/** What moderators do, and what members are told of it. */
export const moderationFeature: Feature = ({ route, http, job }, context) => {
  route('GET /moderation/summary', ({ caller }) => countOpenReports(context.db, caller.userId));
  route('GET /moderation/reports', ({ caller, query }) =>
    listOpenReports(context, caller.userId, query.cursor),
  );
  route('GET /moderation/reports/:id', ({ caller, params }) =>
    describeReport(context, caller.userId, params.id),
  );
  route('POST /moderation/reports/:id/resolve', ({ caller, params, body }) =>
    resolveReport(context, caller.userId, params.id, body.verdict),
  );
  route('GET /moderation/cases/:number', ({ caller, params }) =>
    findCase(context, caller.userId, params.number),
  );
  route('POST /moderation/cases/:number/undo', ({ caller, params }) =>
    undoCase(context, caller.userId, params.number),
  );

  route('GET /me/removals', ({ caller, query }) =>
    listUnseenRemovals(context, caller.userId, query.cursor),
  );
  route('POST /me/removals/:number/seen', ({ caller, params }) =>
    markRemovalSeen(context, caller.userId, params.number),
  );

  job(async (signal) => {
    if (await eraseLeftoverPosts(context.db, { signal })) await context.scrub();
  });
  http.addHook(
    'onClose',
    watchOperatorChanges(context, () => announceBans(context)),
  );
};
