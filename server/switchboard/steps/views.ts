import {
  RECONNECT_MS,
  TICKET_MS,
  type Activity,
  type CallView,
  type ChannelView,
  type IceSettings,
  type IdleCause,
  type ProposalView,
  type TicketView,
} from '@voicematch/protocol';
import { iceSettings } from '../../relay/credentials';
import {
  holdOf,
  owns,
  partnerOf,
  talkedBy,
  type CallRecord,
  type CallSession,
  type Member,
  type Participant,
  type Ticket,
} from './model';
import type { SwitchboardState } from './state';

/** Whether the pair may go around the relay: only friends, once both have accepted, if allowed. */
export function mayGoDirect({ rules }: SwitchboardState, session: CallSession): boolean {
  if (!rules.directFriendCalls || session.origin !== 'friend' || !session.call) return false;
  // The friendship may have ended since the ring.
  const [caller, callee] = session.participants;
  return caller.member.snapshot.friends.has(callee.member.id);
}

/** Signed once for all the events of a step. */
export function iceFor(state: SwitchboardState, participant: Participant): IceSettings {
  const { now, rules } = state;
  const { member, session, lastIce } = participant;
  const direct = mayGoDirect(state, session);
  if (lastIce?.at === now && lastIce.direct === direct) return lastIce.settings;
  const settings = iceSettings(rules.relay, member.id, now, direct);
  participant.lastIce = { at: now, direct, settings };
  return settings;
}

function channelView(state: SwitchboardState, participant: Participant): ChannelView {
  const { session } = participant;
  return {
    channelName: session.id,
    origin: session.origin,
    partner: partnerOf(participant).card,
    offerer: participant === session.participants[0],
    ice: iceFor(state, participant),
    connectEarly: session.connectEarly,
  };
}

export function proposalView(state: SwitchboardState, participant: Participant): ProposalView {
  const { id, origin, participants, expiresAt } = participant.session;
  return {
    ...channelView(state, participant),
    proposalId: id,
    expiresInMs: expiresAt - state.now,
    role: origin === 'match' ? 'match' : participant === participants[0] ? 'caller' : 'callee',
    saidCall: participant.decision === 'call',
  };
}

function callView(state: SwitchboardState, participant: Participant, call: CallRecord): CallView {
  const { muted, member } = partnerOf(participant);
  return {
    ...channelView(state, participant),
    callId: participant.session.id,
    elapsedMs: state.now - call.startedAt,
    talkedMs: talkedBy(call, state.now) ?? 0,
    partnerMuted: muted,
    partnerReturnsInMs:
      member.droppedAt === null ? null : Math.max(0, member.droppedAt + RECONNECT_MS - state.now),
  };
}

function ticketView({ id, wants, expiresAt }: Ticket, time: number): Omit<TicketView, 'hold'> {
  const expiresInMs = expiresAt - time;
  return { id, ...wants, expiresInMs, elapsedMs: TICKET_MS - expiresInMs };
}

/** A member's activity, as one of their devices sees it. */
export function activityView(
  state: SwitchboardState,
  member: Member | undefined,
  deviceId: string,
  cause?: IdleCause,
): Activity {
  if (member?.participant) {
    const { participant } = member;
    const { id, call } = participant.session;
    if (!owns(member, deviceId))
      return { state: call ? 'in_call' : 'previewing', elsewhere: true, activityId: id };
    return call
      ? { state: 'in_call', elsewhere: false, call: callView(state, participant, call) }
      : {
          state: 'previewing',
          elsewhere: false,
          proposal: proposalView(state, participant),
          ticketId: member.ticket?.id,
          pausedTicket: member.ticket
            ? ticketView(member.ticket, participant.session.createdAt)
            : undefined,
        };
  }
  if (!member?.ticket) return cause ? { state: 'idle', cause } : { state: 'idle' };
  if (!owns(member, deviceId))
    return { state: 'searching', elsewhere: true, activityId: member.ticket.id };
  const ticket = { ...ticketView(member.ticket, state.now), hold: holdOf(member.ticket) };
  return { state: 'searching', elsewhere: false, ticket };
}
