import { z } from 'zod';

// prettier-ignore
export const TYPE_CODES = [
  'INTJ', 'INTP', 'ENTJ', 'ENTP',
  'INFJ', 'INFP', 'ENFJ', 'ENFP',
  'ISTJ', 'ISFJ', 'ESTJ', 'ESFJ',
  'ISTP', 'ISFP', 'ESTP', 'ESFP',
] as const;
export const typeCodeSchema = z.enum(TYPE_CODES, 'That is not one of the 16 types.');
export type TypeCode = z.infer<typeof typeCodeSchema>;

export const GENDERS = ['male', 'female', 'other'] as const;
export const genderSchema = z.enum(GENDERS, 'Choose a gender.');
export type Gender = z.infer<typeof genderSchema>;

export const roleSchema = z.enum(['member', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

export const statusSchema = z.enum(['active', 'suspended', 'banned', 'deleted']);
export type Status = z.infer<typeof statusSchema>;

export const idSchema = z.guid('That is not a valid id.').toLowerCase();

/** All that one member ever learns about another. */
export const cardSchema = z.object({
  id: z.string(),
  nickname: z.string(),
  /** A path on the server. */
  avatarUrl: z.string().nullable(),
  type: typeCodeSchema.nullable(),
  bio: z.string(),
});
export type Card = z.infer<typeof cardSchema>;
