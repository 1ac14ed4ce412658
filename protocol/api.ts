import { z } from 'zod';
import { accountRoutes } from './routes/accounts';
import { billingRoutes } from './routes/billing';
import { boardRoutes } from './routes/board';
import { callRoutes } from './routes/calls';
import { catchUpRoutes } from './routes/catchUp';
import { chatRoutes } from './routes/chat';
import { friendRoutes } from './routes/friends';
import { missedCallRoutes } from './routes/missedCalls';
import { moderationRoutes } from './routes/moderation';
import { profileRoutes } from './routes/profiles';
import { quizRoutes } from './routes/quiz';
import { registrationRoutes } from './routes/registration';
import type { RouteSpecs } from './routes/route';
import { safetyRoutes } from './routes/safety';

export const routes = {
  'GET /healthz': {
    summary: 'Whether the server is ready',
    access: 'public',
    reply: z.object({ ok: z.boolean() }),
  },
  ...accountRoutes,
  ...registrationRoutes,
  ...profileRoutes,
  ...quizRoutes,
  ...callRoutes,
  ...missedCallRoutes,
  ...boardRoutes,
  ...friendRoutes,
  ...chatRoutes,
  ...catchUpRoutes,
  ...safetyRoutes,
  ...moderationRoutes,
  ...billingRoutes,
} as const satisfies RouteSpecs;

export type Routes = typeof routes;
export type Route = keyof Routes;

type InputPart<R extends Route> = keyof Routes[R] & ('params' | 'query' | 'body');

/** The `params`, `query` and `body` that a client sends to a route. */
export type RouteInput<R extends Route> = { [Part in InputPart<R>]: z.input<Routes[R][Part]> };

/** The same, once the server has checked and tidied them. */
export type CheckedInput<R extends Route> = { [Part in InputPart<R>]: z.output<Routes[R][Part]> };

export type RouteReply<R extends Route> = Routes[R] extends { reply: infer Reply }
  ? z.output<Reply>
  : undefined;
