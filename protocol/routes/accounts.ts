import { z } from 'zod';
import { LENGTHS } from '../limits';
import { roleSchema, statusSchema } from '../people';
import { textField, tidyLine } from '../text';
import { profileSchema } from './profiles';
import type { RouteSpecs } from './route';

export const credentialsSchema = z.object({
  username: textField('Username', LENGTHS.username, tidyLine),
  password: textField('Password', LENGTHS.password, (typed) => typed.normalize('NFKC')),
});

const userSchema = z.object({ id: z.string(), role: roleSchema, status: statusSchema });

export const meSchema = z.object({
  user: userSchema.extend({
    username: z.string(),
    /** Whether the age check is passed and some version of the terms accepted. */
    registered: z.boolean(),
    termsCurrent: z.boolean(),
  }),
  profile: profileSchema.nullable(),
  premium: z.boolean(),
  /** Null for premium members, who have no limit. */
  genderSearchesLeft: z.number().nullable(),
});
export type Me = z.infer<typeof meSchema>;

export const accountRoutes = {
  'POST /auth/session': {
    summary: 'Sign in, or start a new account under an unknown name',
    access: 'public',
    body: credentialsSchema,
    reply: z.object({ token: z.string(), user: userSchema }),
  },
  'DELETE /auth/session': { summary: 'Sign out', access: 'token' },
  'GET /me': { summary: 'The signed-in account', access: 'account', reply: meSchema },
  'DELETE /me': { summary: 'Delete the account', access: 'token' },
} as const satisfies RouteSpecs;
