import type { Status } from '@voicematch/protocol';

/** An account's status at `now`: a suspension lapses by itself. */
export function statusAt(
  user: { status: Status; suspendedUntil: number | null },
  now: number,
): Status {
  return user.status === 'suspended' && (user.suspendedUntil ?? 0) <= now ? 'active' : user.status;
}
