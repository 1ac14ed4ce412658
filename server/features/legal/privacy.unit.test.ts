import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/serverForTest';

/** For each table, the words that tell of it. A new table needs a line in the notice, and one here. */
const TOLD_AS = {
  users: 'your username, hashes of your password and recovery code, your birth date and time zone',
  sessions: 'when each of your devices was last used',
  revokedTokens: 'Why a device was signed out',
  heldNames: 'For 30 days we keep a scrambled form of the username',
  deletedAccounts: 'a scrambled form of your username for seven days',
  acceptances: 'which terms you accepted and when',
  profiles: 'nickname, gender, introduction',
  avatars: 'Photos lose their location',
  pastCards: 'A nickname, introduction, type or photo that you replaced',
  quizResults: 'quiz answers',
  entitlements: 'Premium',
  genderSearches: "today's count of gender searches",
  tickets: 'Your searches',
  proposals: 'Who was proposed to you',
  calls: 'who called whom',
  missedCalls: 'calls that you missed',
  posts: 'posts, replies and messages',
  messages: 'Messages are not end-to-end encrypted',
  friendships: 'how far you have read each chat',
  friendRequests: 'friend requests',
  encounters: 'Who sent you a friend request, and which friendships ended',
  blocks: 'A block keeps the nickname',
  reports: 'who reported whom',
  cases: 'each removal, suspension or ban and its case number',
};
const ABOUT_NOBODY = ['secrets', 'termsTexts'];

test('the privacy notice tells of every table that holds something about a member', async () => {
  const { db, legal } = (await serverForTest()).context;
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  expect(tables.sort()).toEqual([...Object.keys(TOLD_AS), ...ABOUT_NOBODY].sort());
  for (const words of Object.values(TOLD_AS)) expect(legal.texts.privacy).toContain(words);
});
