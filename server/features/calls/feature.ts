import type { Caller } from '../../members/sessions';
import { eraseSearches, forgetOldSearches } from '../../switchboard/retention';
import type { Connection } from '../../switchboard/steps/commands';
import { Refusal } from '../../utils/refusal';
import type { Feature } from '../registry';
import { recentCalls } from './history';
import { ringOrigin } from './ringOrigin';

const from = ({ userId, deviceId }: Caller): Pick<Caller, 'userId' | 'deviceId'> => ({
  userId,
  deviceId,
});

/** Turns socket events into commands. */
export const callsFeature: Feature = ({ event, route, job, onDeletion }, context) => {
  const { send } = context.switchboard;

  /** A match that can't become a call would still keep the pair apart for 24 hours. */
  function requireRelay(): void {
    if (!context.relayMonitor.anyAddressWorks) throw new Refusal('calls_unavailable');
  }

  event(
    'ticket.start',
    (input, caller) => {
      requireRelay();
      return send({ kind: 'start', ...from(caller), ...input });
    },
    'current_terms',
  );
  event('ticket.cancel', (input, caller) => send({ kind: 'cancel', ...from(caller), ...input }));
  event('ticket.widen', (input, caller) => send({ kind: 'widen', ...from(caller), ...input }));
  event('ticket.resume', (input, caller) => send({ kind: 'resume', ...from(caller), ...input }));
  event('ticket.outlook', (input, caller) => send({ kind: 'outlook', ...from(caller), ...input }));
  event('proposal.decide', (input, caller) => send({ kind: 'decide', ...from(caller), ...input }));
  event('call.signal', (signal, caller) => send({ kind: 'signal', ...from(caller), signal }));
  event('call.refresh', (input, caller) =>
    send({ kind: 'credentials', ...from(caller), ...input }),
  );
  event('call.mute', (input, caller) => send({ kind: 'mute', ...from(caller), ...input }));
  event('call.sound', (input, caller) => send({ kind: 'sound', ...from(caller), ...input }));
  event('call.hangup', (input, caller) => send({ kind: 'hangUp', ...from(caller), ...input }));
  event('activity.end', (input, caller) => send({ kind: 'end', ...from(caller), ...input }));

  event(
    'call.ring',
    async (input, caller) => {
      requireRelay();
      const origin = await ringOrigin(context, caller.userId, input);
      if (!origin) throw new Refusal('unavailable');
      return send({ kind: 'ring', ...from(caller), id: input.id, toId: input.toId, origin });
    },
    'current_terms',
  );

  function changeConnection(
    caller: Caller,
    connection: Connection,
    change: Partial<Connection>,
  ): Promise<object> {
    // Kept on the socket too, so that a new leader is told of it.
    const { presence, notices } = Object.assign(connection, change);
    return send({ kind: 'presence', ...from(caller), presence, notices });
  }
  event('presence', ({ state }, caller, connection) =>
    changeConnection(caller, connection, { presence: state }),
  );
  event('match.notices', ({ enabled }, caller, connection) =>
    changeConnection(caller, connection, { notices: enabled }),
  );

  route('GET /calls', ({ caller, query }) => recentCalls(context, caller.userId, query.cursor));
  job((signal) => forgetOldSearches(context, signal));

  onDeletion({ finish: (userId, { db, limit }) => eraseSearches(db, userId, limit) });
};
