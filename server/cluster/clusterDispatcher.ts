import { MINUTE } from '@voicematch/protocol';
import type pg from 'pg';
import { limitWaiting, localAddressOf } from '../db/postgres';
import { storedSecret } from '../db/secrets';
import type { Db } from '../db/tables';
import type { OutboundEvent } from '../members/outboundEvents';
import { BatchApplier } from '../switchboard/batches';
import { FAILED } from '../switchboard/runner';
import { createPostgresWriter } from '../switchboard/store';
import { connectToLeader, listenForFollowers, type LeaderSocket } from './channel';
import { applierSettings, sendVia, type Dispatcher, type DispatcherParts } from './dispatcher';
import { runElection } from './election';
import { Leader } from './leader';
import { LeaderClient } from './leaderClient';
import { Resync } from './resync';

interface ClusterParts extends DispatcherParts {
  pool: pg.Pool;
  url: string;
  serverId: string;
}

/** The dispatcher of one of any number of servers on one PostgreSQL database. */
export async function openClusterDispatcher(parts: ClusterParts): Promise<Dispatcher> {
  const { localSockets, pool, url, serverId, settings, log } = parts;
  const secret = await storedSecret(parts.db, 'cluster');
  const host = settings.cluster.host ?? (await localAddressOf(pool));
  limitWaiting(pool);

  // At most one of these two is set.
  let leader: Leader | null = null;
  let following: { address: string; socket: LeaderSocket } | null = null;
  let started = false;
  let quietUntil = 0;
  const client = new LeaderClient();
  const resync = new Resync(parts);
  const deliver = (events: OutboundEvent[]): void => localSockets.deliver(events);

  function unfollow(): void {
    const socket = following?.socket;
    following = null;
    socket?.disconnect();
    client.sendTo(null);
  }

  function follow(address: string): void {
    if (following?.address === address) return;
    unfollow();
    const socket = connectToLeader(address, secret, { serverId, rejoining: started });
    following = { address, socket };
    const lost = (): void => void (following?.socket === socket && unfollow());
    socket
      .on('events', deliver)
      .on('resync', () => resync.request())
      .on('disconnect', lost);
    socket.on('connect', () => {
      socket.emit('commands', localSockets.connectionCommands(serverId), () => {});
      client.sendTo((commands, answer) => socket.emit('commands', commands, answer));
    });
    socket.on('connect_error', () => {
      lost();
      if (performance.now() < quietUntil) return;
      quietUntil = performance.now() + MINUTE;
      log.warn(
        { address },
        "can't reach the leader; if this lasts, check its CLUSTER_HOST and CLUSTER_PORT",
      );
    });
  }

  function lead(db: Db): () => Promise<void> {
    unfollow();
    const write = createPostgresWriter(db);
    const { apply } = new BatchApplier({ db, write, ...applierSettings(parts) });
    const own = (leader = new Leader({
      ...parts,
      apply,
      deliver,
      resync: () => resync.request(),
    }));
    if (started) resync.request();
    void own.runAll(localSockets.connectionCommands(serverId));
    client.sendTo((commands, answer) => void own.runAll(commands).then(answer));
    return () => {
      leader = null;
      client.sendTo(null);
      return own.stop();
    };
  }

  const listener = await listenForFollowers({ ...settings.cluster, host }, secret, (follower) =>
    leader ? leader.accept(follower) : follower.disconnect(true),
  );
  const stopping = new AbortController();
  const election = runElection(
    url,
    log,
    { address: listener.address, follow, lead },
    stopping.signal,
  );
  await client.run({ kind: 'tick' });
  started = true;
  return {
    send: sendVia((command) => client.run(command)),
    emit(events) {
      if (leader) return leader.emit(events);
      deliver(events);
      if (following?.socket.connected) following.socket.emit('events', events);
    },
    async stop() {
      stopping.abort();
      await election;
      unfollow();
      client.sendTo((commands, answer) => answer(commands.map(() => FAILED)));
      await listener.close();
      await resync.stop();
    },
  };
}
