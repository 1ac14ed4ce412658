import { createHmac } from 'node:crypto';
import { HOUR, SECOND, type IceSettings } from '@voicematch/protocol';

export interface RelayAccess {
  /** `turn:` and `turns:` addresses. */
  urls: string[];
  secret: string;
}

/** A call that lasts longer asks for new credentials when it next restarts ICE. */
export const CREDENTIAL_MS = 4 * HOUR;

/** A relay answers STUN on its plain UDP port. */
function stunUrls(turnUrls: string[]): string[] {
  return turnUrls
    .filter((url) => url.startsWith('turn:') && !url.endsWith('transport=tcp'))
    .map((url) => url.replace(/^turn:([^?]*).*/, 'stun:$1'));
}

/**
 * One member's way to the relay for one channel, in the TURN REST form: the name carries its own
 * expiry, and the password is the name's signature.
 */
export function iceSettings(
  relay: RelayAccess,
  who: { userId: string; channelName: string },
  now: number,
  direct: boolean,
): IceSettings {
  const expiry = Math.floor((now + CREDENTIAL_MS) / SECOND);
  // Enough of each id for the relay to count allocations by, and too little to name anyone in its log.
  const username = `${expiry}:${who.channelName.slice(-8)}${who.userId.slice(0, 8)}`;
  const credential = createHmac('sha1', relay.secret).update(username).digest('base64');
  const turn = { urls: relay.urls, username, credential };
  if (!direct) return { iceServers: [turn], iceTransportPolicy: 'relay' };

  const stun = stunUrls(relay.urls);
  return { iceServers: stun.length ? [turn, { urls: stun }] : [turn], iceTransportPolicy: 'all' };
}
