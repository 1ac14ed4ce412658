import { DAY, type Role } from '@voicematch/protocol';
import type { Settings } from '../config/settings';
import { openExistingStorage } from '../db/storage';
import type { Db } from '../db/tables';
import { grantPremium } from '../features/billing/entitlements';
import { acceptancesOf } from '../features/registration/acceptances';
import { deletedUnder } from '../features/safety/deletedAccounts';
import { banAccount, liftSanctions } from '../features/safety/operator';
import { changeAccount, updateAccount, type User } from '../members/accounts';
import { statusAt } from '../members/standing';
import { findUser, foldUsername, heldNameId, releaseSanctionedName } from '../members/usernames';
import { createLog } from '../operations/log';

/** A command about one member. It resolves to what to print. */
type MemberCommand = (db: Db, username: string, value?: string) => Promise<string>;

const MAX_PREMIUM_DAYS = 36_500;

async function requireUser(db: Db, username: string): Promise<User> {
  const user = await findUser(db, username);
  if (user) return user;
  throw new Error(
    `No account has the username "${username}". That is the name to sign in with, not the nickname.`,
  );
}

const giveRole =
  (role: Role, outcome: string): MemberCommand =>
  async (db, username) => {
    const user = await requireUser(db, username);
    if (user.termsVersion === null)
      throw new Error(`${user.username} has not finished registering.`);
    await updateAccount(db, user.id, { role });
    return `${user.username} ${outcome}.`;
  };

const commands = {
  appoint: giveRole('moderator', 'is a moderator'),
  dismiss: giveRole('member', 'is not a moderator'),

  async ban(db, username) {
    const [deletedId] = await deletedUnder(db, await heldNameId(db, foldUsername(username)));
    const gone = deletedId && !(await findUser(db, username));
    const user = gone
      ? { id: deletedId, username: foldUsername(username) }
      : await requireUser(db, username);
    const { outcome, caseNumber } = await banAccount(db, user.id, Date.now());
    const done = outcome === 'already_banned' ? 'was already banned' : 'is banned';
    const held = gone ? ' The account was deleted, so the ban holds its username.' : '';
    return `${user.username} ${done}.${held} The case number is ${caseNumber}.`;
  },

  async unban(db, username) {
    const nameHash = await heldNameId(db, foldUsername(username));
    const held = await releaseSanctionedName(db, nameHash);
    for (const id of await deletedUnder(db, nameHash)) await liftSanctions(db, id, Date.now());
    if (held && !(await findUser(db, username)))
      return 'That account was deleted. Its username is free again.';
    const user = await requireUser(db, username);
    if (statusAt(user, Date.now()) === 'active')
      return `${user.username} was not banned or suspended.`;
    await liftSanctions(db, user.id, Date.now());
    return `${user.username} can sign in again.`;
  },

  async premium(db, username, days = '') {
    if (!/^\d+$/.test(days) || Number(days) > MAX_PREMIUM_DAYS)
      throw new Error(`DAYS must be a whole number from 0 to ${MAX_PREMIUM_DAYS}, not "${days}".`);
    const user = await requireUser(db, username);
    const expiresAt = Date.now() + Number(days) * DAY;
    await changeAccount(db, user.id, (db) => grantPremium(db, user.id, expiresAt, 'operator'));
    return Number(days) === 0
      ? `${user.username} has no Premium.`
      : `${user.username} has Premium until ${new Date(expiresAt).toISOString()}.`;
  },

  async acceptances(db, username) {
    const user = await requireUser(db, username);
    const lines = (await acceptancesOf(db, user.id)).map(
      ({ acceptedAt, version, url }) => `${new Date(acceptedAt).toISOString()}  ${version}  ${url}`,
    );
    return lines.join('\n') || `${user.username} has accepted no terms.`;
  },
} satisfies Record<string, MemberCommand>;

export type MemberCommandName = keyof typeof commands;

export async function runOnMember(
  name: MemberCommandName,
  [username = '', value]: string[],
  settings: Settings,
): Promise<string> {
  const { db } = await openExistingStorage(settings.database, createLog('silent'));
  const command: MemberCommand = commands[name];
  return command(db, username, value).finally(() => db.destroy());
}
