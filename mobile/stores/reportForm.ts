import type { Acquaintance, Card, ReportDraft } from '@voicematch/protocol';
import { create } from 'zustand';
import { onSessionEnd } from '../api/session';
import { channelOf, useActivity } from './activity';

export interface ReportTarget {
  kind: ReportDraft['targetKind'];
  id: string;
}

/** Whom a menu, a block or a report is about. */
export interface Subject {
  /** Their card as it is on screen, which is a report's evidence. */
  partner: Card;
  /** A report is about this call, or this post or message, or else the member's card. */
  callId?: string;
  content?: ReportTarget;
  /** They are blocked already, or their account is deleted. */
  unreachable?: boolean;
}

export function subjectOf({ card, blocked, deleted }: Acquaintance): Subject {
  return { partner: card, unreachable: blocked || deleted };
}

export interface OpenReport {
  subject: Subject;
  target: ReportTarget;
  /** The preview or call that was on screen when the form opened. */
  channelName: string | undefined;
}

interface ReportForms {
  /** Oldest first. There is a second only if the member reports a ring that interrupted the first. */
  drafts: OpenReport[];
}

/** Kept apart from the screens, so that a half-written report outlives the preview or call. */
export const useReportForms = create<ReportForms>(() => ({ drafts: [] }));
onSessionEnd(() => useReportForms.setState({ drafts: [] }));

export const isReporting = ({ drafts }: ReportForms): boolean => drafts.length > 0;

export function openReportForm(subject: Subject): void {
  const { partner, callId, content } = subject;
  const target = content ?? { kind: callId ? 'call' : 'user', id: callId ?? partner.id };
  const channelName = channelOf(useActivity.getState().activity)?.channelName;
  useReportForms.setState(({ drafts }) => ({
    drafts: [
      ...drafts.filter((draft) => draft.target.id !== target.id),
      { subject, target, channelName },
    ],
  }));
}

export function closeReportForm(targetId: string): void {
  useReportForms.setState(({ drafts }) => ({
    drafts: drafts.filter(({ target }) => target.id !== targetId),
  }));
}
