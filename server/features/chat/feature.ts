import { MINUTE } from '@voicematch/protocol';
import { createKeyedQueue } from '../../utils/keyedQueue';
import { Refusal } from '../../utils/refusal';
import { markRead } from '../friends/chatMarks';
import { areFriends } from '../friends/friendships';
import { countUnreadChats } from '../friends/list';
import type { Feature } from '../registry';
import { eraseMessages } from './erase';
import { listMessages } from './messages';
import { deliverMessage, earlierSend } from './sending';

export const MESSAGES_PER_MINUTE = 120;

export const chatFeature: Feature = ({ route, event, onDeletion }, context) => {
  const { db } = context;
  const messaging = context.rateLimit({
    name: 'messages',
    max: MESSAGES_PER_MINUTE,
    perMs: MINUTE,
    message: "You're sending messages too quickly. Please wait a minute.",
  });
  // A sender needn't wait for one acknowledgement before sending the next message.
  const enqueue = createKeyedQueue();

  event(
    'message.send',
    (draft, { userId }) =>
      enqueue(userId, async () => {
        const earlier = await earlierSend(context, userId, draft);
        if (earlier) return { message: earlier };
        await messaging.take(userId);
        return { message: await deliverMessage(context, userId, draft) };
      }),
    'current_terms',
  );

  route('GET /friends/:userId/messages', async ({ caller, params, query }) => {
    if (!(await areFriends(db, caller.userId, params.userId))) throw new Refusal('not_friends');
    return listMessages(db, caller.userId, params.userId, query.cursor);
  });

  route('POST /friends/:userId/read', async ({ caller: { userId }, params, body }) => {
    if (!(await markRead(db, userId, params.userId, body.upTo))) return;
    const unreadChats = await countUnreadChats(db, userId);
    const payload = { friendId: params.userId, upTo: body.upTo, unreadChats };
    context.emit([{ to: { userId }, event: 'chat.read', payload }]);
  });

  // Friendships are erased first. That waits for a message under way, which then goes with the rest.
  onDeletion({
    finish: (userId, { db, limit }) =>
      eraseMessages(db, userId, { now: context.clock.now(), limit }),
  });
};
