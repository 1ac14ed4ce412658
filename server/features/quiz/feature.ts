import { HOUR, scoreQuiz, STATEMENTS, type Scores } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { readPage } from '../../db/paging';
import { changeAccount } from '../../members/accounts';
import { updateProfile } from '../profiles/queries';
import type { Feature } from '../registry';

export const quizFeature: Feature = ({ route, onDeletion }, context) => {
  const { db, clock } = context;
  // Every result is kept, so this bounds what one account can store. Nobody reads that fast.
  const attempts = context.rateLimit({ name: 'quiz', max: 300, perMs: HOUR });

  route('GET /quiz', async () => ({ statements: [...STATEMENTS] }));

  route('POST /me/quiz', async ({ caller: { userId }, body: { answers } }) => {
    await attempts.take(userId);
    const result = { id: randomUUID(), ...scoreQuiz(answers) };
    return changeAccount(db, userId, async (db) => {
      await updateProfile(db, userId, { type: result.type });
      const takenAt = clock.now();
      await db
        .insertInto('quizResults')
        .values({
          ...result,
          userId,
          takenAt,
          answers: JSON.stringify(answers),
          scores: JSON.stringify(result.scores),
        })
        .execute();
      return { ...result, takenAt };
    });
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
    async erase(userId, { db }) {
      await db.deleteFrom('quizResults').where('userId', '=', userId).execute();
    },
  });
};
