export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const ADULT_AGE = 18;

export const PROPOSAL_MS = 15 * SECOND;
export const RING_MS = 30 * SECOND;
export const TICKET_MS = 5 * MINUTE;
/** How long a pair is kept apart after being proposed to each other. */
export const REMATCH_MS = DAY;
/** How long a search or a call waits for a dropped device, or for sound. */
export const RECONNECT_MS = 10 * SECOND;
/** How often the server pings a device that is searching, previewing or in a call. */
export const PING_MS = 1.5 * SECOND;
/** Such a device counts as dropped, on either end, after this long without a ping or its answer. */
export const SILENCE_MS = 3.5 * SECOND;
/** This many unanswered previews in a row hold a ticket. */
export const MAX_UNANSWERED = 2;
/** The least time between two interruptions of a member to say that someone is waiting. */
export const INTERRUPTION_GAP_MS = 10 * MINUTE;
export const MAX_TYPE_FILTERS = 4;
export const FREE_GENDER_SEARCHES = 5;
/** Unanswered rings that one member may send another within `RING_WINDOW_MS`. */
export const MAX_RINGS = 3;
export const RING_WINDOW_MS = 10 * MINUTE;
/** How long after a call that dropped or never connected either member may ring the other. */
export const RING_BACK_MS = 10 * MINUTE;

export const REQUEST_TIMEOUT_MS = 15 * SECOND;
export const PAGE_SIZE = 30;
export const AVATAR_BYTES = 5 * 1024 * 1024;
export const AVATAR_PIXELS = 512;

export const REPORT_TARGET_MS = DAY;
export const REPORT_URGENT_MS = 20 * HOUR;
export const SUSPENSION_MS = 7 * DAY;
/** How long a card or a message can be reported, whoever blocks, unfriends or deletes meanwhile. */
export const REPORTABLE_MS = 7 * DAY;

export interface Length {
  min: number;
  max: number;
}

/** In Unicode code points, after trimming. */
export const LENGTHS = {
  username: { min: 3, max: 40 },
  password: { min: 8, max: 128 },
  nickname: { min: 2, max: 20 },
  bio: { min: 0, max: 300 },
  post: { min: 1, max: 500 },
  message: { min: 1, max: 1000 },
  note: { min: 0, max: 500 },
} as const satisfies Record<string, Length>;
