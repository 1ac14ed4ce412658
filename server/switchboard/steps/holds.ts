import { holdOf, type Member, type Ticket } from './model';
import type { SwitchboardState } from './state';

function holdChanged(state: SwitchboardState, ticket: Ticket): void {
  state.output.tickets.add(ticket);
  // A preview shows no hold.
  if (!ticket.member.participant) state.changed(ticket.member);
}

/** Each change is a row to write, so a device that keeps coming and going is slowed down. */
export function setAway(state: SwitchboardState, ticket: Ticket, away: boolean): void {
  const { starts } = ticket.member.history;
  if (away === ticket.away || (!away && starts.readyAt > state.now)) return;
  if (away) starts.spend(state.now);
  ticket.away = away;
  holdChanged(state, ticket);
}

/** Notes that the member is there, as an answer to a preview or to "Still there?" shows. */
export function noteAnswer(state: SwitchboardState, { ticket }: Member): void {
  if (!ticket?.unanswered) return;
  ticket.unanswered = 0;
  holdChanged(state, ticket);
}

/** Whether the ticket belongs in the pool just now. */
export function mayBeProposed({ now }: SwitchboardState, ticket: Ticket): boolean {
  const { participant, droppedAt, history } = ticket.member;
  return !participant && droppedAt === null && !holdOf(ticket) && history.skips.readyAt <= now;
}
