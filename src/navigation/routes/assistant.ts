import type { Route } from '../types';

export const assistantRoutes: Route[] = [];
