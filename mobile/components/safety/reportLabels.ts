import {
  DAY,
  HOUR,
  MINUTE,
  type Penalty,
  type ReportDraft,
  type Status,
  type VerdictOutcome,
} from '@voicematch/protocol';
import { countOf } from '../../utils/countOf';

export const reasonLabels: Record<ReportDraft['reason'], string> = {
  harassment: 'Harassment',
  sexual: 'Sexual content',
  spam: 'Spam',
  underage: 'Seems under 18',
  other: 'Something else',
};

export const targetLabels: Record<ReportDraft['targetKind'], string> = {
  user: 'Profile',
  post: 'Post',
  message: 'Message',
  call: 'Call',
};

export const actionLabels: Record<Penalty | 'none', string> = {
  none: 'Dismissed',
  remove: 'Content removed',
  suspend: 'Suspended',
  ban: 'Banned',
};

export const statusLabels: Record<Status, string> = {
  active: 'Active',
  suspended: 'Suspended',
  banned: 'Banned',
  deleted: 'Account deleted',
};

/** What a verdict did, which can be less than it asked for. */
export function describeOutcome(outcome: VerdictOutcome, isBan: boolean): string {
  const sanctioned = isBan ? 'banned' : 'suspended';
  return {
    dismissed: 'Report dismissed.',
    removed: 'Content removed.',
    already_gone: 'Report closed. The content was already gone.',
    already_banned: 'Report closed. The member was already banned.',
    account: `Member ${sanctioned}.`,
    successor: `The account had been deleted. The new one with its username is ${sanctioned}.`,
    username: `The account had been deleted. Its username is ${sanctioned}.`,
    nothing: `Report closed. The account had been deleted, so nobody was ${sanctioned}.`,
  }[outcome];
}

export function formatAge(ms: number): string {
  if (ms < HOUR) return countOf(Math.floor(ms / MINUTE), 'minute');
  if (ms < DAY) return countOf(Math.floor(ms / HOUR), 'hour');
  return countOf(Math.floor(ms / DAY), 'day');
}

/** Rounds down, so that it never promises more time than there is. */
export function formatTimeLeft(remainingMs: number): string {
  const ms = Math.abs(remainingMs);
  const span = ms < HOUR ? `${Math.floor(ms / MINUTE)} min` : `${Math.floor(ms / HOUR)} h`;
  return `${span} ${remainingMs < 0 ? 'overdue' : 'left'}`;
}
