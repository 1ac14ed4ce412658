import { createHmac, hash } from 'node:crypto';
import { MINUTE, SECOND, type IceSettings } from '@voicematch/protocol';

export interface RelayAccess {
  /** `turn:` and `turns:` addresses. */
  urls: string[];
  secret: string;
  /** The trial relay, whose allocations only its own clients can reach. */
  trial?: boolean;
}

/**
 * How long a credential can open allocations: long enough for a 30 s ring, or a 10 s reconnection,
 * on a relay whose clock is a little ahead. An allocation outlives its credential, and a call asks
 * for a new one whenever it reconnects.
 */
export const CREDENTIAL_MS = 1.5 * MINUTE;

/** A relay answers STUN on its plain UDP port. */
function stunUrls(turnUrls: string[]): string[] {
  return turnUrls
    .filter((url) => url.startsWith('turn:') && !url.endsWith('transport=tcp'))
    .map((url) => url.replace(/^turn:([^?]*).*/, 'stun:$1'));
}

/** In the TURN REST form: the name carries its own expiry, and the password is its signature. */
export function relayCredential(
  secret: string,
  userId: string,
  now: number,
): { username: string; credential: string } {
  // The relay's quota counts by the part after the colon, so that part is the same for all of a
  // member's proposals. It is a keyed hash, so that the relay's log names nobody.
  const alias = hash('sha256', `${secret}:${userId}`).slice(0, 16);
  const username = `${Math.floor((now + CREDENTIAL_MS) / SECOND)}:${alias}`;
  return { username, credential: relayPassword(secret, username) };
}

export function relayPassword(secret: string, username: string): string {
  return createHmac('sha1', secret).update(username).digest('base64');
}

/** One member's way to the relay. With `direct`, the call may also go around it. */
export function iceSettings(
  relay: RelayAccess,
  userId: string,
  now: number,
  direct = false,
): IceSettings {
  const turn = { urls: relay.urls, ...relayCredential(relay.secret, userId, now) };
  if (!direct) return { iceServers: [turn], iceTransportPolicy: 'relay' };

  const stun = stunUrls(relay.urls);
  // A direct call would try the trial relay's made-up address, sending packets out of the network.
  const servers = [...(relay.trial ? [] : [turn]), ...(stun.length ? [{ urls: stun }] : [])];
  return { iceServers: servers, iceTransportPolicy: 'all' };
}
