import { ANYONE, fitEachOther } from '@voicematch/protocol';
import type { Listener, Notice } from './audience';
import { isKeptApart, whyNotAllowed, type Member } from './model';
import { sendNotices } from './noticeEvents';
import type { SwitchboardState } from './state';

/** Gives a waiting ticket its waves, and takes its notice from whomever it no longer fits. */
function reviewTicket(state: SwitchboardState, member: Member, toFill: Set<Notice>): void {
  const { audience, now, pool, rules } = state;
  const { ticket } = member;
  let notice = audience.notices.get(member.id);
  if (!ticket || !pool.has(ticket)) {
    member.nextWaveAt = null;
    if (!notice) return;
    audience.notices.delete(member.id);
    audience.unfilled.remove(notice);
    for (const listener of notice.listeners) audience.detach(listener);
    return;
  }
  const { gapsMs, size } = rules.waves;
  member.nextWaveAt ??= now + gapsMs[0];
  if (member.nextWaveAt <= now) {
    const { type, gender, wants, rank } = ticket;
    notice ??= {
      member,
      type,
      gender,
      wants,
      rank,
      place: null,
      listeners: new Set(),
      capacity: 0,
    };
    audience.notices.set(member.id, notice);
    notice.capacity += size;
    member.nextWaveAt = now + (gapsMs[notice.capacity / size] ?? Infinity);
  }
  if (!notice) return;
  if (notice.wants !== ticket.wants) {
    audience.unfilled.remove(notice);
    notice.wants = ticket.wants;
  }
  for (const listener of notice.listeners) {
    if (!fitEachOther(notice, listener) || isKeptApart(member, listener.userId, now))
      audience.detach(listener);
  }
  toFill.add(notice);
}

/** Keeps a summary of each connected member who has been read, and notes those who haven't. */
function reviewSummary(state: SwitchboardState, userId: string): void {
  const { summaries, unread } = state.audience;
  const connections = state.connectionsOf(userId);
  const snapshot = state.members.get(userId)?.snapshot;
  if (connections.length === 0) {
    summaries.delete(userId);
  } else if (snapshot) {
    const { card, gender } = snapshot;
    summaries.set(userId, { type: card.type, gender, allowed: !whyNotAllowed(snapshot) });
  }
  if (!summaries.has(userId) && connections.some(({ notices }) => notices)) unread.add(userId);
  else unread.delete(userId);
}

/** Makes the member a listener if they should be one, and otherwise ends that. */
function reviewListener(
  state: SwitchboardState,
  userId: string,
  toFill: Set<Notice>,
): Listener | undefined {
  const { audience } = state;
  const { type, gender, allowed } = audience.summaries.get(userId) ?? {};
  const member = state.members.get(userId);
  const devices = state.connectionsOf(userId).filter(({ notices }) => notices);
  const listens = allowed && devices.length > 0 && !member?.ticket && !member?.participant;
  const looking = devices.some(({ presence }) => presence === 'active');

  let listener = audience.listeners.get(userId);
  if (listener && !(listens && listener.type === type && listener.gender === gender)) {
    if (listener.notice) toFill.add(listener.notice);
    audience.freeListeners(listener).remove(listener);
    audience.detach(listener);
    audience.listeners.delete(userId);
    listener = undefined;
  }
  if (!listens || !type || !gender) return undefined;
  // Whoever has just arrived or touched the app is likelier to answer than a tab left open for hours.
  const justSeen = listener?.looking !== looking;
  listener ??= { userId, type, gender, wants: ANYONE, rank: 0, place: null, looking, notice: null };
  audience.listeners.set(userId, listener);
  if (justSeen) audience.freeListeners(listener).remove(listener);
  listener.looking = looking;
  if (!listener.notice && !listener.place) audience.enqueue(listener, justSeen ? 'front' : 'back');
  return listener;
}

/** Takes listeners up to the notice's capacity, those who are looking at the app first. */
function fill({ audience, now }: SwitchboardState, notice: Notice): void {
  const excluded = ({ userId }: Listener): boolean => isKeptApart(notice.member, userId, now);
  while (notice.listeners.size < notice.capacity) {
    const listener =
      audience.freeLooking.oldestFit(notice, excluded) ??
      audience.freeInBackground.oldestFit(notice, excluded);
    if (!listener) break;
    audience.attach(listener, notice);
  }
  const hasRoom = notice.listeners.size < notice.capacity;
  if (hasRoom && !audience.unfilled.has(notice)) audience.unfilled.add(notice);
}

/** Fills the notices that a newly free listener fits. Others who are ahead of them go first. */
function fillNoticesFor(state: SwitchboardState, listener: Listener): void {
  const { unfilled } = state.audience;
  const excluded = ({ member }: Notice): boolean => isKeptApart(member, listener.userId, state.now);
  while (!listener.notice && unfilled.size > 0) {
    const notice = unfilled.oldestFit(listener, excluded);
    if (!notice) return;
    fill(state, notice);
  }
}

/**
 * Tells a few idle members of each waiting ticket, and withdraws what no longer holds. Only the
 * members whom the step touched are looked at, so the cost doesn't grow with how many are idle.
 */
export function settleNotices(state: SwitchboardState): void {
  const { audience } = state;
  const toFill = new Set<Notice>();
  for (const member of state.unsettled) {
    audience.unsettled.add(member.id);
    reviewTicket(state, member, toFill);
  }
  const reviewed = [...audience.unsettled].map((userId) => {
    reviewSummary(state, userId);
    return reviewListener(state, userId, toFill);
  });
  for (const notice of toFill) fill(state, notice);
  for (const listener of reviewed) if (listener) fillNoticesFor(state, listener);
  for (const userId of audience.unsettled) sendNotices(state, userId);
  audience.unsettled.clear();
}
