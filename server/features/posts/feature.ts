import { MINUTE } from '@voicematch/protocol';
import type { Feature } from '../registry';
import { markRingable } from './invites';
import { findThread, listReplies, listThreads } from './reading';
import { erasePostsBy } from './removal';
import { addPost, deleteOwnPost } from './writing';

/** Threads and replies together, counting those that the filter refuses. */
export const POSTS_PER_WINDOW = 60;

export const postsFeature: Feature = ({ route, onDeletion }, context) => {
  const { clock } = context;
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
  route('GET /posts', async ({ caller, query }) => {
    const page = await listThreads(context, caller.userId, query);
    await markRingable(context, caller.userId, page.items);
    return page;
  });
  route('GET /posts/:id', async ({ caller, params }) => {
    const opener = await findThread(context, caller.userId, params.id);
    await markRingable(context, caller.userId, [opener]);
    return opener;
  });
  route('GET /posts/:id/replies', ({ caller, params, query }) =>
    listReplies(context, caller.userId, params.id, query.cursor),
  );
  route('DELETE /posts/:id', ({ caller, params }) =>
    deleteOwnPost(context, caller.userId, params.id),
  );

  onDeletion({ finish: (userId, { db, limit }) => erasePostsBy(db, userId, limit) });
};
