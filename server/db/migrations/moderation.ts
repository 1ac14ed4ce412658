import { sql, type Kysely } from 'kysely';
import { randomInt } from 'node:crypto';
import { addIndex, orElse, primary, required, type Schema } from './columns';

async function createTables(schema: Schema): Promise<void> {
  await schema
    .createTable('pastCards')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', required)
    .addColumn('replacedAt', 'bigint', required)
    .addColumn('nickname', 'text', required)
    .addColumn('bio', 'text', required)
    .addColumn('type', 'text')
    .addColumn('avatarId', 'text')
    .addColumn('image', 'bytea')
    .execute();
  await addIndex(schema, 'pastCards', ['userId', 'replacedAt']);
  await addIndex(schema, 'pastCards', ['replacedAt']);

  await schema
    .createTable('encounters')
    .addColumn('id', 'text', primary)
    .addColumn('viewerId', 'text', required)
    .addColumn('otherId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await addIndex(schema, 'encounters', ['viewerId', 'at']);
  await addIndex(schema, 'encounters', ['otherId']);

  await schema
    .createTable('deletedAccounts')
    .addColumn('userId', 'text', primary)
    .addColumn('nameHash', 'text', required)
    .addColumn('successorId', 'text')
    .addColumn('deletedAt', 'bigint', required)
    .execute();
  await addIndex(schema, 'deletedAccounts', ['nameHash']);

  await schema
    .createTable('cases')
    .addColumn('number', 'text', primary)
    .addColumn('userId', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('until', 'bigint')
    .addColumn('removed', 'text')
    .addColumn('reportId', 'text')
    .addColumn('decidedBy', 'text')
    .addColumn('decidedAt', 'bigint', required)
    .addColumn('undoneBy', 'text')
    .addColumn('undoneAt', 'bigint')
    .addColumn('seenAt', 'bigint')
    .addColumn('announced', 'integer', orElse(1))
    .execute();
  await addIndex(schema, 'cases', ['userId']);
  await addIndex(schema, 'cases', ['announced']);

  const alter = (table: string): ReturnType<Schema['alterTable']> => schema.alterTable(table);
  await alter('users').addColumn('underReview', 'integer', orElse(0)).execute();
  await alter('users').addColumn('sanctionCase', 'text').execute();
  await alter('reports').addColumn('outcome', 'text').execute();
  await alter('reports').addColumn('caseNumber', 'text').execute();
  await alter('blocks').addColumn('nickname', 'text', orElse('Member')).execute();
}

/** Sanctions that are in force get a case, so that they can be appealed. */
async function numberSanctions(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from users where status in ('suspended', 'banned')`.execute(db);
  const first = randomInt(10_000_000, 90_000_000);
  for (const [index, { id }] of rows.entries()) {
    const number = String(first + index).replace(/^\d{4}/, '$&-');
    await sql`update users set "sanctionCase" = ${number} where id = ${id}`.execute(db);
  }
  await sql`
    insert into cases (number, "userId", action, reason, until, "decidedAt")
    select "sanctionCase", id, case status when 'banned' then 'ban' else 'suspend' end,
      coalesce("sanctionReason", 'Breaking the terms of use'), "suspendedUntil",
      coalesce((
        select max("resolvedAt") from reports
        where "targetUserId" = users.id and action in ('suspend', 'ban')
      ), "createdAt")
    from users where "sanctionCase" is not null`.execute(db);
}

/** Requests, and messages in chats that have closed, become reportable. The old ones expire at boot. */
async function listEncounters(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into encounters (id, "viewerId", "otherId", kind, at)
    select id, "toId", "fromId", 'request', "createdAt" from "friendRequests"`.execute(db);
  await sql`
    insert into encounters (id, "viewerId", "otherId", kind, at)
    select reader || '_' || "senderId", reader, "senderId", 'friendship', at
    from (
      select replace(replace("conversationId", "senderId", ''), ':', '') as reader, "senderId",
        max("sentAt") as at
      from messages where state = 'sent' group by "conversationId", "senderId"
    ) as chats
    where reader in (select id from users where status <> 'deleted')
      and not exists (select 1 from friendships where "userLow" = reader and "userHigh" = "senderId")
      and not exists (select 1 from friendships where "userLow" = "senderId" and "userHigh" = reader)
  `.execute(db);
}

/** The reports that are already open count towards a pause. */
async function pauseReported(db: Kysely<unknown>): Promise<void> {
  await sql`
    update users set "underReview" = 1
    where status <> 'deleted' and (
      "refusedBefore" = 1
        and id in (select "targetUserId" from reports where state = 'open' and reason = 'underage')
      or id in (
        select "targetUserId" from reports
        where state = 'open' and reason in ('underage', 'sexual') and (
          exists (select 1 from calls where "userA" = "reporterId" and "userB" = "targetUserId")
          or exists (select 1 from calls where "userB" = "reporterId" and "userA" = "targetUserId"))
        group by "targetUserId" having count(distinct "reporterId") >= 3))`.execute(db);
}

/** A block keeps a nickname, and leaves the blocked member's request looking unanswered. */
async function completeBlocks(db: Kysely<unknown>): Promise<void> {
  await sql`
    update blocks set nickname = (select nickname from profiles where "userId" = "blockedId")
    where "blockedId" in (select "userId" from profiles)`.execute(db);
  await sql`
    update "friendRequests" set state = 'declined'
    where state = 'cancelled'
      and exists (select 1 from blocks where "blockerId" = "toId" and "blockedId" = "fromId")
  `.execute(db);
}

export async function addModeration(db: Kysely<unknown>): Promise<void> {
  await createTables(db.schema);
  await numberSanctions(db);
  await listEncounters(db);
  await pauseReported(db);
  await completeBlocks(db);
}
