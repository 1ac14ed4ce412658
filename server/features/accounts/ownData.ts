// What a member's download holds. It leaves out whatever would tell on someone else: who blocked or
// reported the member, who skipped a preview, and whether a request was declined.
import { sql } from 'kysely';
import { readAll } from '../../db/paging';
import type { Db } from '../../db/tables';
import { recipient } from '../chat/erase';
import { conversationOf } from '../friends/pair';

/** One record, or a list that is read page by page. */
export type Section = (() => Promise<unknown>) | AsyncIterable<object[]>;
type Sections = Record<string, Section>;

async function* joined(...lists: AsyncIterable<object[]>[]): AsyncGenerator<object[]> {
  for (const list of lists) yield* list;
}

function accountData(db: Db, userId: string): Sections {
  return {
    async account() {
      const { recoveryHash, ...account } = await db
        .selectFrom('users')
        .select(['id', 'username', 'birthDate', 'timeZone', 'role', 'createdAt', 'refusedBefore'])
        .select(['status', 'suspendedUntil', 'sanctionReason', 'underReview', 'recoveryHash'])
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      return { ...account, hasRecoveryCode: recoveryHash !== null };
    },
    devices: () =>
      db.selectFrom('sessions').select('lastUsedAt').where('userId', '=', userId).execute(),
    termsAccepted: () =>
      db
        .selectFrom('acceptances')
        .select(['version', 'acceptedAt'])
        .where('userId', '=', userId)
        .orderBy('acceptedAt')
        .execute(),
    plan: () =>
      db
        .selectFrom('entitlements')
        .select(['premium', 'expiresAt', 'source'])
        .where('userId', '=', userId)
        .executeTakeFirst(),
    sanctions: () =>
      db
        .selectFrom('cases')
        .select(['number', 'action', 'reason', 'removed', 'decidedAt', 'until', 'undoneAt'])
        .where('userId', '=', userId)
        .execute(),
  };
}

function profileData(db: Db, userId: string): Sections {
  const asDataUrl = (image?: Buffer | null): string | null =>
    image ? `data:image/jpeg;base64,${image.toString('base64')}` : null;
  async function* quizResults(): AsyncGenerator<object[]> {
    const results = db
      .selectFrom('quizResults')
      .select(['id', 'takenAt', 'type', 'answers', 'scores'])
      .where('userId', '=', userId);
    for await (const rows of readAll(results, ['takenAt', 'id'])) {
      yield rows.map((row) => ({
        ...row,
        answers: JSON.parse(row.answers) as unknown,
        scores: JSON.parse(row.scores) as unknown,
      }));
    }
  }
  return {
    profile: () =>
      db
        .selectFrom('profiles')
        .select(['nickname', 'gender', 'bio', 'type', 'lastSeenAt'])
        .where('userId', '=', userId)
        .executeTakeFirst(),
    async photo() {
      const avatar = await db
        .selectFrom('avatars')
        .select('image')
        .where('userId', '=', userId)
        .executeTakeFirst();
      return asDataUrl(avatar?.image);
    },
    earlierProfiles: readAll(
      db
        .selectFrom('pastCards')
        .select(['id', 'replacedAt', 'nickname', 'bio', 'type'])
        .where('userId', '=', userId),
      ['replacedAt', 'id'],
    ),
    quizResults: quizResults(),
  };
}

function callData(db: Db, userId: string): Sections {
  const sides = [
    ['userA', 'userB'],
    ['userB', 'userA'],
  ] as const;
  const proposals = sides.map(([own, other]) =>
    readAll(
      db
        .selectFrom('proposals')
        .select(['id', 'origin', 'createdAt', `${other} as withId`])
        .where(own, '=', userId),
      ['createdAt', 'id'],
    ),
  );
  const calls = sides.map(([own, other]) =>
    readAll(
      db
        .selectFrom('calls')
        .select(['id', 'origin', 'startedAt', 'endedAt', 'talkedMs', `${other} as withId`])
        .where(own, '=', userId),
      ['startedAt', 'id'],
    ),
  );
  return {
    searches: readAll(
      db
        .selectFrom('tickets')
        .select(['id', 'createdAt', 'type', 'gender', 'typeFilter', 'genderFilter'])
        .where('userId', '=', userId),
      ['id'],
    ),
    genderSearches: () =>
      db
        .selectFrom('genderSearches')
        .select(['count', 'resetsAt'])
        .where('userId', '=', userId)
        .executeTakeFirst(),
    previewsAndRings: joined(...proposals),
    calls: joined(...calls),
    missedCalls: () =>
      db
        .selectFrom('missedCalls')
        .select(['callerId', 'origin', 'at'])
        .where('userId', '=', userId)
        .execute(),
  };
}

function socialData(db: Db, userId: string): Sections {
  const posts = db
    .selectFrom('posts')
    .select(['id', 'parentId', 'kind', 'text', 'createdAt'])
    .where('authorId', '=', userId)
    .where('state', '=', 'visible');
  const messages = db.selectFrom('messages').select(['id', 'sentAt', 'text']);
  const friends = (): Promise<{ id: string; nickname: string; since: number }[]> =>
    db
      .selectFrom('friendships')
      .innerJoin('profiles', (join) =>
        join.on(
          'profiles.userId',
          '=',
          sql<string>`case when "userLow" = ${userId} then "userHigh" else "userLow" end`,
        ),
      )
      .select(['profiles.userId as id', 'nickname', 'since'])
      .where((is) => is('userLow', '=', userId).or('userHigh', '=', userId))
      .execute();
  // Only from present friends, whose chats the member can open.
  async function* messagesReceived(): AsyncGenerator<object[]> {
    for (const friend of await friends()) {
      const received = messages
        .select('senderId as fromId')
        .where('conversationId', '=', conversationOf(userId, friend.id))
        .where('state', '=', 'sent')
        .where('senderId', '!=', userId);
      yield* readAll(received, ['sentAt', 'id']);
    }
  }
  return {
    posts: readAll(posts.where('parentId', 'is', null), ['id']),
    replies: readAll(posts.where('parentId', 'is not', null), ['parentId', 'id']),
    friends,
    friendRequestsSent: () =>
      db
        .selectFrom('friendRequests')
        .select(['toId', 'createdAt'])
        .where('fromId', '=', userId)
        .execute(),
    friendRequestsWaiting: () =>
      db
        .selectFrom('friendRequests')
        .select(['fromId', 'createdAt'])
        .where('toId', '=', userId)
        .where('state', '=', 'pending')
        .execute(),
    recentRequestsAndFormerFriends: () =>
      db
        .selectFrom('encounters')
        .select(['otherId', 'kind', 'at'])
        .where('viewerId', '=', userId)
        .execute(),
    messagesSent: readAll(
      messages.select(['state', recipient.as('toId')]).where('senderId', '=', userId),
      ['sentAt', 'id'],
    ),
    messagesReceived: messagesReceived(),
    blocks: () =>
      db
        .selectFrom('blocks')
        .select(['blockedId', 'nickname', 'createdAt'])
        .where('blockerId', '=', userId)
        .execute(),
    reportsMade: () =>
      db
        .selectFrom('reports')
        .select(['targetUserId', 'targetKind', 'reason', 'note', 'createdAt'])
        .where('reporterId', '=', userId)
        .execute(),
  };
}

export function ownData(db: Db, userId: string): Sections {
  return {
    ...accountData(db, userId),
    ...profileData(db, userId),
    ...callData(db, userId),
    ...socialData(db, userId),
  };
}
