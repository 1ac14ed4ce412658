import { NO_PROTECTION, type Protection } from './lossProtection';

const OPUS_PARAMETERS = ['useinbandfec=1', 'usedtx=1'];
const OPUS_PARAMETER_NAMES = /^\s*(useinbandfec|usedtx|maxaveragebitrate)=/;

/**
 * Bandwidth estimation, which an audio-only connection pays for and never acts on. It takes a fifth
 * of the traffic, and under loss it sends bursts of padding that can exceed the relay's `max-bps`.
 */
const BANDWIDTH_ESTIMATION =
  /^a=(extmap:.*(transport-wide-cc|abs-send-time)|rtcp-fb:.*(transport-cc|ccfb)).*\r?\n/gm;

function payloadType(sdp: string, codec: string): string | undefined {
  return new RegExp(`^a=rtpmap:(\\d+) ${codec}/48000`, 'im').exec(sdp)?.[1];
}

/** A sender uses the first codec that the other side lists. */
function listFirst(sdp: string, payload: string): string {
  return sdp.replace(/^(m=audio \S+ \S+) (.*)$/m, (_, head: string, list: string) =>
    [head, payload, ...list.split(' ').filter((other) => other !== payload)].join(' '),
  );
}

/**
 * Sets how Opus is sent: always with error correction and silence suppression, and with the given
 * protection. A device obeys the description that it receives, so it protects its own packets by
 * editing that one, and the partner need not be told. Applying this again replaces earlier edits.
 */
export function tuneAudio(sdp: string, protection: Protection = NO_PROTECTION): string {
  const opus = payloadType(sdp, 'opus');
  if (!opus) return sdp;
  // Firefox has no RED, and a lower bit rate without it would only sound worse.
  const red = protection.redundantBitrate !== null && payloadType(sdp, 'red');
  const bitrate = red ? [`maxaveragebitrate=${protection.redundantBitrate}`] : [];
  const nack = `a=rtcp-fb:${opus} nack\r\n`;

  return listFirst(sdp, red || opus)
    .replace(BANDWIDTH_ESTIMATION, '')
    .replace(nack, '')
    .replace(new RegExp(`^(a=fmtp:${opus} )(.*)$`, 'm'), (_, head: string, list: string) => {
      const others = list.split(';').filter((item) => !OPUS_PARAMETER_NAMES.test(item));
      const parameters = [...others, ...bitrate, ...OPUS_PARAMETERS].join(';');
      return (protection.retransmission ? nack : '') + head + parameters;
    });
}

const ONE_WAY_OR_NONE = /^a=(inactive|sendonly|recvonly)$/gm;

export function asTwoWay(sdp: string): string {
  return sdp.replace(ONE_WAY_OR_NONE, 'a=sendrecv');
}

export function isTwoWay(sdp: string): boolean {
  return sdp === asTwoWay(sdp);
}

const SHORT_FRAMES = 'a=ptime:10\r\n';

/**
 * Completes a description made during the preview, which leaves out the partner's stream. Until
 * that has arrived, we send frames of half the usual length, so the first is ready 10 ms sooner.
 * Then it is named: libwebrtc restarts an unnamed stream at the next description, which nobody
 * hears in a call's first moment, but would cut into speech when protection starts.
 */
export function withSource(sdp: string, ssrc: number | undefined): string {
  if (/^a=ssrc:/m.test(sdp)) return sdp;
  const last = ssrc === undefined ? SHORT_FRAMES : `a=ssrc:${ssrc} cname:partner\r\n`;
  return `${sdp.replace(SHORT_FRAMES, '').trimEnd()}\r\n${last}`;
}
