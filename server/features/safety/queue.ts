import {
  PAGE_SIZE,
  REPORT_TARGET_MS,
  REPORT_URGENT_MS,
  type Page,
  type QueuedReport,
  type ReportDetail,
} from '@voicematch/protocol';
import { readPage } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import { statusAt } from '../../members/standing';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';

const QUEUED = ['id', 'targetKind', 'reason', 'evidence', 'createdAt'] as const;

function toQueued(
  row: Pick<Tables['reports'], (typeof QUEUED)[number]>,
  now: number,
): QueuedReport {
  const age = now - row.createdAt;
  return {
    ...row,
    evidence: row.evidence && JSON.parse(row.evidence),
    remainingMs: REPORT_TARGET_MS - age,
    urgent: age > REPORT_URGENT_MS,
  };
}

export async function listOpenReports(
  { db, clock }: Context,
  moderatorId: string,
  cursor: string | undefined,
): Promise<Page<QueuedReport>> {
  const { items, next } = await readPage(
    db
      .selectFrom('reports')
      .select(QUEUED)
      .where('state', '=', 'open')
      .where('targetUserId', '!=', moderatorId),
    {
      columns: ['createdAt', 'id'],
      keyOf: ({ createdAt, id }) => [createdAt, id],
      oldestFirst: true,
    },
    cursor,
  );
  return { items: items.map((row) => toQueued(row, clock.now())), next };
}

/** A moderator can neither read nor resolve a report about themselves. */
export async function findReport(
  db: Db,
  moderatorId: string,
  id: string,
): Promise<Tables['reports']> {
  const report = await db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
  if (!report) throw new Refusal('not_found');
  if (report.targetUserId === moderatorId)
    throw new Refusal('forbidden', 'Another moderator must handle a report about you.');
  return report;
}

export async function describeReport(
  { db, clock }: Context,
  moderatorId: string,
  id: string,
): Promise<ReportDetail> {
  const report = await findReport(db, moderatorId, id);
  const target = await db
    .selectFrom('users')
    .select(['status', 'suspendedUntil', 'refusedBefore'])
    .where('id', '=', report.targetUserId)
    .executeTakeFirstOrThrow();
  const earlier = await db
    .selectFrom('reports')
    .select(['id', 'reason', 'action', 'createdAt'])
    .where('targetUserId', '=', report.targetUserId)
    .where('id', '!=', id)
    .orderBy('createdAt', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return {
    ...toQueued(report, clock.now()),
    action: report.action,
    note: report.note,
    avatarUrl: report.avatar && `data:image/jpeg;base64,${report.avatar.toString('base64')}`,
    targetStatus: statusAt(target, clock.now()),
    refusedBefore: target.refusedBefore === 1,
    earlier,
  };
}

export async function oldestOpenReportAt(db: Db): Promise<number | undefined> {
  const oldest = db
    .selectFrom('reports')
    .select('createdAt')
    .where('state', '=', 'open')
    .orderBy('createdAt')
    .limit(1);
  return (await oldest.executeTakeFirst())?.createdAt;
}
