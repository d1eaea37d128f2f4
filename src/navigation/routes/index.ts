import { TAB_NAMES } from '../tabs';
import type { PhoneRole, StackRoute, TabRoute } from '../types';
import { accountRoutes } from './account';
import { assistantRoutes } from './assistant';
import { bookingRoutes } from './booking';
import { careRoutes } from './care';
import { familyRoutes } from './family';
import { medicationRoutes } from './medication';
import { paymentRoutes } from './payment';

const routes = [
  ...accountRoutes,
  ...assistantRoutes,
  ...bookingRoutes,
  ...careRoutes,
  ...familyRoutes,
  ...medicationRoutes,
  ...paymentRoutes,
];

export function listTabRoutes(role: PhoneRole): TabRoute[] {
  return routes
    .filter(route => 'tab' in route)
    .filter(route => route.roles.includes(role))
    .sort((left, right) => TAB_NAMES.indexOf(left.tab) - TAB_NAMES.indexOf(right.tab));
}

export function listStackRoutes(role: PhoneRole): StackRoute[] {
  return routes.filter(route => 'name' in route).filter(route => route.roles.includes(role));
}
