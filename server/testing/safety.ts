import type { ReportDraft, TargetKind, Verdict } from '@voicematch/protocol';
import { connectedMember, search, type Connected } from './matchmaking';
import type { Reply } from './request';
import type { TestMember, TestServer } from './testServer';

type Requester = Pick<TestMember, 'request'>;

export function report(
  by: Requester,
  targetKind: TargetKind,
  targetId: string,
  more: Partial<ReportDraft> = {},
): Promise<Reply> {
  return by.request('POST /reports', { targetKind, targetId, reason: 'harassment', ...more });
}

export interface Moderator extends Connected {
  resolve(filed: Reply, verdict: Verdict): Promise<Reply>;
  /** The body of the report's detail. */
  read(filed: Reply): Promise<Reply['body']>;
}

export async function moderatorOf(server: TestServer): Promise<Moderator> {
  const moderator = await connectedMember(server, { role: 'moderator' });
  return {
    ...moderator,
    resolve: ({ body }, verdict) =>
      moderator.request(`POST /moderation/reports/${body.id}/resolve`, { verdict }),
    read: async ({ body }) => (await moderator.request(`GET /moderation/reports/${body.id}`)).body,
  };
}

/** Two idle members search, call and hang up. Resolves to the call's id. */
export async function haveCall(a: Pick<Connected, 'socket'>, b: Connected): Promise<string> {
  for (const { socket } of [a, b]) await search(socket);
  await b.socket.next('proposal.created');
  const { proposalId } = await a.socket.next('proposal.created');
  for (const { socket } of [a, b])
    await socket.send('proposal.decide', { proposalId, decision: 'call' });
  await a.socket.send('call.hangup', { callId: proposalId });
  return proposalId;
}
