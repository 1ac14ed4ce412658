import { addIndex, primary, required, type Schema } from '../columns';

export async function createProfileTables(schema: Schema): Promise<void> {
  await schema
    .createTable('profiles')
    .addColumn('userId', 'text', primary)
    .addColumn('nickname', 'text', required)
    .addColumn('gender', 'text', required)
    .addColumn('bio', 'text', required)
    .addColumn('avatarId', 'text')
    .addColumn('type', 'text')
    .addColumn('lastSeenAt', 'bigint', required)
    .execute();

  await schema
    .createTable('avatars')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', required)
    .addColumn('image', 'bytea', required)
    .execute();
  await addIndex(schema, 'avatars', ['userId']);

  await schema
    .createTable('quizResults')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', required)
    .addColumn('answers', 'text', required)
    .addColumn('scores', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('takenAt', 'bigint', required)
    .execute();
  await addIndex(schema, 'quizResults', ['userId', 'takenAt']);
}
