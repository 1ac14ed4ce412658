import type { Db } from '../db/tables';
import type { Letter } from '../socket/letters';
import type { SocketServer } from '../socket/memberSocket';
import type { Command, Outcome } from '../switchboard/commands';
import { rulesFrom, sendVia, type Exchange, type ExchangeParts } from '../switchboard/exchange';
import { FAILED } from '../switchboard/runner';
import { Bus } from './bus';
import { campaign, type Reign } from './election';
import { Leader } from './leader';
import { HEARTBEAT_MS, type Message } from './messages';
import { Uplink } from './uplink';

interface ClusterParts extends ExchangeParts {
  io: SocketServer;
  url: string;
  serverId: string;
}

/** The exchange of one of any number of servers on one PostgreSQL database. */
export async function openClusterExchange(parts: ClusterParts): Promise<Exchange> {
  const { hub, url, serverId, log } = parts;
  let leader: Leader | null = null;

  const publish = (message: Message): void => bus.publish(message);
  const uplink = new Uplink(publish, () => hub.rollCall(serverId));
  const bus = new Bus<Message>(parts, {
    received(message, from) {
      leader?.receive(message, from);
      if (message.type === 'lead' && !leader)
        uplink.follow(message.term, message.known.includes(serverId));
      if (message.type === 'outcome' && message.to === serverId)
        uplink.answer(message.id, message.outcome);
      if (message.type === 'letters' && (!message.term || message.term === uplink.term))
        hub.deliver(message.letters);
    },
    missed(from) {
      log.warn('messages from another server were lost, so members are made to reconnect');
      leader?.missed(from);
      uplink.term = null;
      // What was lost may be a chat message or a ban. Reconnecting checks the token and catches up.
      hub.dropAll();
    },
  });

  function post(letters: Letter[], term?: string): void {
    const onward = letters.filter(({ to }) => !hub.holdsSocket(to));
    hub.deliver(letters);
    if (onward.length > 0) publish({ type: 'letters', term, letters: onward });
  }

  function lead(db: Db): Reign {
    const own = (leader = new Leader({ ...parts, db, rules: rulesFrom(parts), post, publish }));
    for (const command of hub.rollCall(serverId)) void own.run(command);
    uplink.handOver((command) => own.run(command));
    return {
      confirmed: () => own.beat(),
      end() {
        leader = null;
        return own.stop();
      },
    };
  }

  const stopping = new AbortController();
  const campaigning = campaign(url, log, lead, stopping.signal);
  const heartbeat = setInterval(() => leader || publish({ type: 'alive' }), HEARTBEAT_MS);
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
      await bus.close();
    },
  };
}
