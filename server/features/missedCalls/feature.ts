import type { Feature } from '../registry';
import { listMissedCalls } from './reading';
import { eraseMissedCalls, forgetOldMissedCalls, markSeen, recordMissedCall } from './writing';

export const missedCallsFeature: Feature = ({ route, job, onDeletion }, context) => {
  const { db, domainEvents, log } = context;
  const warn = (error: unknown): void => log.warn({ err: error }, 'missed calls not updated');

  domainEvents.on('ringMissed', (ring) => void recordMissedCall(context, ring).catch(warn));
  // Two people who are talking have nothing to ring each other back about.
  domainEvents.on('ringAnswered', ({ callerId, calleeId }) => {
    markSeen(context, calleeId, callerId).catch(warn);
    markSeen(context, callerId, calleeId).catch(warn);
  });

  route('GET /missed-calls', ({ caller, query }) =>
    listMissedCalls(db, caller.userId, query.cursor),
  );
  route('POST /missed-calls/seen', ({ caller, body }) =>
    markSeen(context, caller.userId, body.callerId),
  );

  job(() => forgetOldMissedCalls(context));
  onDeletion({ finish: (userId, { db }) => eraseMissedCalls(db, userId) });
};
