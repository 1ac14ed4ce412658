import { z } from 'zod';
import { birthDateSchema, timeZoneSchema } from '../age';
import { DAY } from '../limits';
import { textField, tidyLine } from '../text';
import type { RouteSpecs } from './route';

const termsVersion = textField('The version of the terms', { min: 0, max: 64 }, tidyLine);

export const versionParams = z.object({ version: termsVersion });

/** The public pages, each at `/legal/NAME`. */
export const LEGAL_PAGES = ['terms', 'privacy', 'child-safety'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

/** Neighbouring sentences that differ, and the heading that they stand under. */
const termsChangeSchema = z.object({
  section: z.string(),
  removed: z.array(z.string()),
  added: z.array(z.string()),
});
export type TermsChange = z.infer<typeof termsChangeSchema>;

/** How long a refusal for age holds the username, and a refusal or a ban holds the device. */
export const REFUSAL_HOLD_MS = 30 * DAY;

export const registrationRoutes = {
  'GET /terms': {
    summary: "The current terms' version, address and summary, and the operator's contact",
    access: 'public',
    reply: z.object({
      version: z.string(),
      /** A path on the server. */
      url: z.string(),
      summary: z.array(z.string()),
      operator: z.object({ name: z.string(), contact: z.string() }),
      /** True on a trial server, false in production. */
      trial: z.boolean(),
    }),
  },
  'GET /terms/:version': {
    summary: 'One version of the terms, as a page for the app to show',
    access: 'public',
    params: versionParams,
    reply: z.object({ html: z.string() }),
  },
  'GET /terms/:version/changes': {
    summary: 'How one version of the terms differs from the one that the member last accepted',
    params: versionParams,
    reply: z.object({ changes: z.array(termsChangeSchema) }),
  },
  'POST /me/registration': {
    summary: 'Record the birth date and the acceptance of the terms',
    access: 'account',
    body: z.object({
      birthDate: birthDateSchema,
      termsVersion,
      timeZone: timeZoneSchema,
      /** Whether someone was refused for age on this device before. */
      refusedBefore: z.boolean().default(false),
    }),
  },
  'POST /me/acceptances': {
    summary: 'Accept the current terms',
    body: z.object({ termsVersion }),
  },
  'GET /me/acceptances': {
    summary: 'Which terms the member accepted and when, newest first',
    reply: z.object({
      items: z.array(z.object({ version: z.string(), url: z.string(), acceptedAt: z.number() })),
      next: z.null(),
    }),
  },
} as const satisfies RouteSpecs;
