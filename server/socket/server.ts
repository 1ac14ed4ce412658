import { handshakeSchema } from '@voicematch/protocol';
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { BaseContext } from '../baseContext';
import { requireAccess } from '../members/access';
import { updateAccount } from '../members/accounts';
import { findCaller } from '../members/sessions';
import type { Connection } from '../switchboard/steps/commands';
import type { Switchboard } from '../switchboard/switchboard';
import { checked, ignoreIfTransient, toErrorBody } from '../utils/errors';
import { Refusal } from '../utils/refusal';
import type { EngineSocket } from './engineSocket';
import type { EventTable } from './events';
import { guardAgainstFloods } from './floodGuard';
import { joinWrites } from './joinWrites';
import type { LocalSockets } from './localSockets';
import type { MemberSocket, SocketServer } from './memberSocket';
import { forgetSentPackets } from './sentPackets';

const FRAME_BYTES = 32 * 1024;
const SOCKETS_PER_ACCOUNT = 10;

export function createSocketServer(http: HttpServer): SocketServer {
  const io: SocketServer = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: FRAME_BYTES,
    connectTimeout: 10_000,
  });
  io.engine.on('connection', (engineSocket: EngineSocket) => {
    guardAgainstFloods(engineSocket);
    joinWrites(engineSocket);
    forgetSentPackets(engineSocket);
    // As Socket.IO's guide to tuning advises: it would keep the request as long as the socket.
    Object.assign(engineSocket, { request: null });
  });
  return io;
}

interface Parts {
  io: SocketServer;
  localSockets: LocalSockets;
  events: EventTable;
  serverId: string;
  switchboard: Switchboard;
}

/** Admits members' sockets, and keeps `localSockets` and the switchboard told of them. */
export function guardSockets(
  context: BaseContext,
  { io, localSockets, events, serverId, switchboard }: Parts,
): void {
  const { db, settings, log } = context;

  async function identify(socket: MemberSocket): Promise<void> {
    if (typeof socket.handshake.auth.token !== 'string') throw new Refusal('unauthorized');
    const handshake = checked(handshakeSchema, socket.handshake.auth);
    const { token, timeZone, platform, away, hidden, notices = true, ticketId } = handshake;
    const revocationsSeen = localSockets.revocations;
    const caller = requireAccess(context, await findCaller(context, token), 'member');
    const { userId, deviceId } = caller;
    const others = localSockets
      .socketsOf(userId)
      .filter(({ data }) => data.caller.deviceId !== deviceId);
    if (others.length >= SOCKETS_PER_ACCOUNT) {
      throw new Refusal('rate_limited', 'This account is open on too many devices.');
    }
    if (timeZone && timeZone !== caller.timeZone) {
      await updateAccount(db, userId, { timeZone }).catch(ignoreIfTransient);
    }
    const connection: Connection = {
      deviceId,
      socketId: socket.id,
      serverId,
      since: performance.timeOrigin + performance.now(),
      connectsEarly: settings.earlyConnect.includes(platform ?? 'web'),
      presence: away ? 'away' : hidden ? 'hidden' : 'active',
      notices,
    };
    socket.data = {
      caller,
      token,
      connection,
      ticketId,
      revocationsSeen,
      burst: { second: 0, count: 0 },
    };
  }

  const greeted = new WeakSet<EngineSocket>();
  io.use((socket, next) => {
    // Socket.IO would take any number of handshakes on one connection, until one has succeeded.
    if (greeted.has(socket.conn)) return void socket.conn.close();
    greeted.add(socket.conn);
    identify(socket).then(
      () => next(),
      (error: unknown) => {
        const data = toErrorBody(error, log);
        next(Object.assign(new Error(data.code), { data }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { caller, token, connection, ticketId, revocationsSeen } = socket.data;
    const { userId } = caller;
    const close = (): void => void socket.conn.close();
    localSockets.add(socket);
    switchboard.send({ kind: 'connect', userId, connection, ticketId }).catch(close);
    socket.onAny((event: unknown, ...args: unknown[]) => void events.answer(socket, event, args));
    socket.on('disconnect', (reason) => {
      // A connection that has left Socket.IO would stay open for good, and count towards no limit.
      if (reason === 'client namespace disconnect') close();
      localSockets.remove(socket);
      switchboard.send({ kind: 'disconnect', userId, socketId: connection.socketId }).catch(close);
    });
    // A revocation during the handshake found no socket to close.
    if (localSockets.revocations !== revocationsSeen) {
      findCaller(context, token)
        .then((current) => requireAccess(context, current, 'member'))
        .catch(close);
    }
  });
}
