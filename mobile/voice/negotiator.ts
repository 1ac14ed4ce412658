import { SECOND, type Description, type IceSettings, type Signal } from '@voicematch/protocol';
import pLimit from 'p-limit';
import { uuid } from '../platform/uuid';
import { clockNow } from '../utils/clock';
import { NO_PROTECTION, type Protection } from './lossProtection';
import { PeerSession } from './peerSession';
import type { Signalling } from './types';

/** An offer or request with no reply by now is taken as lost. */
const REPLY_MS = 2.5 * SECOND;
/** An answered offer that has brought no sound by now is taken as failed. */
const ATTEMPT_MS = 4.5 * SECOND;
/** Relay credentials are short-lived, so older ones are replaced before they are used. */
const FRESH_ICE_MS = 30 * SECOND;
const MAX_WAITING_CANDIDATES = 64;

type Repair = NonNullable<Signal['request']>;

export interface NegotiatorOptions {
  offerer: boolean;
  ice: IceSettings;
  signalling: Signalling;
  onFailure(): void;
  onPartnerTrack(track: MediaStreamTrack): void;
}

/**
 * Sets up the peer connection to the partner, and repairs it. Only the offerer ever offers, so
 * offers never cross; the answerer asks for one. Steps run one at a time, in order.
 */
export class Negotiator {
  session: PeerSession | null = null;

  private ice: IceSettings;
  private iceRefreshedAt = clockNow();
  private protection = NO_PROTECTION;
  private microphone: MediaStreamTrack | null = null;
  private candidates: Signal[] = [];
  private readonly queue = pLimit(1);
  private attemptedAt = -Infinity;
  private awaitingReply = false;
  private closed = false;

  constructor(private readonly options: NegotiatorOptions) {
    this.ice = options.ice;
  }

  /** Takes relay settings that the server has just made. */
  setIce(ice: IceSettings): void {
    this.ice = ice;
    this.iceRefreshedAt = clockNow();
  }

  /** Starts over with a new connection. The answerer waits for the offer that is on its way. */
  connect(): void {
    this.noteAttempt();
    this.enqueue(async () =>
      this.options.offerer ? this.offer('fresh') : this.replaceSession(null),
    );
  }

  /** Turns audio on now, or once the partner's description arrives. Doesn't wait for the partner. */
  enableAudio(microphone: MediaStreamTrack): Promise<void> {
    this.microphone = microphone;
    return this.enqueue();
  }

  protect(protection: Protection): void {
    const fields = Object.keys(protection) as (keyof Protection)[];
    if (fields.every((field) => protection[field] === this.protection[field])) return;
    this.protection = protection;
    void this.enqueue();
  }

  namePartnerStream(ssrc: number): void {
    if (!this.session || this.session.partnerSsrc !== undefined) return;
    this.session.partnerSsrc = ssrc;
    void this.enqueue();
  }

  /** Restarts ICE, or replaces a connection that has failed or never got an answer. */
  repair(): void {
    this.noteAttempt();
    this.enqueue(async () => {
      const usable = this.session && !this.session.failed && this.session.settledRound >= 0;
      const repair = usable ? 'restart' : 'fresh';
      if (!this.options.offerer) return this.request(repair);
      await this.offer(repair);
    });
  }

  /** A connection made during the preview was silent on purpose, so its audio timeout starts now. */
  startAudioWait(): void {
    if (this.session?.connected) this.attemptedAt = clockNow();
  }

  /** Repairs, unless the last attempt may yet succeed. */
  repairIfOverdue(): void {
    const timeout = this.awaitingReply || this.session?.failed ? REPLY_MS : ATTEMPT_MS;
    if (clockNow() - this.attemptedAt >= timeout) this.repair();
  }

  receive(signal: Signal): void {
    const { description, candidate, request } = signal;
    if (request && this.options.offerer) this.handleRequest(request);
    this.enqueue(async () => {
      if (candidate?.candidate) {
        this.candidates = [...this.candidates, signal].slice(-MAX_WAITING_CANDIDATES);
      }
      if (description?.type === 'offer' && !this.options.offerer) {
        await this.answer(description, signal);
      } else if (description?.type === 'answer' && this.options.offerer) {
        await this.accept(description, signal);
      }
    });
  }

  close(): void {
    this.closed = true;
    this.replaceSession(null);
  }

  private handleRequest(request: Repair): void {
    const offerOnItsWay = this.awaitingReply && clockNow() - this.attemptedAt < REPLY_MS;
    if (request === 'restart') return offerOnItsWay ? undefined : this.repair();
    this.enqueue(async () => {
      if (offerOnItsWay && this.session?.round === 0) return;
      await this.offer('fresh');
    });
  }

  private request(request: Repair): void {
    this.noteAttempt();
    this.options.signalling.send({ request });
  }

  private async offer(repair: Repair): Promise<void> {
    await this.refreshIce();
    if (this.closed) return;
    this.noteAttempt();
    const session = repair === 'restart' && this.session ? this.session : this.newSession(uuid());
    await session.offer(this.ice, this.microphone);
  }

  private async answer(offer: Description, { connection, round }: Signal): Promise<void> {
    const known = this.session && this.session.name === connection && !this.session.broken;
    // A restart of a connection that this device no longer has, as after a reload.
    if (!known && round) return this.request('fresh');
    await this.refreshIce();
    if (this.closed) return;

    const session = known && this.session ? this.session : this.newSession(connection);
    this.noteAttempt();
    this.awaitingReply = false;
    await session.answer(offer, round ?? session.round + 1, this.ice, this.microphone);
  }

  private async accept(answer: Description, { connection, round }: Signal): Promise<void> {
    const { session } = this;
    if (!session || session.settled) return;
    if ((connection ?? session.name) !== session.name || (round ?? session.round) !== session.round)
      return;
    this.awaitingReply = false;
    await session.accept(answer);
  }

  /** After every step: turns audio on if asked for, and adds candidates whose description is set. */
  private async applyPending(): Promise<void> {
    const { session, microphone } = this;
    if (!session || session.broken) return;
    if (microphone && session.settled) {
      await session.enableAudio(microphone, this.protection);
      if (session.partnerTrack && !this.closed) this.options.onPartnerTrack(session.partnerTrack);
    }

    const isDue = ({ connection = session.name, round = session.round }: Signal): boolean =>
      connection === session.name && round >= 0 && round <= session.settledRound;
    const due = this.candidates.filter(isDue);
    this.candidates = this.candidates.filter((signal) => !isDue(signal));
    for (const { candidate } of due) if (candidate) await session.addCandidate(candidate);
  }

  private async refreshIce(): Promise<void> {
    if (clockNow() - this.iceRefreshedAt < FRESH_ICE_MS) return;
    try {
      this.setIce(await this.options.signalling.refreshIce());
    } catch {
      // The credentials in hand may still be good, and the next repair asks again.
    }
  }

  private noteAttempt(): void {
    this.attemptedAt = clockNow();
    this.awaitingReply = true;
  }

  private newSession(name: string | undefined): PeerSession {
    const session = new PeerSession(
      name,
      this.ice,
      this.options.signalling,
      this.options.onFailure,
    );
    this.replaceSession(session);
    return session;
  }

  private replaceSession(session: PeerSession | null): void {
    this.session?.close();
    this.session = session;
  }

  private enqueue(step?: () => Promise<void>): Promise<void> {
    return this.queue(async () => {
      if (this.closed) return;
      try {
        await step?.();
        await this.applyPending();
      } catch {
        // The next repair replaces a broken connection. If none works, the call ends as `network`.
        if (this.session) this.session.broken = true;
      }
    });
  }
}
