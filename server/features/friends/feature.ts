import { HOUR } from '@voicematch/protocol';
import { changeMembers } from '../changeMembers';
import type { Feature } from '../registry';
import { eraseFriendships } from './erase';
import { areFriends, endFriendship, friendsChanged } from './friendships';
import { readInbox } from './inbox';
import { findFriend, listFriends } from './list';
import { relayPresence } from './presence';
import { relationTo } from './relation';
import { answerRequest, askToBeFriends, listRequests } from './requests';

export const REQUESTS_PER_HOUR = 60;

export const friendsFeature: Feature = ({ route, http, onDeletion }, context) => {
  const { db, clock } = context;
  const asking = context.rateLimit({
    name: 'friend-requests',
    max: REQUESTS_PER_HOUR,
    perMs: HOUR,
    message: "You've sent a lot of friend requests. Please try again in an hour.",
  });

  route('POST /friend-requests', async ({ caller, body }) => {
    await asking.take(caller.userId);
    return { id: await askToBeFriends(context, caller.userId, body.toId) };
  });
  route('GET /friend-requests', ({ caller, query }) =>
    listRequests(db, caller.userId, query.cursor),
  );
  route('POST /friend-requests/:id/accept', ({ caller, params }) =>
    answerRequest(context, caller.userId, params.id, 'accepted'),
  );
  route('POST /friend-requests/:id/decline', ({ caller, params }) =>
    answerRequest(context, caller.userId, params.id, 'declined'),
  );
  route('GET /relations/:userId', ({ caller, params }) =>
    relationTo(db, caller.userId, params.userId, clock.now()),
  );

  route('GET /friends', ({ caller, query }) => listFriends(context, caller.userId, query));
  route('GET /friends/:userId', ({ caller, params }) =>
    findFriend(context, caller.userId, params.userId),
  );
  route('DELETE /friends/:userId', async ({ caller, params }) => {
    if (!(await areFriends(db, caller.userId, params.userId))) return;
    const pair = [caller.userId, params.userId];
    await changeMembers(context, pair, async ({ db, events }) => {
      await endFriendship(db, caller.userId, params.userId, clock.now());
      events.push(...friendsChanged(pair));
    });
  });
  route('GET /inbox', ({ caller }) => readInbox(db, caller.userId));

  http.addHook('onClose', relayPresence(context));

  onDeletion({ erase: (userId, change) => eraseFriendships(userId, change, clock.now()) });
};
