import { isOwn, type ProposalView, type TicketView } from '@voicematch/protocol';
import type { Alert } from '../alerts/types';
import { formatTimestamp } from '../utils/formatTimestamp';
import type { ActivityState } from './activity';
import type { AlertKind } from './alertChoices';
import { selectEndingMessage } from './searchEnding';

export interface ActivityAlert extends Alert {
  kind: AlertKind;
  /** Stays the same while the server repeats one state, so that it is announced once. */
  key: string;
}

function proposalAlert({ proposalId, role, partner }: ProposalView): ActivityAlert | null {
  const alert = { key: proposalId, silent: false, fleeting: true };
  if (role === 'caller') return null;
  if (role === 'callee')
    return {
      ...alert,
      kind: 'rings',
      topic: 'ring',
      title: partner.nickname,
      body: 'Is calling you',
    };
  const body = `${partner.nickname} is here now. Call or skip.`;
  return { ...alert, kind: 'matches', topic: 'match', title: 'Someone to talk to', body };
}

const SEARCH = { kind: 'matches', topic: 'search', silent: false } as const;

function holdAlert({ hold, expiresInMs }: TicketView): ActivityAlert | null {
  if (!hold) return null;
  if (hold === 'unanswered')
    return {
      ...SEARCH,
      key: hold,
      title: 'Still there?',
      body: 'Your search is paused for now.',
      fleeting: true,
    };
  // It names the time, because a suspended app can't take it down when the search runs out.
  const body = `It goes on if you’re back before ${formatTimestamp(Date.now() + expiresInMs)}.`;
  return { ...SEARCH, key: hold, title: 'Your search is paused', body, silent: true };
}

/** What a member who is looking elsewhere needs to hear about their activity, if anything. */
export function activityAlert(state: ActivityState): ActivityAlert | null {
  const { activity } = state;
  if (isOwn(activity) && activity.state === 'previewing') return proposalAlert(activity.proposal);
  if (isOwn(activity) && activity.state === 'searching') return holdAlert(activity.ticket);
  const body = selectEndingMessage(state);
  return body ? { ...SEARCH, key: 'ended', title: 'Search ended', body, silent: true } : null;
}
