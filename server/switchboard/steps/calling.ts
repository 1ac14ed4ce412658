import type { Signal } from '@voicematch/protocol';
import { hash } from 'node:crypto';
import { screenSignal } from '../../relay/signalCheck';
import { Refusal } from '../../utils/refusal';
import type { Answer, Command } from './commands';
import { leaveSession } from './endings';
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

export function hangUp(
  state: SwitchboardState,
  { userId, callId, reason }: Command<'hangUp'>,
): void {
  const participant = participantIn(state, userId, callId);
  if (participant) leaveSession(state, participant, reason);
  else requireHasLeft(state, userId, callId);
}

export function report(state: SwitchboardState, { userId, otherId }: Command<'report'>): void {
  const participant = state.members.get(userId)?.participant;
  if (participant && partnerOf(participant).member.id === otherId)
    leaveSession(state, participant, 'report');
}
