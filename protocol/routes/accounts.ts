import { z } from 'zod';
import { LENGTHS, MINUTE } from '../limits';
import { roleSchema, statusSchema } from '../people';
import { textField, tidyLine } from '../text';
import { profileSchema } from './profiles';
import type { RouteSpecs } from './route';

const passwordField = (label: string): z.ZodString =>
  textField(label, LENGTHS.password, (typed) => typed.normalize('NFKC'));

/** Without the invisible characters that come along with pasted text. */
export const tidyUsername = (typed: string): string =>
  tidyLine(typed.replace(/\p{Default_Ignorable_Code_Point}/gu, ''));

export const credentialsSchema = z.object({
  username: textField('Username', LENGTHS.username, tidyUsername),
  password: passwordField('Password'),
});

export const passwordChangeSchema = z.object({
  current: passwordField('Current password'),
  password: passwordField('New password'),
});

export const passwordOnlySchema = credentialsSchema.pick({ password: true });

export const recoverySchema = credentialsSchema.extend({
  code: textField('Recovery code', { min: 1, max: 60 }, tidyLine),
  password: passwordField('New password'),
});

const userSchema = z.object({ id: z.string(), role: roleSchema, status: statusSchema });

export const meSchema = z.object({
  user: userSchema.extend({
    username: z.string(),
    /** Whether the age check is passed and some version of the terms accepted. */
    registered: z.boolean(),
    termsCurrent: z.boolean(),
    hasRecoveryCode: z.boolean(),
    /** Searches and rings are paused until a moderator has looked at the account. */
    underReview: z.boolean(),
    /** Whether `GET /me/removals` has anything. */
    hasUnseenRemoval: z.boolean(),
  }),
  profile: profileSchema.nullable(),
  premium: z.boolean(),
  /** Null for premium members, who have no limit. */
  genderSearchesLeft: z.number().nullable(),
  /** How long until the used ones come back. Null if none is used, or there is no limit. */
  genderSearchesResetInMs: z.number().nullable(),
});
export type Me = z.infer<typeof meSchema>;

export const accountRoutes = {
  'POST /auth/session': {
    summary: 'Sign in, or start a new account under an unknown name',
    access: 'public',
    body: credentialsSchema.extend({
      /** If true, an unknown name is refused and starts no account. */
      existingOnly: z.boolean().default(false),
    }),
    reply: z.object({ token: z.string(), user: userSchema }),
  },
  'DELETE /auth/session': { summary: 'Sign out', access: 'token' },
  'GET /me': { summary: 'The signed-in account', access: 'account', reply: meSchema },
  'PUT /me/password': {
    summary: 'Change the password, sign out every other device, and cancel the recovery code',
    body: passwordChangeSchema,
  },
  'POST /me/recovery-code': {
    summary: 'Make a single-use recovery code, in place of any earlier one',
    body: passwordOnlySchema,
    reply: z.object({ code: z.string() }),
  },
  'POST /auth/recovery': {
    summary: 'Set a new password with a recovery code, and sign out every device',
    access: 'public',
    body: recoverySchema,
  },
  'GET /me/data': {
    summary: 'What the server keeps about the member, as one JSON file',
    reply: z.looseObject({ madeAt: z.string() }),
    timeoutMs: 5 * MINUTE,
  },
  'DELETE /me': { summary: 'Delete the account', access: 'token' },
} as const satisfies RouteSpecs;
