import { MINUTE } from '@voicematch/protocol';
import type { Feature } from '../registry';
import { findThread, listReplies, listThreads } from './reading';
import { removePostsBy } from './removal';
import { addPost, deleteOwnPost } from './writing';

/** Threads and replies together, counting those that the filter refuses. */
export const POSTS_PER_WINDOW = 60;

export const postsFeature: Feature = ({ route, onDeletion }, context) => {
  const { db, clock } = context;
  const posting = context.rateLimit({
    name: 'posts',
    max: POSTS_PER_WINDOW,
    perMs: 5 * MINUTE,
    message: "You're posting too quickly. Please wait a few minutes.",
  });
  // Posts made within one millisecond still keep their order.
  let latest = 0;

  route('POST /posts', async ({ caller, body }) => {
    await posting.take(caller.userId);
    latest = Math.max(clock.now(), latest + 1);
    return { id: await addPost(context, caller.userId, body, latest) };
  });
  route('GET /posts', ({ caller, query }) => listThreads(db, caller.userId, query));
  route('GET /posts/:id', ({ caller, params }) => findThread(db, caller.userId, params.id));
  route('GET /posts/:id/replies', ({ caller, params, query }) =>
    listReplies(db, caller.userId, params.id, query.cursor),
  );
  route('DELETE /posts/:id', ({ caller, params }) =>
    deleteOwnPost(context, caller.userId, params.id),
  );

  onDeletion({ erase: (userId, { db }) => removePostsBy(db, userId) });
};
