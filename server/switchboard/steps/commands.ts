import type {
  Card,
  ClientPayload,
  EndReason,
  ErrorBody,
  IceSettings,
  Origin,
  Outlook,
  Presence,
} from '@voicematch/protocol';

/** One connected device. */
export interface Connection {
  deviceId: string;
  socketId: string;
  serverId: string;
  /** When it connected. Of two sockets with one token, the later stays. */
  since: number;
  connectsEarly: boolean;
  presence: Presence;
  /** Whether it wants `match.waiting`. */
  notices: boolean;
}

type DirectOrigin = Exclude<Origin, 'match'>;

interface Sender {
  userId: string;
  deviceId: string;
}

/** Each command's fields. All are plain JSON, and all are safe to send twice. */
export interface CommandFields {
  connect: {
    userId: string;
    connection: Connection;
    /** The search that the device last knew of. */
    ticketId?: string;
    /** The socket isn't new, and may have missed events or heard from another switchboard. */
    resync?: boolean;
  };
  disconnect: { userId: string; socketId: string };
  /** Every socket of that server is gone, but for those named. */
  serverLost: { serverId: string; except?: string[] };
  presence: Sender & Pick<Connection, 'presence' | 'notices'>;
  start: Sender & ClientPayload<'ticket.start'>;
  cancel: Sender & ClientPayload<'ticket.cancel'>;
  widen: Sender & ClientPayload<'ticket.widen'>;
  resume: Sender & ClientPayload<'ticket.resume'>;
  outlook: Sender & ClientPayload<'ticket.outlook'>;
  decide: Sender & ClientPayload<'proposal.decide'>;
  ring: Sender & { id: string; toId: string; origin: DirectOrigin };
  signal: Sender & { signal: ClientPayload<'call.signal'> };
  credentials: Sender & ClientPayload<'call.refresh'>;
  mute: Sender & ClientPayload<'call.mute'>;
  sound: Sender & ClientPayload<'call.sound'>;
  hangUp: Sender & ClientPayload<'call.hangup'>;
  end: Sender & ClientPayload<'activity.end'>;
  /**
   * Sent by `changeMembers`. The switchboard reads these members again, and ends whatever they may
   * no longer do.
   */
  membersChanged: { userIds: string[] };
  /** Ends the pair's preview or call, if they are in one, as reported. */
  report: { userId: string; otherId: string };
  whoIsOnline: { userIds: string[] };
  whoCanBeRung: { userIds: string[] };
  census: object;
  /** Does nothing but let deadlines pass. */
  tick: object;
}

export type CommandKind = keyof CommandFields;
export type Command<K extends CommandKind = CommandKind> = {
  [Kind in K]: { kind: Kind } & CommandFields[Kind];
}[K];

/** No client retries these, so they are kept through a database failure instead of being refused. */
export const ABOUT_CONNECTIONS = new Set<CommandKind>([
  'connect',
  'disconnect',
  'serverLost',
  'presence',
]);

interface Answers {
  outlook: { outlook: Outlook; told: boolean };
  credentials: { ice: IceSettings };
  whoIsOnline: { online: string[] };
  whoCanBeRung: { ringable: string[] };
  census: { online: number; waiting: number; previews: number; calls: number };
}
export type Answer<K extends CommandKind> = K extends keyof Answers ? Answers[K] : object;

/** A command's answer, or its refusal. */
export type Outcome = { answer: object } | { refused: ErrorBody };

/** Something that happened, for other parts of the server to act on or count. */
export type DomainEvent =
  | { kind: 'presence'; userId: string; online: boolean }
  | { kind: 'proposed'; waitedMs: number }
  | { kind: 'ringMissed'; caller: Card; calleeId: string; origin: DirectOrigin }
  | { kind: 'ringAnswered'; callerId: string; calleeId: string }
  | { kind: 'callEnded'; reason: EndReason | 'never_connected' };
