import { SECOND } from '@voicematch/protocol';
import { sendOnce } from '../api/socket';
import type { SoundTime } from '../voice/types';

/** The most that a call's length can be short by, should the server and both devices fail at once. */
const REPORT_EVERY_MS = 30 * SECOND;

const summaryOf = ({ talkedMs, flowing }: SoundTime): string =>
  `${flowing} ${Math.floor(talkedMs / REPORT_EVERY_MS)}`;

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
}
