import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Caller } from '../accounts/sessions';
import type { Line } from '../switchboard/commands';

interface SocketData {
  caller: Caller;
  token: string;
  line: Line;
  /** How many revocations this server had seen when the token was checked. */
  revocationsSeen: number;
  /** Events received in the current second. */
  burst: { second: number; count: number };
}

type Events = DefaultEventsMap;
export type SocketServer = Server<Events, Events, Events, SocketData>;
export type MemberSocket = Socket<Events, Events, Events, SocketData>;
