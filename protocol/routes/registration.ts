import { z } from 'zod';
import { timeZoneSchema } from '../age';
import type { RouteSpecs } from './route';

export const registrationRoutes = {
  'GET /terms': {
    summary: "The current terms' version and address",
    access: 'public',
    reply: z.object({ version: z.string(), url: z.string() }),
  },
  'POST /me/registration': {
    summary: 'Record the birth date and the acceptance of the terms',
    access: 'account',
    body: z.object({ birthDate: z.iso.date(), termsVersion: z.string(), timeZone: timeZoneSchema }),
  },
} as const satisfies RouteSpecs;
