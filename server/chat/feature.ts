import { MINUTE } from '@voicematch/protocol';
import type { Feature } from '../doors';
import { areFriends } from '../friends/friendships';
import { Refusal } from '../refusal';
import { listMessages } from './messages';
import { markRead } from './readMarks';
import { deliverMessage, earlierSend } from './sending';
import { createTurns } from './turns';

export const MESSAGES_PER_MINUTE = 120;

export const chatFeature: Feature = ({ route, event }, context) => {
  const { db } = context;
  const messaging = context.rateLimit({
    name: 'messages',
    max: MESSAGES_PER_MINUTE,
    perMs: MINUTE,
    message: "You're sending messages too quickly. Please wait a minute.",
  });
  // A sender needn't wait for one acknowledgement before sending the next message.
  const inTurn = createTurns();

  event(
    'message.send',
    (draft, { userId }) =>
      inTurn(userId, async () => {
        const earlier = await earlierSend(db, userId, draft);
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
    context.post([{ to: { userId }, event: 'chat.read', payload: { friendId: params.userId } }]);
  });
};
