import { HOUR } from '@voicematch/protocol';
import { expirePastCards } from '../../members/cardHistory';
import { eraseEncounters, expireEncounters } from '../../members/encounters';
import type { Feature } from '../registry';
import { block, eraseBlocks, listBlocked, unblock } from './blocks';
import { expireDeletedAccounts, keepAnswerable } from './deletedAccounts';
import { findAcquaintance, listEncounters, listReceivedMessages } from './encounters';
import { expireEvidence } from './evidence';
import { fileReport } from './reports';

export const REPORTS_PER_HOUR = 30;

/** How members block and report. */
export const safetyFeature: Feature = ({ route, job, onDeletion }, context) => {
  const { db, clock } = context;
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
  route('GET /blocks', ({ caller, query }) => listBlocked(db, caller.userId, query.cursor));

  route('GET /encounters', ({ caller, query }) =>
    listEncounters(context, caller.userId, query.cursor),
  );
  route('GET /encounters/:userId', ({ caller, params }) =>
    findAcquaintance(context, caller.userId, params.userId),
  );
  route('GET /encounters/:userId/messages', ({ caller, params, query }) =>
    listReceivedMessages(context, caller.userId, { senderId: params.userId, ...query }),
  );

  route('POST /reports', async ({ caller, body }) => {
    await reporting.take(caller.userId);
    return { id: await fileReport(context, caller.userId, body) };
  });

  job(async () => {
    await expireEncounters(db, clock.now());
    const erased = [];
    for (const expire of [expireEvidence, expirePastCards, expireDeletedAccounts])
      erased.push(await expire(db, clock.now()));
    if (erased.includes(true)) await context.scrub();
  });

  // Reports stay, with their evidence, and so do cases.
  onDeletion({
    prepare: (userId, { db }) => keepAnswerable(db, userId, clock.now()),
    async erase(userId, { db }) {
      await eraseBlocks(db, userId);
      await eraseEncounters(db, userId);
    },
  });
};
