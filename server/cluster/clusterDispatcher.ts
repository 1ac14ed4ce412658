import { limitWaiting } from '../db/postgres';
import type { Db } from '../db/tables';
import type { OutboundEvent } from '../members/outboundEvents';
import type { SocketServer } from '../socket/memberSocket';
import { FAILED } from '../switchboard/runner';
import type { Command, Outcome } from '../switchboard/steps/commands';
import { Bus } from './bus';
import { rulesFrom, sendVia, type Dispatcher, type DispatcherParts } from './dispatcher';
import { runElection, type Leadership } from './election';
import { Leader } from './leader';
import { LeaderClient } from './leaderClient';
import { HEARTBEAT_MS, type Message } from './messages';
import { Resync } from './resync';

interface ClusterParts extends DispatcherParts {
  io: SocketServer;
  url: string;
  serverId: string;
}

/** The dispatcher of one of any number of servers on one PostgreSQL database. */
export async function openClusterDispatcher(parts: ClusterParts): Promise<Dispatcher> {
  const { localSockets, url, serverId, log } = parts;
  let leader: Leader | null = null;
  /** The latest leader heard of, which may be this server. */
  let latest = { serverId: '', term: 0 };
  const resync = new Resync(parts);
  if (parts.pool) limitWaiting(parts.pool);

  const publish = (message: Message): void => bus.publish(message);
  const leaderClient = new LeaderClient(publish, () => localSockets.connectionCommands(serverId));
  const bus = new Bus<Message>(parts, {
    received(message, from) {
      if (message.type === 'leaving') {
        bus.forget(from);
        return forgetServer(from);
      }
      // A leader that was frozen may still publish before it learns that it was replaced.
      if ('term' in message && message.term && message.term < latest.term) return;
      leader?.receive(message, from);
      if (message.type === 'lead') {
        latest = { serverId: from, term: message.term };
        if (!leader) leaderClient.follow(message.term, message.known.includes(serverId));
      }
      if (message.type === 'outcome' && message.to === serverId)
        leaderClient.answer(message.id, message.outcome);
      if (message.type === 'events') localSockets.deliver(message.events);
    },
    missed(from) {
      leader?.missed(from);
      if (from === latest.serverId) leaderClient.term = null;
      resync.request();
    },
    silent(from) {
      log.warn({ serverId: from }, 'another server has gone silent');
      forgetServer(from);
      // It may have stored a ban or a message, and died before publishing the event.
      resync.request();
    },
  });

  function forgetServer(other: string): void {
    leader?.lose(other);
    if (other !== latest.serverId) return;
    leaderClient.term = null;
    // A database that was restored counts its terms from lower down.
    latest = { serverId: '', term: 0 };
  }

  function emit(events: OutboundEvent[], term?: number): void {
    const onward = events.filter(({ to }) => !localSockets.holdsSocket(to));
    localSockets.deliver(events);
    if (onward.length > 0) publish({ type: 'events', term, events: onward });
  }

  function lead(db: Db, term: number): Leadership {
    latest = { serverId, term };
    const own = (leader = new Leader({
      ...parts,
      db,
      term,
      rules: rulesFrom(parts),
      emit,
      publish,
    }));
    for (const command of localSockets.connectionCommands(serverId)) void own.run(command);
    leaderClient.handOver((command) => own.run(command));
    return {
      confirmed: () => own.beat(),
      end() {
        leader = null;
        if (latest.serverId === serverId) forgetServer(serverId);
        return own.stop();
      },
    };
  }

  const stopping = new AbortController();
  const election = runElection(url, log, lead, stopping.signal);
  const heartbeat = setInterval(() => {
    publish({ type: 'alive' });
    bus.countSilence();
  }, HEARTBEAT_MS);
  const run = async (command: Command): Promise<Outcome> =>
    stopping.signal.aborted ? FAILED : (leader ?? leaderClient).run(command);
  await run({ kind: 'tick' });
  return {
    send: sendVia(run),
    emit,
    async stop() {
      stopping.abort();
      clearInterval(heartbeat);
      await election;
      leaderClient.handOver(run);
      publish({ type: 'leaving' });
      await bus.close();
      await resync.stop();
    },
  };
}
