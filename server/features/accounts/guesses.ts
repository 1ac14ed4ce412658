import { MINUTE } from '@voicematch/protocol';
import ipaddr from 'ipaddr.js';
import type { Context } from '../context';

/** What limits by address count: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/**
 * Runs `guess`, unless too many from this address were wrong. Resolves to whether it was right.
 * `target` names the secret that is being guessed.
 */
export type Guess = (ip: string, target: string, guess: () => Promise<boolean>) => Promise<boolean>;

/** Both limits are by address, so a stranger's guesses never lock the owner out. */
export function throttleGuesses({ rateLimit }: Context): Guess {
  const rule = { perMs: 15 * MINUTE, message: 'Too many wrong tries. Please wait 15 minutes.' };
  const atOneTarget = rateLimit({ ...rule, name: 'guesses-at-name', max: 10 });
  const atAnyTarget = rateLimit({ ...rule, name: 'guesses', max: 100 });
  return async (ip, target, guess) => {
    const network = networkOf(ip);
    // Counted beforehand, so that guesses sent together can't slip past.
    await atOneTarget.take(`${network} ${target}`);
    await atAnyTarget.take(network);
    if (!(await guess())) return false;
    await atOneTarget.clear(`${network} ${target}`);
    await atAnyTarget.giveBack(network);
    return true;
  };
}
