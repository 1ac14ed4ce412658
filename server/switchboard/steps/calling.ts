import { SECOND, type Signal } from '@voicematch/protocol';
import { hash } from 'node:crypto';
import { screenSignal } from '../../relay/signalCheck';
import { Refusal } from '../../utils/refusal';
import type { Answer, Command } from './commands';
import { leaveSession, withdraw } from './endings';
import { partnerOf, type Participant } from './model';
import { participantIn, requireHasLeft } from './proposals';
import type { SwitchboardState } from './state';
import { iceFor, mayGoDirect } from './views';

/** The sender's participant in a live session, if their device is the one in it. */
function ownParticipant(
  state: SwitchboardState,
  sender: { userId: string; deviceId: string },
  id: string,
): Participant {
  const participant = participantIn(state, sender.userId, id);
  if (participant?.deviceId !== sender.deviceId) throw new Refusal('closed');
  return participant;
}

/** More than a connection and a few restarts take. */
const SIGNALS_REMEMBERED = 32;

/** Notes a signal as sent to a socket, and returns whether it is new there. A request always is. */
function noteDelivery(receiver: Participant, socketId: string, signal: Signal): boolean {
  if (signal.request) return true;
  if (receiver.delivered?.socketId !== socketId) receiver.delivered = { socketId, digests: [] };
  const { digests } = receiver.delivered;
  const digest = hash('sha1', JSON.stringify(signal), 'base64');
  if (digests.includes(digest)) return false;
  if (digests.push(digest) > SIGNALS_REMEMBERED) digests.shift();
  return true;
}

export function signal(state: SwitchboardState, command: Command<'signal'>): void {
  const participant = ownParticipant(state, command, command.signal.channelName);
  const { session } = participant;
  const screened = screenSignal(command.signal, mayGoDirect(state, session));
  if (screened === 'refuse') throw new Refusal('invalid', 'A call carries one audio stream only.');
  if (screened === 'drop') return;
  const partner = partnerOf(participant);
  const connection = state.connectionOf(partner.member.id, partner.deviceId);
  if (connection && !noteDelivery(partner, connection.socketId, screened)) return;
  if (screened.description?.type === 'offer') session.offer = screened.description;
  if (connection) state.send(partner.member.id, connection, 'call.signal', screened);
}

export function credentials(
  state: SwitchboardState,
  command: Command<'credentials'>,
): Answer<'credentials'> {
  return { ice: iceFor(state, ownParticipant(state, command, command.channelName)) };
}

export function mute(state: SwitchboardState, command: Command<'mute'>): void {
  const participant = ownParticipant(state, command, command.callId);
  if (!participant.session.call) throw new Refusal('closed', "The call hasn't begun.");
  if (participant.muted === command.muted) return;
  participant.muted = command.muted;
  state.changed(partnerOf(participant).member);
}

/** Each device counts for itself, and the higher count stands. So a repeat adds nothing. */
export function sound(state: SwitchboardState, command: Command<'sound'>): void {
  const { session } = ownParticipant(state, command, command.callId);
  const { call } = session;
  if (!call) throw new Refusal('closed', "The call hasn't begun.");
  const counted = Math.min(Math.round(command.talkedMs), state.now - call.startedAt);
  const talkedMs = Math.max(call.talkedMs ?? 0, counted);
  // A write for each report would let one client keep the disk busy.
  if (call.talkedMs === null || Math.floor(talkedMs / SECOND) > Math.floor(call.talkedMs / SECOND))
    state.output.calls.add(session);
  call.talkedMs = talkedMs;
  call.flowingSince = command.flowing ? state.now : null;
}

export function hangUp(state: SwitchboardState, command: Command<'hangUp'>): void {
  const { userId, callId, reason, keepSearching } = command;
  const participant = participantIn(state, userId, callId);
  if (!participant) return requireHasLeft(state, userId, callId);
  if (keepSearching) withdraw(state, participant);
  else leaveSession(state, participant, reason);
}

export function report(state: SwitchboardState, { userId, otherId }: Command<'report'>): void {
  const participant = state.members.get(userId)?.participant;
  if (participant && partnerOf(participant).member.id === otherId)
    leaveSession(state, participant, 'report');
}
