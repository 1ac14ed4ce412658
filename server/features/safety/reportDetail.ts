import { PAGE_SIZE, type ReportDetail } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import { readAccount } from '../../members/accounts';
import { statusAt } from '../../members/standing';
import { lengthOf } from '../calls/length';
import type { Context } from '../context';
import { findAnswerable } from './deletedAccounts';
import { findReport, toQueued } from './queue';
import { isAlike } from './verdicts';

async function lengthOfCall(db: Db, id: string, now: number): Promise<number | null> {
  const call = await db.selectFrom('calls').selectAll().where('id', '=', id).executeTakeFirst();
  return call ? lengthOf(call, now) : null;
}

export async function describeReport(
  { db, clock }: Context,
  moderatorId: string,
  id: string,
): Promise<ReportDetail> {
  const now = clock.now();
  const report = await findReport(db, moderatorId, id);
  const target = await readAccount(db, report.targetUserId);
  const aboutTarget = db.selectFrom('reports').where('targetUserId', '=', target.id);
  const earlier = await aboutTarget
    .select(['id', 'reason', 'note', 'action', 'createdAt', 'targetKind', 'targetId', 'evidence'])
    .where('id', '!=', id)
    .orderBy('createdAt', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  const undoneReports = await aboutTarget
    .innerJoin('cases', 'number', 'caseNumber')
    .select('id')
    .where('undoneAt', 'is not', null)
    .execute();
  const undoneIds = new Set(undoneReports.map(({ id }) => id));
  const { reporters } = await aboutTarget
    .select((eb) => eb.fn.count<number>('reporterId').distinct().as('reporters'))
    .executeTakeFirstOrThrow();
  return {
    ...report,
    ...toQueued(report, now),
    undone: undoneIds.has(id),
    avatarUrl: report.avatar && `data:image/jpeg;base64,${report.avatar.toString('base64')}`,
    callMs: report.targetKind === 'call' ? await lengthOfCall(db, report.targetId, now) : null,
    targetStatus: statusAt(target, now),
    reach: (await findAnswerable(db, target.id)).reach,
    accountAgeMs: now - target.createdAt,
    reporters,
    refusedBefore: target.refusedBefore === 1,
    earlier: earlier.map((other) => ({
      ...other,
      undone: undoneIds.has(other.id),
      alike: report.action === null && other.action === null && isAlike(report, other),
    })),
  };
}
