import { HOUR, scoreQuiz, STATEMENTS, type Scores } from '@voicematch/protocol';
import { sql } from 'kysely';
import { hash, randomUUID } from 'node:crypto';
import { deleteSome } from '../../db/batches';
import { readPage } from '../../db/paging';
import { requireAccount } from '../../members/accounts';
import { editCard } from '../../members/cardHistory';
import { accountChanged } from '../../members/outboundEvents';
import { changeMembers } from '../changeMembers';
import { updateProfile } from '../profiles/queries';
import type { Feature } from '../registry';

export const quizFeature: Feature = ({ route, onDeletion }, context) => {
  const { db, clock } = context;
  // Every result is kept, so this bounds what one account can store. Nobody reads that fast.
  const attempts = context.rateLimit({ name: 'quiz', max: 300, perMs: HOUR });

  route('GET /quiz', async () => ({ statements: [...STATEMENTS] }));

  route('POST /me/quiz', async ({ caller: { userId }, body }) => {
    await attempts.take(userId);
    // Derived, so that a retry finds its result and no member can name another's.
    const id = hash('sha256', `${userId} ${body.retryKey ?? randomUUID()}`).slice(0, 32);
    const { type, scores } = scoreQuiz(body.answers);
    const row = {
      type,
      takenAt: clock.now(),
      answers: JSON.stringify(body.answers),
      scores: JSON.stringify(scores),
    };
    await changeMembers(context, [userId], async ({ db, statuses, events }) => {
      requireAccount(statuses.get(userId));
      await editCard(db, { userId, at: row.takenAt }, () => updateProfile(db, userId, { type }));
      events.push(accountChanged(userId));
      await db
        .insertInto('quizResults')
        .values({ id, userId, ...row })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
    });
    return { id, type, scores, takenAt: row.takenAt };
  });

  route('GET /me/quiz', async ({ caller, query }) => {
    const { items, next } = await readPage(
      db
        .selectFrom('quizResults')
        .select(['id', 'type', 'scores', 'takenAt'])
        .where('userId', '=', caller.userId),
      { columns: ['takenAt', 'id'], keyOf: (row) => [row.takenAt, row.id] },
      query.cursor,
    );
    return {
      items: items.map((row) => ({ ...row, scores: JSON.parse(row.scores) as Scores })),
      next,
    };
  });

  onDeletion({
    finish: (userId, { db, limit }) =>
      deleteSome(db, 'quizResults', sql`"userId" = ${userId}`, limit),
  });
};
