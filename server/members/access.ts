import type { Access, SanctionNotice } from '@voicematch/protocol';
import type { BaseContext } from '../baseContext';
import { Refusal, signedOut } from '../utils/refusal';
import type { Caller } from './sessions';

export function sanctionNotice(
  { settings }: Pick<BaseContext, 'settings'>,
  user: Pick<Caller, 'status' | 'sanctionReason' | 'sanctionCase' | 'suspendedUntil'>,
): SanctionNotice {
  return {
    reason: user.sanctionReason ?? 'Breaking the terms of use',
    until: user.status === 'suspended' ? user.suspendedUntil : null,
    contact: settings.operator.contact,
    caseNumber: user.sanctionCase ?? undefined,
  };
}

/** The access check of both HTTP routes and sockets. Returns the caller, or throws the refusal. */
export function requireAccess(
  context: Pick<BaseContext, 'settings' | 'legal'>,
  caller: Caller | undefined,
  access: Exclude<Access, 'public'>,
): Caller {
  if (!caller || caller.status === 'deleted') throw new Refusal('unauthorized');
  if (access === 'token') return caller;
  if (caller.status !== 'active') {
    throw new Refusal(caller.status, undefined, { notice: sanctionNotice(context, caller) });
  }
  if (caller.deletionOnly) throw signedOut('reinstated');
  if (access === 'account') return caller;
  if (caller.termsVersion === null) throw new Refusal('registration_required');
  if (access === 'current_terms' && caller.termsVersion !== context.legal.termsVersion) {
    throw new Refusal('terms_required');
  }
  if (access === 'moderator' && caller.role !== 'moderator') throw new Refusal('forbidden');
  return caller;
}
