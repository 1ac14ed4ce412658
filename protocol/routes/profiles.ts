import { z } from 'zod';
import { LENGTHS } from '../limits';
import { cardSchema, genderSchema } from '../people';
import { textField, tidyLine } from '../text';
import type { RouteSpecs } from './route';

export const profileSchema = cardSchema.extend({ gender: genderSchema });
export type Profile = z.infer<typeof profileSchema>;

export const profileDraftSchema = z.object({
  nickname: textField('Nickname', LENGTHS.nickname, tidyLine),
  gender: genderSchema,
  bio: textField('Bio', LENGTHS.bio).default(''),
});

export const profileRoutes = {
  'PUT /me/profile': {
    summary: "Set the member's profile",
    body: profileDraftSchema,
    reply: profileSchema,
  },
} as const satisfies RouteSpecs;
