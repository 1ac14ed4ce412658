import { isOwn, type Filters, type Outlook } from '@voicematch/protocol';
import { ApiError } from '../api/ApiError';
import { refreshMe } from '../api/me';
import { command } from '../api/socket';
import { requestMicrophone } from '../platform/microphone';
import { uuid } from '../platform/uuid';
import { quit, skip, useActivity } from './activity';
import { readyMicrophone } from './call';

/** A second tap, or an answer that crossed the partner's, has nothing to complain about. */
function unlessOvertaken(error: unknown): void {
  const overtaken =
    error instanceof ApiError &&
    (error.code === 'closed' ||
      (error.code === 'busy' && useActivity.getState().activity.state !== 'idle'));
  if (!overtaken) throw error;
}

function ticketId(): string | undefined {
  const { activity } = useActivity.getState();
  return isOwn(activity) && activity.state === 'searching' ? activity.ticket.id : undefined;
}

/** Asks for the microphone without opening it. On false, `useActivity` holds the problem. */
export async function checkMicrophone(): Promise<boolean> {
  const microphone = await requestMicrophone();
  useActivity.setState({ microphone });
  return microphone === 'granted';
}

/** Resolves to false if the microphone stands in the way. So do `ring` and `decide`. */
export async function startSearch({ types, gender }: Filters): Promise<boolean> {
  if (!(await checkMicrophone())) return false;
  try {
    await command('ticket.start', { id: uuid(), types: [...types], gender }).catch(unlessOvertaken);
  } finally {
    if (gender) void refreshMe();
  }
  return true;
}

export async function widenSearch(): Promise<void> {
  const id = ticketId();
  if (id) await command('ticket.widen', { id }).catch(unlessOvertaken);
}

export async function fetchOutlook(): Promise<Outlook> {
  return (await command('ticket.outlook', { id: ticketId() ?? uuid() })).outlook;
}

export async function ring(toId: string, postId?: string): Promise<boolean> {
  if (!(await checkMicrophone())) return false;
  await command('call.ring', { id: uuid(), toId, postId }).catch(unlessOvertaken);
  return true;
}

export async function decide(decision: 'call' | 'skip'): Promise<boolean> {
  const { activity } = useActivity.getState();
  if (!isOwn(activity) || activity.state !== 'previewing') return true;
  if (decision === 'skip') {
    skip();
    return true;
  }
  const { proposalId, role } = activity.proposal;
  // Everyone else was asked when they pressed Start, or rang.
  if (role === 'callee' && !(await checkMicrophone())) return false;
  const said = command('proposal.decide', { proposalId, decision });
  readyMicrophone(proposalId);
  await said.catch(unlessOvertaken);
  return true;
}

export function cancelSearch(): void {
  quit();
}

export const hangUp = cancelSearch;

export async function endElsewhere(): Promise<void> {
  await command('activity.end', {});
}

export function dismissMicrophone(): void {
  useActivity.setState({ microphone: 'unknown' });
}

export function dismissLastCall(): void {
  useActivity.setState({ lastCall: null });
}

export function dismissCause(): void {
  if (useActivity.getState().activity.state === 'idle')
    useActivity.setState({ activity: { state: 'idle' } });
}
