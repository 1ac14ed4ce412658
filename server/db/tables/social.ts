import type { PostKind } from '@voicematch/protocol';
import type { Generated } from 'kysely';

export interface SocialTables {
  posts: {
    id: string;
    authorId: string;
    kind: PostKind;
    text: string;
    parentId: string | null;
    replyCount: Generated<number>;
    state: Generated<'visible' | 'removed'>;
    createdAt: number;
  };
  friendRequests: {
    id: string;
    fromId: string;
    toId: string;
    callId: string | null;
    state: 'pending' | 'accepted' | 'declined' | 'cancelled';
    createdAt: number;
  };
  friendships: {
    userLow: string;
    userHigh: string;
    since: number;
    /** The `sentAt` of the pair's newest message, and of the newest that each has read. */
    lastMessageAt: Generated<number>;
    readByLow: Generated<number>;
    readByHigh: Generated<number>;
  };
  messages: {
    /** Made by the client, so unique only for one sender. */
    id: string;
    /** The two user ids in order, joined by a colon. */
    conversationId: string;
    senderId: string;
    text: string;
    state: 'sent' | 'blocked' | 'removed';
    sentAt: number;
  };
}
