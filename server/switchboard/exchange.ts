import { randomUUIDv7 } from 'node:crypto';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { RelayAccess } from '../relay/credentials';
import type { Hub } from '../socket/hub';
import type { Rules } from './board';
import type { Command, Outcome, Switchboard } from './commands';
import { Runner } from './runner';

/** Carries commands to the switchboard and letters to sockets, wherever each of them is. */
export interface Exchange extends Switchboard, Pick<Context, 'post'> {
  stop(): Promise<void>;
}

export interface ExchangeParts extends Pick<
  Context,
  'db' | 'clock' | 'log' | 'legal' | 'happenings' | 'settings'
> {
  relay: RelayAccess;
  hub: Hub;
}

export function rulesFrom({ relay, settings }: ExchangeParts): Rules {
  // Ids in order of time go to the end of their indexes, so a commit writes fewer pages.
  return { relay, directFriendCalls: settings.directFriendCalls, newId: randomUUIDv7 };
}

/** Makes `send`, which throws refusals, from a function that returns them. */
export function sendVia(run: (command: Command) => Promise<Outcome>): Switchboard['send'] {
  return async (command) => {
    const outcome = await run(command as Command);
    if ('answer' in outcome) return outcome.answer as never;
    const { code, message, ...extras } = outcome.refused;
    throw new Refusal(code, message, extras);
  };
}

/** The exchange of a server that has its database to itself, and so always runs the switchboard. */
export async function openSoloExchange(parts: ExchangeParts): Promise<Exchange> {
  const post: Exchange['post'] = (letters) => parts.hub.deliver(letters);
  const runner = new Runner({ ...parts, post, rules: rulesFrom(parts) });
  await runner.run({ kind: 'tick' });
  return { send: sendVia((command) => runner.run(command)), post, stop: () => runner.stop() };
}
