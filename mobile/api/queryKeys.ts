import type { Filters, PostKind } from '@voicematch/protocol';

/** Every key of the query cache. Invalidating a key also invalidates the keys that start with it. */
export const queryKeys = {
  me: ['me'],
  terms: ['terms'],
  termsToAgree: ['terms', 'toAgree'],
  termsText: (version: string) => ['terms', 'text', version],
  termsChanges: (version: string) => ['terms', 'changes', version],
  acceptances: ['acceptances'],
  plan: ['plan'],
  subscription: ['subscription'],
  pushPermission: ['pushPermission'],

  quizStatements: ['quiz', 'statements'],
  quizResults: ['quiz', 'results'],

  outlook: (ticketId: string, { types, gender }: Filters) => ['outlook', ticketId, types, gender],
  calls: ['calls'],
  missedCalls: ['missedCalls'],

  board: ['board'],
  threads: (kind: PostKind) => ['board', kind],
  post: (id: string) => ['board', 'post', id],
  replies: (id: string) => ['board', 'replies', id],

  friends: ['friends'],
  friendList: ['friends', 'list'],
  friend: (userId: string) => ['friends', 'one', userId],
  friendRequests: ['friends', 'requests'],
  inbox: ['friends', 'inbox'],
  relation: (userId: string) => ['friends', 'relation', userId],

  chats: ['chat'],
  chat: (userId: string) => ['chat', userId],

  blocks: ['blocks'],
  encounters: ['encounters'],
  acquaintance: (userId: string) => ['encounters', userId],
  receivedMessages: (userId: string) => ['encounters', userId, 'messages'],
  removals: ['removals'],
  moderation: ['moderation'],
  openReportCount: ['moderation', 'count'],
  reportQueue: ['moderation', 'queue'],
  report: (id: string) => ['moderation', id],
} as const;
