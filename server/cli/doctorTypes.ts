import type { Settings } from '../config/settings';

export interface Finding {
  /** What was checked, such as `Relay turn:relay.example.com:3478`. */
  subject: string;
  ok: boolean;
  /** What was seen, and for a fault what to do about it. No full stop at the end. */
  detail: string;
}

/** One part of `voicematch doctor`. It reports a failure as a finding, and does not reject. */
export type Check = (settings: Settings) => Promise<Finding[]>;
