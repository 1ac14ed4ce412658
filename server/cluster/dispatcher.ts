import type { BaseContext } from '../baseContext';
import type { Emit } from '../members/outboundEvents';
import type { RelayAccess } from '../relay/credentials';
import type { LocalSockets } from '../socket/localSockets';
import { BatchApplier, type ApplierSettings } from '../switchboard/batches';
import { Runner } from '../switchboard/runner';
import type { Command, Outcome } from '../switchboard/steps/commands';
import { createSqliteWriter } from '../switchboard/store';
import type { DomainEvents, Switchboard } from '../switchboard/switchboard';
import { openSwitchboardThread } from '../switchboard/thread';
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

export function applierSettings({ relay, settings, legal }: DispatcherParts): ApplierSettings {
  return { relay, directFriendCalls: settings.directFriendCalls, termsVersion: legal.termsVersion };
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
  const { db } = parts;
  const { database, switchboardScript } = parts.settings;
  const settings = applierSettings(parts);
  const thread =
    switchboardScript && database.kind === 'sqlite' && database.file !== ':memory:'
      ? await openSwitchboardThread(db, switchboardScript, { file: database.file, settings })
      : undefined;
  const { apply } = thread ?? new BatchApplier({ db, write: createSqliteWriter(db), ...settings });
  const runner = new Runner({ ...parts, emit, apply });
  await runner.run({ kind: 'tick' });
  return {
    send: sendVia((command) => runner.run(command)),
    emit,
    stop: () => runner.stop().then(thread?.close),
  };
}
