import { isOwn, type Filters, type AckData, type ClientPayload } from '@voicematch/protocol';
import { ApiError } from '../api/ApiError';
import { command } from '../api/socket';
import { openMicrophone, requestMicrophone } from '../platform/microphone';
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

/** Only opening a microphone shows whether it is still busy, so this opens it for an instant. */
export async function retryMicrophone(): Promise<boolean> {
  const permission = await requestMicrophone();
  const opened = permission === 'granted' ? await openMicrophone() : permission;
  const works = typeof opened !== 'string';
  if (works) opened.release();
  dispatch({ type: 'microphoneChecked', microphone: works ? 'granted' : opened });
  return works;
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

/** The invite, or the dropped call, that lets a member ring someone who isn't their friend. */
export type RingGround = Pick<ClientPayload<'call.ring'>, 'postId' | 'callId'>;

export async function ring(toId: string, ground?: RingGround): Promise<boolean> {
  if (!(await checkMicrophone())) return false;
  await command('call.ring', { id: uuid(), toId, ...ground }).catch(ignoreIfOutdated);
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
  if (role === 'callee' && !((await checkMicrophone()) && (await openMicrophoneFor(proposalId))))
    return false;
  const said = command('proposal.decide', { proposalId, decision });
  void openMicrophoneFor(proposalId);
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
