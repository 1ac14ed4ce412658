import type { Socket } from 'socket.io';

/** The connection under a Socket.IO socket. */
export type EngineSocket = Socket['conn'];
