const OPUS_PARAMETERS = ['useinbandfec=1', 'usedtx=1'];

/**
 * Asks for Opus error correction and silence suppression. A sender obeys the description it
 * receives, so this is applied both to what we send and to what we are sent.
 */
export function tuneOpus(sdp: string): string {
  const payload = /^a=rtpmap:(\d+) opus\//im.exec(sdp)?.[1];
  if (!payload) return sdp;
  return sdp.replace(new RegExp(`^(a=fmtp:${payload} )(.*)$`, 'm'), (_, head, list: string) => {
    const others = list.split(';').filter((item) => !/^\s*(useinbandfec|usedtx)=/.test(item));
    return head + [...others, ...OPUS_PARAMETERS].join(';');
  });
}

const ONE_WAY_OR_NONE = /^a=(inactive|sendonly|recvonly)$/m;

export function isTwoWay(sdp: string): boolean {
  return !ONE_WAY_OR_NONE.test(sdp);
}

export function asTwoWay(sdp: string): string {
  return sdp.replace(ONE_WAY_OR_NONE, 'a=sendrecv');
}
