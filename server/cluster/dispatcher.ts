import { randomUUIDv7 } from 'node:crypto';
import type { BaseContext } from '../baseContext';
import { commitOn, openCommitThread } from '../db/commits';
import type { Emit } from '../members/outboundEvents';
import type { RelayAccess } from '../relay/credentials';
import type { LocalSockets } from '../socket/localSockets';
import { Runner } from '../switchboard/runner';
import { WAVES } from '../switchboard/steps/audience';
import type { Command, Outcome } from '../switchboard/steps/commands';
import type { Rules } from '../switchboard/steps/state';
import type { DomainEvents, Switchboard } from '../switchboard/switchboard';
import { Refusal } from '../utils/refusal';

/** Carries commands to the switchboard and events to sockets, wherever each of them is. */
export interface Dispatcher extends Switchboard {
  emit: Emit;
  stop(): Promise<void>;
}

export interface DispatcherParts extends BaseContext {
  domainEvents: DomainEvents;
  relay: RelayAccess;
  localSockets: LocalSockets;
}

export function rulesFrom({ relay, settings }: DispatcherParts): Rules {
  // Ids in order of time go to the end of their indexes, so a commit writes fewer pages.
  return {
    relay,
    directFriendCalls: settings.directFriendCalls,
    waves: WAVES,
    newId: randomUUIDv7,
  };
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

/** The dispatcher of a server that has its database to itself, and so always runs the switchboard. */
export async function openSoloDispatcher(parts: DispatcherParts): Promise<Dispatcher> {
  const emit: Dispatcher['emit'] = (events) => parts.localSockets.deliver(events);
  const { db, settings } = parts;
  const { database } = settings;
  const thread =
    database.kind === 'sqlite' && database.file !== ':memory:'
      ? await openCommitThread(db, database.file)
      : undefined;
  const commit = thread?.commit ?? commitOn(db);
  const runner = new Runner({ ...parts, emit, commit, rules: rulesFrom(parts) });
  await runner.run({ kind: 'tick' });
  return {
    send: sendVia((command) => runner.run(command)),
    emit,
    stop: () => runner.stop().then(thread?.close),
  };
}
