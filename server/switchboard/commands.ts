import type {
  ClientPayload,
  EndReason,
  ErrorBody,
  IceSettings,
  Origin,
  Outlook,
} from '@voicematch/protocol';
import type { EventEmitter } from 'node:events';

/** One connected device. */
export interface Line {
  deviceId: string;
  socketId: string;
  serverId: string;
  /** When it connected. Of two sockets with one token, the later stays. */
  since: number;
  connectsEarly: boolean;
  away: boolean;
}

interface Sender {
  userId: string;
  deviceId: string;
}

/** Each command's fields. All are plain JSON, and all are safe to send twice. */
export interface CommandFields {
  connect: { userId: string; line: Line };
  disconnect: { userId: string; socketId: string };
  /** Every socket of that server is gone, but for those named. */
  serverLost: { serverId: string; except?: string[] };
  presence: Sender & { away: boolean };
  start: Sender & ClientPayload<'ticket.start'>;
  cancel: Sender & ClientPayload<'ticket.cancel'>;
  widen: Sender & ClientPayload<'ticket.widen'>;
  outlook: Sender & ClientPayload<'ticket.outlook'>;
  decide: Sender & ClientPayload<'proposal.decide'>;
  ring: Sender & { id: string; toId: string; origin: Exclude<Origin, 'match'> };
  signal: Sender & { signal: ClientPayload<'call.signal'> };
  credentials: Sender & ClientPayload<'call.refresh'>;
  mute: Sender & ClientPayload<'call.mute'>;
  hangUp: Sender & ClientPayload<'call.hangup'>;
  end: Sender;
  /**
   * Send after storing a block, an unblock, a sanction, a deletion or a removed profile, naming
   * everyone it concerns. The switchboard reads them again and ends what may not go on.
   */
  reread: { userIds: string[] };
  /** Ends the pair's preview or call, if they are in one, as reported. */
  report: { userId: string; otherId: string };
  whoIsOnline: { userIds: string[] };
  census: object;
  /** Does nothing but let deadlines pass. */
  tick: object;
}

export type CommandKind = keyof CommandFields;
export type Command<K extends CommandKind = CommandKind> = {
  [Kind in K]: { kind: Kind } & CommandFields[Kind];
}[K];

interface Answers {
  outlook: { outlook: Outlook };
  credentials: { ice: IceSettings };
  whoIsOnline: { online: string[] };
  census: { online: number; waiting: number; previews: number; calls: number };
}
export type Answer<K extends CommandKind> = K extends keyof Answers ? Answers[K] : object;

/** A command's answer, or its refusal. */
export type Outcome = { answer: object } | { refused: ErrorBody };

export interface Switchboard {
  /** Resolves once the command's effects are on disk. Rejects with a `Refusal`. */
  send<K extends CommandKind>(command: { kind: K } & CommandFields[K]): Promise<Answer<K>>;
}

export type Happening =
  | { kind: 'presence'; userId: string; online: boolean }
  | { kind: 'proposed'; waitedMs: number }
  | { kind: 'callEnded'; reason: EndReason };

export type Happenings = EventEmitter<{ [H in Happening as H['kind']]: [H] }>;
