import { Refusal } from '../refusal';
import { screenSignal } from '../relay/signalCheck';
import type { Board } from './board';
import type { Answer, Command } from './commands';
import { leaveMeeting } from './endings';
import { otherSeat, type Seat } from './model';
import { requireHasLeft, seatIn } from './proposals';
import { iceFor, mayGoDirect } from './views';

/** The sender's seat in a live meeting, if their device is the one in it. */
function ownSeat(board: Board, sender: { userId: string; deviceId: string }, id: string): Seat {
  const seat = seatIn(board, sender.userId, id);
  if (seat?.deviceId !== sender.deviceId) throw new Refusal('closed');
  return seat;
}

export function signal(board: Board, command: Command<'signal'>): void {
  const seat = ownSeat(board, command, command.signal.channelName);
  const { meeting } = seat;
  const screened = screenSignal(command.signal, mayGoDirect(board, meeting));
  if (screened === 'refuse') throw new Refusal('invalid', 'A call carries one audio stream only.');
  if (screened === 'drop') return;
  if (screened.description?.type === 'offer') meeting.offer = screened.description;
  const { member, deviceId } = otherSeat(seat);
  const line = board.linesOf(member.id).find((candidate) => candidate.deviceId === deviceId);
  if (line) board.send(member.id, line, 'call.signal', screened);
}

export function credentials(board: Board, command: Command<'credentials'>): Answer<'credentials'> {
  return { ice: iceFor(board, ownSeat(board, command, command.channelName)) };
}

export function mute(board: Board, command: Command<'mute'>): void {
  const seat = ownSeat(board, command, command.callId);
  if (!seat.meeting.call) throw new Refusal('closed', "The call hasn't begun.");
  if (seat.muted === command.muted) return;
  seat.muted = command.muted;
  board.changed(otherSeat(seat).member);
}

export function hangUp(board: Board, { userId, callId, reason }: Command<'hangUp'>): void {
  const seat = seatIn(board, userId, callId);
  if (seat) leaveMeeting(board, seat, reason);
  else requireHasLeft(board, userId, callId);
}

export function report(board: Board, { userId, otherId }: Command<'report'>): void {
  const seat = board.members.get(userId)?.seat;
  if (seat && otherSeat(seat).member.id === otherId) leaveMeeting(board, seat, 'report');
}
