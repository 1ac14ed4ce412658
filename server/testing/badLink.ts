import { SeededRandom } from './seededRandom';

/** IPv4 and UDP. */
export const HEADER_BYTES = 28;
/** How much a capped link queues before it drops packets. */
const QUEUE_MS = 200;

export interface LinkFaults {
  /** The share of packets that are lost, and how many are lost in a row each time. */
  loss?: { percent: number; run: number };
  /** Headers included. */
  capKbps?: number;
}

/** One direction of a link. Returns how many milliseconds a packet is held up, or null to drop it. */
export type PacketFate = (bytes: number) => number | null;

/** The same seed drops the same packets, counted from the first. */
export function badLink({ loss, capKbps }: LinkFaults, seed: number): PacketFate {
  const random = new SeededRandom(seed);
  // A run can start after each packet that gets through.
  const runsPerMillion = loss ? (1e6 * loss.percent) / (100 - loss.percent) / loss.run : 0;
  let leftInRun = 0;
  let freeAt = 0;
  return (bytes) => {
    if (leftInRun > 0) {
      leftInRun--;
      return null;
    }
    if (loss && random.below(1e6) < runsPerMillion) leftInRun = loss.run;
    if (!capKbps) return 0;

    const now = performance.now();
    if (freeAt - now > QUEUE_MS) return null;
    freeAt = Math.max(freeAt, now) + ((bytes + HEADER_BYTES) * 8) / capKbps;
    return freeAt - now;
  };
}
