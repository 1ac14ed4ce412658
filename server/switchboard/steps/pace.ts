import { SECOND } from '@voicematch/protocol';

/** Allows a burst of actions, and then one a second. It follows the steps' time, not a timer. */
export class Pace {
  /** When the whole burst will be available again. */
  #fullAt = -Infinity;

  constructor(private readonly burst: number) {}

  /** When the next action is allowed. */
  get readyAt(): number {
    return this.#fullAt - (this.burst - 1) * SECOND;
  }

  spend(now: number): void {
    this.#fullAt = Math.max(this.#fullAt, now) + SECOND;
  }
}
