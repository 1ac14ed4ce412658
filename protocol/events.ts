import { z } from 'zod';
import type { Activity, EndReason, IceSettings, Outlook, ProposalView } from './activity';
import { timeZoneSchema } from './age';
import type { ErrorBody } from './errors';
import { MAX_TYPE_FILTERS } from './limits';
import { genderSchema, idSchema, typeCodeSchema, type Card } from './people';
import { messageDraftSchema, type Message } from './routes/chat';
import { signalSchema, type Description, type Signal } from './signal';

export const PLATFORMS = ['web', 'ios', 'android'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/** A refused connection's error carries an `ErrorBody` as its `data`. */
export const handshakeSchema = z.object({
  token: z.string().max(200),
  /** A zone that the server doesn't know leaves the account's as it is. */
  timeZone: timeZoneSchema.optional().catch(undefined),
  platform: z.enum(PLATFORMS).optional(),
  /** Set by a phone that reconnects from the background. */
  away: z.boolean().optional(),
  /** Set by a browser tab that is out of sight. */
  hidden: z.boolean().optional(),
  /** False for a device that wants no `match.waiting`. */
  notices: z.boolean().optional(),
  /** The search that the device last knew of. If that has ended, the first activity says why. */
  ticketId: idSchema.optional(),
});
export type Handshake = z.infer<typeof handshakeSchema>;

/** A `hidden` device keeps searching, and counts as `away` if its socket then drops. */
const presenceSchema = z.enum(['active', 'hidden', 'away']);
export type Presence = z.infer<typeof presenceSchema>;

const ticketId = z.object({ id: idSchema });

/** What a client may send. Each is acknowledged, and each is safe to repeat. */
export const clientEvents = {
  'ticket.start': ticketId.extend({
    types: z.array(typeCodeSchema).max(MAX_TYPE_FILTERS, `Choose up to ${MAX_TYPE_FILTERS} types.`),
    gender: genderSchema.nullable(),
  }),
  'ticket.cancel': ticketId,
  /** Drops both filters, or all but the one to keep. */
  'ticket.widen': ticketId.extend({ keep: z.enum(['types', 'gender']).optional() }),
  /** Says that the member is still there, after unanswered previews. */
  'ticket.resume': ticketId,
  'ticket.outlook': ticketId,
  'proposal.decide': z.object({ proposalId: idSchema, decision: z.enum(['call', 'skip']) }),
  /** Rings a friend, the author of the invite `postId`, or the partner in the dropped call `callId`. */
  'call.ring': z.object({
    id: idSchema,
    toId: idSchema,
    postId: idSchema.optional(),
    callId: idSchema.optional(),
  }),
  'call.signal': signalSchema,
  /** Asks for fresh relay credentials, for an ICE restart. */
  'call.refresh': z.object({ channelName: idSchema }),
  'call.mute': z.object({ callId: idSchema, muted: z.boolean() }),
  /** The device's count of the call's time with sound, and whether sound is arriving now. */
  'call.sound': z.object({ callId: idSchema, talkedMs: z.number().min(0), flowing: z.boolean() }),
  'call.hangup': z.object({
    callId: idSchema,
    reason: z.enum(['hangup', 'network']).optional(),
    /** Returns both members to their searches, if the call has only just begun and had no sound. */
    keepSearching: z.boolean().optional(),
  }),
  /** Ends what the member is doing, on whichever device. Name it, so that a repeat ends no other. */
  'activity.end': z.object({ activityId: idSchema.optional() }),
  /** Turns `match.waiting` on or off for this socket. */
  'match.notices': z.object({ enabled: z.boolean() }),
  'message.send': messageDraftSchema,
  presence: z.object({ state: presenceSchema }),
};

export type ClientEvent = keyof typeof clientEvents;
export type ClientPayload<E extends ClientEvent> = z.infer<(typeof clientEvents)[E]>;

interface AckExtras {
  /** `told` means that idle members are being shown that this ticket is waiting. */
  'ticket.outlook': { outlook: Outlook; told: boolean };
  'call.refresh': { ice: IceSettings };
  'message.send': { message: Message };
}

/** What a successful acknowledgement holds besides `ok`. */
export type AckData<E extends ClientEvent> = E extends keyof AckExtras ? AckExtras[E] : object;
export type Ack<E extends ClientEvent> = ({ ok: true } & AckData<E>) | ({ ok: false } & ErrorBody);

export interface ServerEvents {
  'activity.changed': Activity;
  /**
   * Whether a search for anyone would find someone now. Only with `interrupt` may the app raise a
   * banner or a notification.
   */
  'match.waiting': { waiting: boolean; interrupt: boolean };
  /** A gender search was used, on this device or another. */
  'genderSearches.changed': { left: number; resetsInMs: number };
  'proposal.created': ProposalView;
  'proposal.closed': { proposalId: string };
  'call.ready': {
    callId: string;
    channelName: string;
    offer: Description | null;
    ice: IceSettings;
  };
  'call.signal': Signal;
  'call.closed': { callId: string; reason: EndReason };
  /** A call from `from` was missed or, without it, some were seen. */
  'missedCalls.changed': { from?: Card };
  /** Sent to both people, each with their own count of unread chats. `from` is the sender's card. */
  'message.new': Message & { toId: string; from: Card; unreadChats: number };
  /** The member has read a chat, on this device or another. */
  'chat.read': { friendId: string; upTo: number; unreadChats: number };
  'friend.request': { id: string; from: Card };
  /** A friendship or request began or ended, or a block changed: lists are worth fetching again. */
  'friends.changed': Record<string, never>;
  'presence.changed': { userId: string; online: boolean };
  /** The account is worth fetching again. */
  'account.changed': Record<string, never>;
  /** Sent to moderators. */
  'report.new': { id: string };
  'report.resolved': { id: string };
  /** The last event before the server closes a socket. Reconnecting will not help. */
  'session.ended': { cause: 'revoked' | 'replaced' };
}
export type ServerEvent = keyof ServerEvents;
