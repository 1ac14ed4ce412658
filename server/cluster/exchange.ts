import type pg from 'pg';
import { limitWaiting } from '../db/postgres';
import type { Db } from '../db/tables';
import type { Letter } from '../socket/letters';
import type { SocketServer } from '../socket/memberSocket';
import type { Command, Outcome } from '../switchboard/commands';
import { rulesFrom, sendVia, type Exchange, type ExchangeParts } from '../switchboard/exchange';
import { FAILED } from '../switchboard/runner';
import { Bus } from './bus';
import { campaign, type Reign } from './election';
import { Healer } from './healer';
import { Leader } from './leader';
import { HEARTBEAT_MS, type Message } from './messages';
import { Uplink } from './uplink';

interface ClusterParts extends ExchangeParts {
  io: SocketServer;
  pool?: pg.Pool;
  url: string;
  serverId: string;
}

/** The exchange of one of any number of servers on one PostgreSQL database. */
export async function openClusterExchange(parts: ClusterParts): Promise<Exchange> {
  const { hub, url, serverId, log } = parts;
  let leader: Leader | null = null;
  /** The latest leader heard of, which may be this server. */
  let latest = { serverId: '', term: 0 };
  const healer = new Healer(parts);
  if (parts.pool) limitWaiting(parts.pool);

  const publish = (message: Message): void => bus.publish(message);
  const uplink = new Uplink(publish, () => hub.rollCall(serverId));
  const bus = new Bus<Message>(parts, {
    received(message, from) {
      if (message.type === 'leaving') {
        bus.forget(from);
        return partWith(from);
      }
      // A leader that thaws may still say things before it learns that it was replaced.
      if ('term' in message && message.term && message.term < latest.term) return;
      leader?.receive(message, from);
      if (message.type === 'lead') {
        latest = { serverId: from, term: message.term };
        if (!leader) uplink.follow(message.term, message.known.includes(serverId));
      }
      if (message.type === 'outcome' && message.to === serverId)
        uplink.answer(message.id, message.outcome);
      if (message.type === 'letters') hub.deliver(message.letters);
    },
    missed(from) {
      leader?.missed(from);
      if (from === latest.serverId) uplink.term = null;
      healer.heal();
    },
    silent(from) {
      log.warn({ serverId: from }, 'another server has gone silent');
      partWith(from);
      // It may have stored a ban or a message, and not lived to tell.
      healer.heal();
    },
  });

  function partWith(other: string): void {
    leader?.lose(other);
    if (other !== latest.serverId) return;
    uplink.term = null;
    // A database that was restored counts its terms from lower down.
    latest = { serverId: '', term: 0 };
  }

  function post(letters: Letter[], term?: number): void {
    const onward = letters.filter(({ to }) => !hub.holdsSocket(to));
    hub.deliver(letters);
    if (onward.length > 0) publish({ type: 'letters', term, letters: onward });
  }

  function lead(db: Db, term: number): Reign {
    latest = { serverId, term };
    const own = (leader = new Leader({
      ...parts,
      db,
      term,
      rules: rulesFrom(parts),
      post,
      publish,
    }));
    for (const command of hub.rollCall(serverId)) void own.run(command);
    uplink.handOver((command) => own.run(command));
    return {
      confirmed: () => own.beat(),
      end() {
        leader = null;
        if (latest.serverId === serverId) partWith(serverId);
        return own.stop();
      },
    };
  }

  const stopping = new AbortController();
  const campaigning = campaign(url, log, lead, stopping.signal);
  const heartbeat = setInterval(() => {
    publish({ type: 'alive' });
    bus.countSilence();
  }, HEARTBEAT_MS);
  const run = async (command: Command): Promise<Outcome> =>
    stopping.signal.aborted ? FAILED : (leader ?? uplink).run(command);
  await run({ kind: 'tick' });
  return {
    send: sendVia(run),
    post,
    async stop() {
      stopping.abort();
      clearInterval(heartbeat);
      await campaigning;
      uplink.handOver(run);
      publish({ type: 'leaving' });
      await bus.close();
      await healer.stop();
    },
  };
}
