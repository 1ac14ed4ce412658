import { SECOND, type Description, type IceSettings, type Signal } from '@voicematch/protocol';
import { uuid } from '../platform/uuid';
import { Link } from './link';
import type { Signalling } from './types';

/** An offer or request with no reply by now is taken as lost. */
const REPLY_MS = 2.5 * SECOND;
/** An answered offer that has brought no sound by now is taken as failed. */
const ATTEMPT_MS = 4.5 * SECOND;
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
 * Gets and keeps a link to the partner. Only the offerer ever offers, so offers never cross; the
 * answerer asks for one. Steps run one at a time, in the order they were asked for.
 */
export class Negotiator {
  link: Link | null = null;

  private ice: IceSettings;
  private iceRefreshedAt = -Infinity;
  private microphone: MediaStreamTrack | null = null;
  private candidates: Signal[] = [];
  private steps = Promise.resolve();
  private attemptedAt = -Infinity;
  private awaitingReply = false;
  private closed = false;

  constructor(private readonly options: NegotiatorOptions) {
    this.ice = options.ice;
  }

  /** Starts over with a new connection. The answerer waits for the offer that is on its way. */
  connect(ice: IceSettings): void {
    this.ice = ice;
    this.noteAttempt();
    this.enqueue(async () => (this.options.offerer ? this.offer('fresh') : this.replaceLink(null)));
  }

  /** From now on the connection carries sound. Resolves when it does, or must wait for the partner. */
  speak(microphone: MediaStreamTrack): Promise<void> {
    this.microphone = microphone;
    return this.enqueue(async () => {});
  }

  /** Restarts ICE, or replaces a connection that is past that. */
  repair(): void {
    this.noteAttempt();
    this.enqueue(async () => {
      const usable = this.link && !this.link.failed && this.link.settledRound >= 0;
      const repair = usable ? 'restart' : 'fresh';
      if (!this.options.offerer) return this.request(repair);
      await this.refreshIce();
      await this.offer(repair);
    });
  }

  /** A connection that came up during the preview was silent on purpose, so its time starts now. */
  awaitSound(): void {
    if (this.link?.connected) this.attemptedAt = Date.now();
  }

  /** Repairs, unless the last attempt may yet succeed. */
  keepTrying(): void {
    const patience = this.awaitingReply || this.link?.failed ? REPLY_MS : ATTEMPT_MS;
    if (Date.now() - this.attemptedAt >= patience) this.repair();
  }

  receive(signal: Signal): void {
    const { description, candidate, request } = signal;
    if (request && this.options.offerer) this.grant(request);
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
    this.replaceLink(null);
  }

  private grant(request: Repair): void {
    const offerOnItsWay = this.awaitingReply && Date.now() - this.attemptedAt < REPLY_MS;
    if (request === 'restart') return offerOnItsWay ? undefined : this.repair();
    this.enqueue(async () => {
      if (offerOnItsWay && this.link?.round === 0) return;
      await this.offer('fresh');
    });
  }

  private request(request: Repair): void {
    this.noteAttempt();
    this.options.signalling.send({ request });
  }

  private async offer(repair: Repair): Promise<void> {
    if (this.closed) return;
    this.noteAttempt();
    const link = repair === 'restart' && this.link ? this.link : this.newLink(uuid());
    await link.offer(this.ice, this.microphone);
  }

  private async answer(offer: Description, { connection, round }: Signal): Promise<void> {
    const known = this.link && this.link.name === connection && !this.link.broken;
    // A restart of a connection that this device no longer has, as after a reload.
    if (!known && round) return this.request('fresh');
    if (known) await this.refreshIce();
    if (this.closed) return;

    const link = known && this.link ? this.link : this.newLink(connection);
    this.noteAttempt();
    this.awaitingReply = false;
    await link.answer(offer, round ?? link.round + 1, this.ice, this.microphone);
  }

  private async accept(answer: Description, { connection, round }: Signal): Promise<void> {
    const { link } = this;
    if (!link || link.settled) return;
    if ((connection ?? link.name) !== link.name || (round ?? link.round) !== link.round) return;
    this.awaitingReply = false;
    await link.accept(answer);
  }

  /** After every step: switch sound on if it is due, and add the candidates whose turn has come. */
  private async catchUp(): Promise<void> {
    const { link, microphone } = this;
    if (!link || link.broken) return;
    if (microphone && link.settled) {
      await link.speak(microphone);
      if (link.partnerTrack && !this.closed) this.options.onPartnerTrack(link.partnerTrack);
    }

    const isDue = ({ connection = link.name, round = link.round }: Signal): boolean =>
      connection === link.name && round >= 0 && round <= link.settledRound;
    const due = this.candidates.filter(isDue);
    this.candidates = this.candidates.filter((signal) => !isDue(signal));
    for (const { candidate } of due) if (candidate) await link.addCandidate(candidate);
  }

  private async refreshIce(): Promise<void> {
    if (Date.now() - this.iceRefreshedAt < FRESH_ICE_MS) return;
    try {
      this.ice = await this.options.signalling.refreshIce();
      this.iceRefreshedAt = Date.now();
    } catch {
      // The credentials in hand are usually still good.
    }
  }

  private noteAttempt(): void {
    this.attemptedAt = Date.now();
    this.awaitingReply = true;
  }

  private newLink(name: string | undefined): Link {
    const link = new Link(name, this.ice, this.options.signalling, this.options.onFailure);
    this.replaceLink(link);
    return link;
  }

  private replaceLink(link: Link | null): void {
    this.link?.close();
    this.link = link;
  }

  private enqueue(step: () => Promise<void>): Promise<void> {
    this.steps = this.steps.then(async () => {
      if (this.closed) return;
      try {
        await step();
        await this.catchUp();
      } catch {
        // The next repair replaces it, and the call's window limits how long that may take.
        if (this.link) this.link.broken = true;
      }
    });
    return this.steps;
  }
}
