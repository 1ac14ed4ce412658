import type {
  Penalty,
  Removal,
  ReportReason,
  TargetKind,
  TypeCode,
  VerdictOutcome,
} from '@voicematch/protocol';
import type { Generated } from 'kysely';

export interface SafetyTables {
  blocks: {
    blockerId: string;
    blockedId: string;
    /** The blocked member's, as the blocker last saw it. */
    nickname: Generated<string>;
    createdAt: number;
  };
  /** A card that was shown until `replacedAt`. */
  pastCards: {
    id: string;
    userId: string;
    replacedAt: number;
    nickname: string;
    bio: string;
    type: TypeCode | null;
    avatarId: string | null;
    /** The photo, if it was replaced too. */
    image: Buffer | null;
  };
  /** A friend request that `viewerId` received, or a friendship of theirs that ended. */
  encounters: {
    id: string;
    viewerId: string;
    otherId: string;
    kind: 'request' | 'friendship';
    at: number;
  };
  deletedAccounts: {
    userId: string;
    /** The username's keyed hash, as in `heldNames`. */
    nameHash: string;
    /** The newest account that took the username afterwards. */
    successorId: string | null;
    deletedAt: number;
  };
  cases: {
    number: string;
    userId: string;
    action: Penalty;
    /** In the words that the member is told. */
    reason: string;
    /** When a suspension ends. */
    until: number | null;
    removed: Removal['kind'] | null;
    /** Both are null if the operator decided. */
    reportId: string | null;
    decidedBy: string | null;
    decidedAt: number;
    undoneBy: string | null;
    undoneAt: number | null;
    /** When the member was shown the removal. */
    seenAt: number | null;
    /** 0 until a server has ended the call and sockets of a member whom the operator banned. */
    announced: Generated<number>;
  };
  reports: {
    id: string;
    reporterId: string;
    targetUserId: string;
    targetKind: TargetKind;
    targetId: string;
    reason: ReportReason;
    note: string | null;
    /** JSON: a copy of what was reported. */
    evidence: string | null;
    /** The reported member's avatar at the time. */
    avatar: Buffer | null;
    state: 'open' | 'actioned' | 'dismissed';
    action: Penalty | 'none' | null;
    outcome: VerdictOutcome | null;
    caseNumber: string | null;
    resolvedBy: string | null;
    resolvedAt: number | null;
    createdAt: number;
  };
}
