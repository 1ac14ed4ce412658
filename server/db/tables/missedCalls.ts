import type { MissedCall } from '@voicematch/protocol';

export interface MissedCallTables {
  /** Each caller's latest unanswered ring. */
  missedCalls: {
    userId: string;
    callerId: string;
    origin: MissedCall['origin'];
    at: number;
    seen: number;
  };
}
