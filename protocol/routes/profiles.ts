import { z } from 'zod';
import { AVATAR_BYTES, LENGTHS } from '../limits';
import { cardSchema, genderSchema } from '../people';
import { textField, tidyLine } from '../text';
import { idParams, type RouteSpecs } from './route';

export const profileSchema = cardSchema.extend({ gender: genderSchema });
export type Profile = z.infer<typeof profileSchema>;

export const profileDraftSchema = z.object({
  nickname: textField('Nickname', LENGTHS.nickname, tidyLine),
  gender: genderSchema,
  bio: textField('Bio', LENGTHS.bio).default(''),
});

export const AVATAR_TOO_LARGE = 'That photo is over 5 MB. Choose a smaller one.';
export const AVATAR_WRONG_KIND = 'Choose a JPEG or PNG photo.';

const PHOTO_SIGNATURES = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
};

/** What a file is by its first bytes, since its name may lie. Undefined unless JPEG or PNG. */
export function photoTypeOf(file: Uint8Array): string | undefined {
  return Object.entries(PHOTO_SIGNATURES).find(([, signature]) =>
    signature.every((byte, at) => file[at] === byte),
  )?.[0];
}

export const profileRoutes = {
  'PUT /me/profile': {
    summary: "Set the member's profile",
    body: profileDraftSchema,
    reply: profileSchema,
  },
  'PATCH /me/profile': {
    summary: 'Change only the fields that are given',
    body: profileDraftSchema.extend({ bio: profileDraftSchema.shape.bio.unwrap() }).partial(),
    reply: profileSchema,
  },
  'PUT /me/avatar': {
    summary: 'Replace the avatar with a JPEG or PNG file, sent as the body',
    body: z
      .custom<Uint8Array<ArrayBuffer>>(
        (body) => body instanceof Uint8Array,
        'Send the photo itself as the body.',
      )
      .meta({ type: 'string', format: 'binary' }),
    file: {
      types: ['image/jpeg', 'image/png', 'application/octet-stream'],
      maxBytes: AVATAR_BYTES,
      tooLarge: AVATAR_TOO_LARGE,
    },
    reply: profileSchema,
  },
  'DELETE /me/avatar': { summary: 'Remove the avatar', reply: profileSchema },
  'GET /avatars/:id': {
    summary: 'An avatar as a JPEG; its address is its only secret',
    access: 'public',
    params: idParams,
  },
} as const satisfies RouteSpecs;
