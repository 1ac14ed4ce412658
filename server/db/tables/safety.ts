import type { ReportDraft } from '@voicematch/protocol';

export interface SafetyTables {
  blocks: { blockerId: string; blockedId: string; createdAt: number };
  reports: {
    id: string;
    reporterId: string;
    targetUserId: string;
    targetKind: ReportDraft['targetKind'];
    targetId: string;
    reason: ReportDraft['reason'];
    note: string | null;
    /** JSON: a copy of what was reported. */
    evidence: string | null;
    /** The reported member's avatar at the time. */
    avatar: Buffer | null;
    state: 'open' | 'actioned' | 'dismissed';
    action: 'remove' | 'suspend' | 'ban' | 'none' | null;
    resolvedBy: string | null;
    resolvedAt: number | null;
    createdAt: number;
  };
}
