import { z } from 'zod';
import { birthDateSchema, timeZoneSchema } from '../age';
import { textField, tidyLine } from '../text';
import type { RouteSpecs } from './route';

const termsVersion = textField('The version of the terms', { min: 0, max: 64 }, tidyLine);

export const versionParams = z.object({ version: termsVersion });

/** The public pages, each at `/legal/NAME`. */
export const LEGAL_PAGES = ['terms', 'privacy', 'child-safety'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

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
    }),
  },
  'GET /terms/:version': {
    summary: 'One version of the terms, as a page for the app to show',
    access: 'public',
    params: versionParams,
    reply: z.object({ html: z.string() }),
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
