import { z } from 'zod';

/** Every refusal: its HTTP status, and what it says unless the cause has its own words. */
export const ERRORS = {
  invalid: [400, "That request isn't valid."],
  unauthorized: [401, 'Please sign in again.'],
  wrong_password: [403, "That password isn't right."],
  name_unavailable: [403, "This name isn't available."],
  suspended: [403, 'Your account is suspended.'],
  banned: [403, 'Your account has been banned.'],
  under_review: [403, 'Searching and calling are paused while we look at your account.'],
  under_age: [403, 'Voice Match is for adults aged 18 and over.'],
  registration_required: [403, 'Confirm your age and agree to the terms first.'],
  terms_required: [403, 'The terms have changed. Please read and accept them first.'],
  profile_required: [403, 'Set up your profile first.'],
  quiz_required: [403, 'Take the quiz first, so that we know your type.'],
  gender_limit: [403, "You've used today's gender searches."],
  not_friends: [403, 'You can only do that with friends.'],
  forbidden: [403, "You can't do that."],
  not_found: [404, "That isn't here any more."],
  terms_outdated: [409, 'The terms have just changed. Please read the new text.'],
  already_registered: [409, 'You have already registered.'],
  duplicate: [409, "You've already done that."],
  busy: [409, "You're already searching or in a call."],
  unavailable: [409, 'Unavailable'],
  closed: [409, 'That has already ended.'],
  too_large: [413, "That's too large."],
  filtered: [422, "This contains content that isn't allowed."],
  rate_limited: [429, "You're doing that too often. Please wait a moment."],
  internal: [500, 'Something went wrong on our side. Please try again.'],
  calls_unavailable: [503, 'Calls are unavailable just now. Please try again later.'],
  try_again: [503, "The server can't do that just now. Please try again."],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

/** Why a token no longer works, and what its 401 then says. */
export const SIGN_OUT_MESSAGES = {
  expired: 'Your sign-in has expired. Please sign in again.',
  signed_out: 'You have signed out on this device.',
  password_changed: 'You were signed out because your password was changed on another device.',
  recovered: 'You were signed out because your recovery code was used to set a new password.',
  reinstated: 'Your account is open again. Please sign in.',
  deleted: 'Your account has been deleted.',
  under_age: ERRORS.under_age[1],
} as const;
export type SignOutCause = keyof typeof SIGN_OUT_MESSAGES;

export const sanctionNoticeSchema = z.object({
  reason: z.string(),
  /** When a suspension ends; null for a ban. */
  until: z.number().nullable(),
  contact: z.string(),
  /** To quote in an appeal. */
  caseNumber: z.string().optional(),
});
export type SanctionNotice = z.infer<typeof sanctionNoticeSchema>;

/** What the content filter found: a listed word, contact details, or a nickname that looks like staff. */
const findingSchema = z.enum(['word', 'contact', 'staff_name']);
export type Finding = z.infer<typeof findingSchema>;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
  /** The input that caused the refusal, where one did. */
  field: z.string().optional(),
  /** Given with `filtered`. */
  found: findingSchema.optional(),
  retryAfterMs: z.number().optional(),
  notice: sanctionNoticeSchema.optional(),
  /** Given with a notice at sign-in; it can only delete the account. */
  token: z.string().optional(),
  /** Given with `unauthorized` when the token once worked. */
  signedOut: z.enum(Object.keys(SIGN_OUT_MESSAGES) as SignOutCause[]).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
