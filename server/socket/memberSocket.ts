import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Caller } from '../members/sessions';
import type { Connection } from '../switchboard/steps/commands';

interface SocketData {
  caller: Caller;
  token: string;
  connection: Connection;
  /** The search that the device knew of when it connected. */
  ticketId: string | undefined;
  /** How many revocations this server had seen when the token was checked. */
  revocationsSeen: number;
  /** Events received in the current second. */
  burst: { second: number; count: number };
}

type Events = DefaultEventsMap;
export type SocketServer = Server<Events, Events, Events, SocketData>;
export type MemberSocket = Socket<Events, Events, Events, SocketData>;
