import { SECOND, type ClientPayload } from '@voicematch/protocol';
import { onConnected, sendOnce } from '../api/socket';
import type { SoundTime } from '../voice/types';

/** The most that a call's length can be short by, should the server and both devices fail at once. */
const REPORT_EVERY_MS = 30 * SECOND;
/** Early, so that even then a call that had sound isn't taken for one that never connected. */
const FIRST_REPORT_MS = SECOND;

const summaryOf = ({ talkedMs, flowing }: SoundTime): string =>
  `${flowing} ${Math.floor((talkedMs - FIRST_REPORT_MS) / REPORT_EVERY_MS)}`;

/** A call often ends because the socket is down, so its last report is repeated on the next one. */
let finalReport: ClientPayload<'call.sound'> | null = null;
onConnected(() => {
  if (finalReport) sendOnce('call.sound', finalReport);
  finalReport = null;
});

/** Tells the server one call's time with sound, which it keeps as the call's length. */
export class SoundReports {
  private sent = summaryOf({ talkedMs: 0, flowing: false });

  constructor(private readonly callId: string) {}

  /** Reports when the sound starts or stops, and now and then while it lasts. */
  update(sound: SoundTime): void {
    if (summaryOf(sound) !== this.sent) this.send(sound);
  }

  send(sound: SoundTime): void {
    this.sent = summaryOf(sound);
    sendOnce('call.sound', { callId: this.callId, ...sound });
  }

  finish(talkedMs: number): void {
    finalReport = { callId: this.callId, talkedMs, flowing: false };
    sendOnce('call.sound', finalReport);
  }
}
