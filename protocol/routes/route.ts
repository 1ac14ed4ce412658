import { z } from 'zod';
import { idSchema } from '../people';

/**
 * Who may call a route.
 * - `public`: anyone.
 * - `token`: any live token, also that of a suspended or banned account.
 * - `account`: a signed-in account in good standing, registered or not.
 * - `member`: a registered account in good standing. This is the default.
 * - `current_terms`: a member who has accepted today's terms.
 * - `moderator`: a member with that role.
 */
export type Access = 'public' | 'token' | 'account' | 'member' | 'current_terms' | 'moderator';

export interface RouteSpec {
  summary: string;
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set where the body is a file's own bytes rather than JSON. */
  file?: { types: readonly string[]; maxBytes: number; tooLarge: string };
  /** Fields that it doesn't name are never sent. Without it, success is an empty 204. */
  reply?: z.ZodType;
  /** How long the app waits for the whole reply, where `REQUEST_TIMEOUT_MS` is too short. */
  timeoutMs?: number;
}

/** Routes by `METHOD /path`. Times in replies are milliseconds since 1970. */
export type RouteSpecs = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  RouteSpec
>;

export const idParams = z.object({ id: idSchema });
export const userParams = z.object({ userId: idSchema });
export const created = z.object({ id: z.string() });

/** `cursor` is the previous page's `next`. */
export const pageQuery = z.object({ cursor: z.string().max(100).optional() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
