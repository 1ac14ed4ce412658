import { LossController, NO_PROTECTION } from './lossProtection';
import { tuneAudio, withSource } from './sdp';
import type { NetworkQuality } from './statsMonitor';

const CLEAN = { incomingLoss: 0, outgoingLoss: 0, queueMs: 0, hasAskedAgain: true };

/** Returns a function that gives the controller one reading a second, and returns its last word. */
function controller() {
  const control = new LossController();
  let now = 0;
  return (seconds: number, quality: Partial<NetworkQuality> = {}) =>
    Array.from({ length: seconds }, () =>
      control.update({ ...CLEAN, ...quality }, (now += 1000)),
    ).at(-1);
}

const FULL = { redundantBitrate: 20_000, retransmission: true, jitterBufferMs: 240 };

test('protection starts with loss, lasts through silence and light loss, and then ends', () => {
  const after = controller();
  expect(after(30, { incomingLoss: 0.02, outgoingLoss: 0.02 })).toEqual(NO_PROTECTION);
  expect(after(1, { incomingLoss: 0.05 })).toEqual(FULL);
  expect(after(30, { incomingLoss: null, outgoingLoss: null })).toEqual(FULL);
  expect(after(30, { incomingLoss: 0.02 })).toEqual(FULL);
  expect(after(9)).toEqual(FULL);
  expect(after(1)).toEqual(NO_PROTECTION);
});

test('loss on the way out adds no delay on the way in', () => {
  expect(controller()(1, { outgoingLoss: 0.1 })).toEqual({
    ...NO_PROTECTION,
    redundantBitrate: 20_000,
  });
});

test('a device that never asks for a packet again gets no delay', () => {
  expect(controller()(30, { incomingLoss: 0.2, hasAskedAgain: false })?.jitterBufferMs).toBeNull();
});

test.each([{ queueMs: 150 }, { outgoingLoss: 0.6 }])(
  '%j lowers the bit rate for a while',
  (sign) => {
    const after = controller();
    const lossy = { incomingLoss: 0.1 };
    expect(after(1, { ...lossy, ...sign })?.redundantBitrate).toBe(12_000);
    expect(after(50, lossy)?.redundantBitrate).toBe(12_000);
    expect(after(10, lossy)).toEqual(FULL);
  },
);

const lines = (...each: string[]) => `${each.join('\r\n')}\r\n`;
const OPUS = ['a=rtpmap:111 opus/48000/2', 'a=rtcp-fb:111 transport-cc', 'a=fmtp:111 minptime=10'];
const RED = ['a=rtpmap:63 red/48000/2', 'a=fmtp:63 111/111'];
const offer = lines('m=audio 9 UDP/TLS/RTP/SAVPF 111 63 0', ...OPUS, ...RED);

test('a description takes protection, and gives it up again without a trace', () => {
  const guarded = tuneAudio(offer, FULL);
  expect(guarded).toBe(
    lines(
      'm=audio 9 UDP/TLS/RTP/SAVPF 63 111 0',
      'a=rtpmap:111 opus/48000/2',
      'a=rtcp-fb:111 nack',
      'a=fmtp:111 minptime=10;maxaveragebitrate=20000;useinbandfec=1;usedtx=1',
      ...RED,
    ),
  );
  expect(tuneAudio(guarded, FULL)).toBe(guarded);
  expect(tuneAudio(guarded)).toBe(tuneAudio(offer));
});

test('a partner without RED keeps the full bit rate', () => {
  const tuned = tuneAudio(lines('m=audio 9 UDP/TLS/RTP/SAVPF 111 0', ...OPUS), FULL);
  expect(tuned).toContain('SAVPF 111 0\r\n');
  expect(tuned).not.toContain('maxaveragebitrate');
});

test("frames are short until the partner's stream is named, which happens once", () => {
  const opening = withSource(offer, undefined);
  expect(opening).toBe(offer + lines('a=ptime:10'));
  expect(withSource(opening, undefined)).toBe(opening);
  const named = withSource(opening, 7);
  expect(named).toBe(offer + lines('a=ssrc:7 cname:partner'));
  expect(withSource(named, 8)).toBe(named);
});
