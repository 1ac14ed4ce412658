import { HOUR, type QueuedReport, type ReportDraft } from '@voicematch/protocol';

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

/** Rounded down while time remains, so that it never promises more than there is. */
export function timeLeft({ remainingMs }: Pick<QueuedReport, 'remainingMs'>): string {
  if (remainingMs < 0) return `${Math.ceil(-remainingMs / HOUR)} h overdue`;
  return remainingMs < HOUR ? 'Under 1 h left' : `${Math.floor(remainingMs / HOUR)} h left`;
}
