import { Refusal } from '../../utils/refusal';
import { credentials, hangUp, mute, report, signal, sound } from './calling';
import type { Answer, Command, CommandKind, Outcome } from './commands';
import { connect, disconnect, presence, serverLost } from './connections';
import { passDeadlines } from './deadlines';
import { endActivity, endTicket, leaveSession } from './endings';
import { UNREAD_HISTORY } from './history';
import { partnerOf, type Member, type MemberSnapshot } from './model';
import { decide } from './proposals';
import { ring, whoCanBeRung } from './ringing';
import { cancel, outlook, resume, start, widen } from './searching';
import { settle } from './settle';
import { Output, type SwitchboardState } from './state';

type Handler<K extends CommandKind> =
  | ((state: SwitchboardState, command: Command<K>) => Answer<K>)
  | ((state: SwitchboardState, command: Command<K>) => void);

const handlers: { [K in CommandKind]: Handler<K> } = {
  connect,
  disconnect,
  serverLost,
  presence,
  start,
  cancel,
  widen,
  resume,
  outlook,
  decide,
  ring,
  signal,
  credentials,
  mute,
  sound,
  hangUp,
  report,
  end: endActivity,
  whoCanBeRung,
  whoIsOnline: ({ connections }, { userIds }) => ({
    online: userIds.filter((id) => connections.has(id)),
  }),
  census({ connections, pool, sessions }) {
    const calls = [...sessions].filter(({ call }) => call).length;
    return { online: connections.size, waiting: pool.size, previews: sessions.size - calls, calls };
  },
  // `applySnapshots` has already done the work.
  membersChanged() {},
  tick() {},
};

export function upsertMember(
  state: SwitchboardState,
  id: string,
  snapshot: MemberSnapshot,
): Member {
  const member = state.members.get(id) ?? {
    id,
    snapshot,
    history: UNREAD_HISTORY,
    ticket: null,
    endedTicket: null,
    participant: null,
    droppedAt: null,
    nextWaveAt: null,
    deadlineAt: Infinity,
  };
  member.snapshot = snapshot;
  if (member.history === UNREAD_HISTORY) {
    member.history = state.histories.get(id) ?? snapshot.history ?? UNREAD_HISTORY;
    state.histories.delete(id);
  }
  state.members.set(id, member);
  return member;
}

/** Ends whatever the member's snapshot no longer allows. New terms let a call under way go on. */
function enforce(state: SwitchboardState, member: Member): void {
  const { snapshot, participant } = member;
  const lapsed = snapshot.barred || (!snapshot.termsCurrent && !participant?.session.call);
  if (lapsed) endTicket(state, member, 'cancelled', 'not_allowed');
  if (participant && (lapsed || snapshot.blocked.has(partnerOf(participant).member.id)))
    leaveSession(state, participant);
  // A lifted block can make a match, so the ticket joins the pool anew.
  if (member.ticket) state.pool.remove(member.ticket);
  state.unsettled.add(member);
}

/** Takes in what the database now says of some members. */
export function applySnapshots(
  state: SwitchboardState,
  snapshots: Map<string, MemberSnapshot>,
  now: number,
): void {
  state.now = now;
  const members = [...snapshots].map(([id, fresh]) => upsertMember(state, id, fresh));
  passDeadlines(state);
  for (const member of members) enforce(state, member);
  settle(state);
}

/** Applies one command at one time. What it leaves to write and to send gathers until `flush`. */
export function step(state: SwitchboardState, command: Command, now: number): Outcome {
  state.now = now;
  passDeadlines(state);
  settle(state);
  try {
    const handle = handlers[command.kind] as (
      state: SwitchboardState,
      command: Command,
    ) => object | undefined;
    return { answer: handle(state, command) ?? {} };
  } catch (error) {
    if (error instanceof Refusal) return { refused: error.body };
    throw error;
  } finally {
    settle(state);
  }
}

/** Ends a batch of steps: hands over their output, and keeps only the history of who is idle. */
export function flush(state: SwitchboardState): Output {
  const { output } = state;
  for (const { id, ticket, participant, history } of output.seen) {
    if (ticket || participant) continue;
    state.members.delete(id);
    if (history !== UNREAD_HISTORY) state.histories.set(id, history);
  }
  state.output = new Output();
  return output;
}
