import {
  clientEvents,
  type Access,
  type AckData,
  type ClientEvent,
  type ClientPayload,
} from '@voicematch/protocol';
import type { BaseContext } from '../baseContext';
import { requireAccess } from '../members/access';
import { findCaller, type Caller } from '../members/sessions';
import type { Connection } from '../switchboard/steps/commands';
import { checked, toErrorBody } from '../utils/errors';
import { Refusal } from '../utils/refusal';
import type { MemberSocket } from './memberSocket';

const EVENTS_PER_SECOND = 100;

type EventAccess = Extract<Access, 'member' | 'current_terms'>;
type Handler<E extends ClientEvent> = (
  payload: ClientPayload<E>,
  caller: Caller,
  connection: Connection,
) => Promise<AckData<E>>;

/** Serves a socket event that the protocol declares. What it resolves to joins the `ok`. */
export type AddEvent = <E extends ClientEvent>(
  event: E,
  handle: Handler<E>,
  access?: EventAccess,
) => void;

/** The socket's counterpart of a router: it checks, dispatches and acknowledges events. */
export class EventTable {
  readonly #entries = new Map<unknown, { handle: Handler<ClientEvent>; access: EventAccess }>();

  constructor(private readonly context: BaseContext) {}

  readonly add: AddEvent = (event, handle, access = 'member') => {
    this.#entries.set(event, { handle: handle as Handler<ClientEvent>, access });
  };

  get names(): ClientEvent[] {
    return [...this.#entries.keys()] as ClientEvent[];
  }

  async answer(socket: MemberSocket, event: unknown, args: unknown[]): Promise<void> {
    const acknowledge = args.at(-1);
    let ack: object;
    try {
      const payload = typeof args[0] === 'function' ? undefined : args[0];
      ack = { ok: true, ...(await this.#dispatch(socket, event, payload ?? {})) };
    } catch (error) {
      ack = { ok: false, ...toErrorBody(error, this.context.log) };
    }
    if (typeof acknowledge === 'function') acknowledge(ack);
  }

  /** Reaches the handler without waiting, as a rule, so that events keep their order. */
  async #dispatch({ data }: MemberSocket, event: unknown, payload: unknown): Promise<object> {
    const second = Math.floor(performance.now() / 1000);
    if (data.burst.second !== second) Object.assign(data.burst, { second, count: 0 });
    if (++data.burst.count > EVENTS_PER_SECOND) {
      throw new Refusal('rate_limited', undefined, { retryAfterMs: 1000 });
    }
    const entry = this.#entries.get(event);
    if (!entry) throw new Refusal('invalid', 'There is no such event.');
    const input = checked(clientEvents[event as ClientEvent], payload);
    const { context } = this;
    if (
      entry.access === 'current_terms' &&
      data.caller.termsVersion !== context.legal.termsVersion
    ) {
      // They may have accepted the new terms since the socket connected.
      data.caller = requireAccess(context, await findCaller(context, data.token), entry.access);
    }
    return entry.handle(input, data.caller, data.connection);
  }
}
