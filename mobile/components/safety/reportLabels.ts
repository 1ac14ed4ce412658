import { HOUR, MINUTE, type ReportDraft } from '@voicematch/protocol';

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

/** Rounds down, so that it never promises more time than there is. */
export function formatTimeLeft(remainingMs: number): string {
  const ms = Math.abs(remainingMs);
  const span = ms < HOUR ? `${Math.floor(ms / MINUTE)} min` : `${Math.floor(ms / HOUR)} h`;
  return `${span} ${remainingMs < 0 ? 'overdue' : 'left'}`;
}
