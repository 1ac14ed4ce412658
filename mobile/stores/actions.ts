import { isOwn, type Filters, type AckData } from '@voicematch/protocol';
import { ApiError } from '../api/ApiError';
import { command } from '../api/socket';
import { requestMicrophone } from '../platform/microphone';
import { uuid } from '../platform/uuid';
import { dispatch, useActivity, ticketIdOf } from './activity';
import { quit, skip } from './activitySync';
import { openMicrophoneFor } from './call';

/** Swallows the refusals that a double tap, or a partner who acted first, causes. */
function ignoreIfOutdated(error: unknown): void {
  const outdated =
    error instanceof ApiError &&
    (error.code === 'closed' ||
      (error.code === 'busy' && useActivity.getState().activity.state !== 'idle'));
  if (!outdated) throw error;
}

const ticketId = (): string | undefined => ticketIdOf(useActivity.getState().activity);

/** Asks for the microphone without opening it. On false, `useActivity` holds the problem. */
export async function checkMicrophone(): Promise<boolean> {
  const microphone = await requestMicrophone();
  dispatch({ type: 'microphoneChecked', microphone });
  return microphone === 'granted';
}

/** Resolves to false if the microphone stands in the way. So do `ring` and `decide`. */
export async function startSearch({ types, gender }: Filters): Promise<boolean> {
  if (!(await checkMicrophone())) return false;
  await command('ticket.start', { id: uuid(), types: [...types], gender }).catch(ignoreIfOutdated);
  return true;
}

/** Drops both filters of the running search, or all but `keep`. */
export async function widenSearch(keep?: 'types' | 'gender'): Promise<void> {
  const id = ticketId();
  if (id) await command('ticket.widen', { id, keep }).catch(ignoreIfOutdated);
}

/** Answers "Still there?". */
export async function resumeSearch(): Promise<void> {
  const id = ticketId();
  if (id) await command('ticket.resume', { id }).catch(ignoreIfOutdated);
}

export function minimiseSearch(): void {
  dispatch({ type: 'searchMinimised', minimised: true });
}

export function expandSearch(): void {
  dispatch({ type: 'searchMinimised', minimised: false });
}

export function fetchOutlook(id: string): Promise<AckData<'ticket.outlook'>> {
  return command('ticket.outlook', { id });
}

export async function ring(toId: string, postId?: string): Promise<boolean> {
  if (!(await checkMicrophone())) return false;
  await command('call.ring', { id: uuid(), toId, postId }).catch(ignoreIfOutdated);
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
  openMicrophoneFor(proposalId);
  await said.catch(ignoreIfOutdated);
  return true;
}

export function cancelSearch(): void {
  quit();
}

export const hangUp = cancelSearch;

/** Ends the search or call of another of the member's devices. */
export async function endElsewhere(activityId: string): Promise<void> {
  await command('activity.end', { activityId });
}

export function dismissMicrophone(): void {
  dispatch({ type: 'microphoneChecked', microphone: 'unknown' });
}

export function dismissLastCall(): void {
  dispatch({ type: 'summaryDismissed' });
}

export function dismissCause(): void {
  dispatch({ type: 'causeDismissed' });
}
