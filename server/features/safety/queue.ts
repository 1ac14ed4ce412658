import {
  REPORT_TARGET_MS,
  REPORT_URGENT_MS,
  type Page,
  type QueuedReport,
} from '@voicematch/protocol';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import type { Address } from '../../members/outboundEvents';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { PAUSING_REASONS } from './review';

export type Report = Tables['reports'];

const QUEUED = ['id', 'targetKind', 'reason', 'evidence', 'createdAt'] as const;

const PAUSING = sql<boolean>`(state = 'open' and reason in (${sql.join(PAUSING_REASONS)})
  and (select "underReview" from users where users.id = "targetUserId") = 1)`;

/** The queue's order as one number: the time, and for all but pausing reports three centuries more. */
const PLACE = sql<number>`"createdAt" + case when ${PAUSING} then 0 else 10000000000000 end`;

export function toQueued(
  row: Pick<Report, (typeof QUEUED)[number]> & { pausing: boolean },
  now: number,
): QueuedReport {
  const age = now - row.createdAt;
  return {
    ...row,
    evidence: row.evidence && JSON.parse(row.evidence),
    remainingMs: REPORT_TARGET_MS - age,
    urgent: age > REPORT_URGENT_MS,
    pausing: Boolean(row.pausing),
  };
}

function openFor(db: Db, moderatorId: string): SelectQueryBuilder<Tables, 'reports', object> {
  return db
    .selectFrom('reports')
    .where('state', '=', 'open')
    .where('targetUserId', '!=', moderatorId);
}

export async function listOpenReports(
  { db, clock }: Context,
  moderatorId: string,
  cursor: string | undefined,
): Promise<Page<QueuedReport>> {
  const open = openFor(db, moderatorId).select([
    ...QUEUED,
    PAUSING.as('pausing'),
    PLACE.as('place'),
  ]);
  const { items, next } = await readPage(
    db.selectFrom(open.as('queue')).selectAll(),
    { columns: ['place', 'id'], keyOf: ({ place, id }) => [place, id], oldestFirst: true },
    cursor,
  );
  return { items: items.map((row) => toQueued(row, clock.now())), next };
}

export function countOpenReports(db: Db, moderatorId: string): Promise<{ open: number }> {
  return openFor(db, moderatorId)
    .select((eb) => eb.fn.countAll<number>().as('open'))
    .executeTakeFirstOrThrow();
}

/** A moderator can neither read nor resolve a report about themselves. */
export async function findReport(
  db: Db,
  moderatorId: string,
  id: string,
): Promise<Report & { pausing: boolean }> {
  const report = await db
    .selectFrom('reports')
    .selectAll()
    .select(PAUSING.as('pausing'))
    .where('id', '=', id)
    .executeTakeFirst();
  if (!report) throw new Refusal('not_found');
  if (report.targetUserId === moderatorId)
    throw new Refusal('forbidden', 'Another moderator must handle a report about you.');
  return report;
}

/** The moderators who handle reports about a member. */
export function moderatorsFor(db: Db, userId: string): Promise<Address[]> {
  return db
    .selectFrom('users')
    .select('id as userId')
    .where('role', '=', 'moderator')
    .where('id', '!=', userId)
    .execute();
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
