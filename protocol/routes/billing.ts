import type { RouteSpecs } from './route';

export const billingRoutes = {} as const satisfies RouteSpecs;
