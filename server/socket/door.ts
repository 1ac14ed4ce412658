import { handshakeSchema } from '@voicematch/protocol';
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { admit } from '../accounts/gate';
import { findCaller } from '../accounts/sessions';
import type { Context } from '../context';
import { checked, explain } from '../failures';
import { Refusal } from '../refusal';
import type { EventTable } from './events';
import type { Hub } from './hub';
import type { MemberSocket, SocketServer } from './memberSocket';

const FRAME_BYTES = 32 * 1024;
const SOCKETS_PER_ACCOUNT = 10;

export function createSocketServer(http: HttpServer): SocketServer {
  const io: SocketServer = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: FRAME_BYTES,
    connectTimeout: 10_000,
  });
  return io;
}

interface Parts {
  io: SocketServer;
  hub: Hub;
  events: EventTable;
  serverId: string;
}

/** Admits members' sockets, and keeps the hub and the switchboard told of them. */
export function guardSockets(context: Context, { io, hub, events, serverId }: Parts): void {
  const { db, settings, switchboard, log } = context;

  async function identify(socket: MemberSocket): Promise<void> {
    if (typeof socket.handshake.auth.token !== 'string') throw new Refusal('unauthorized');
    const { token, timeZone, platform, away } = checked(handshakeSchema, socket.handshake.auth);
    const revocationsSeen = hub.revocations;
    const caller = admit(context, await findCaller(context, token), 'member');
    const { userId, deviceId } = caller;
    const others = hub.socketsOf(userId).filter(({ data }) => data.caller.deviceId !== deviceId);
    if (others.length >= SOCKETS_PER_ACCOUNT) {
      throw new Refusal('rate_limited', 'This account is open on too many devices.');
    }
    if (timeZone && timeZone !== caller.timeZone) {
      await db.updateTable('users').set({ timeZone }).where('id', '=', userId).execute();
    }
    const line = {
      deviceId,
      socketId: socket.id,
      serverId,
      since: performance.timeOrigin + performance.now(),
      connectsEarly: settings.earlyConnect.includes(platform ?? 'web'),
      away: away ?? false,
    };
    socket.data = { caller, token, line, revocationsSeen, burst: { second: 0, count: 0 } };
  }

  io.use((socket, next) => {
    identify(socket).then(
      () => next(),
      (error: unknown) => {
        const data = explain(error, log);
        next(Object.assign(new Error(data.code), { data }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { caller, token, line, revocationsSeen } = socket.data;
    const { userId } = caller;
    const hangUp = (): void => void socket.conn.close();
    hub.add(socket);
    switchboard.send({ kind: 'connect', userId, line }).catch(hangUp);
    socket.onAny((event: unknown, ...args: unknown[]) => void events.answer(socket, event, args));
    socket.on('disconnect', () => {
      hub.remove(socket);
      switchboard.send({ kind: 'disconnect', userId, socketId: line.socketId }).catch(hangUp);
    });
    // A revocation during the handshake found no socket to close.
    if (hub.revocations !== revocationsSeen) {
      findCaller(context, token)
        .then((current) => admit(context, current, 'member'))
        .catch(hangUp);
    }
  });
}
