import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import {
  addTimeOff,
  deleteTimeOff,
  getAvailability,
  setWorkingWeekdays,
} from './availability.service.js';
import {
  agendaDaySchema,
  agendaQuerySchema,
  availabilitySchema,
  carerAccountSchema,
  newTimeOffSchema,
  workingWeekdaysSchema,
  workMonthSchema,
} from './carer-account.schemas.js';
import { getCarerAccount, listAgendaDays, listWorkMonths } from './carer-account.service.js';

export const carerAccountRoutes = [
  defineRoute({
    operationId: 'getCarerAccount',
    summary: "Returns the carer's own profile and verification status",
    method: 'get',
    path: '/me/carer',
    tags: ['Carers', 'Me'],
    access: ['carer'],
    response: carerAccountSchema,
    handle: ({ context, user }) => getCarerAccount(context, user),
  }),
  defineRoute({
    operationId: 'listAgendaDays',
    summary: "Lists the carer's days with their availability and jobs",
    method: 'get',
    path: '/me/carer/agenda',
    tags: ['Bookings', 'Availability'],
    access: ['carer'],
    query: agendaQuerySchema,
    response: z.object({ items: z.array(agendaDaySchema) }),
    handle: async ({ context, user, query }) => ({
      items: await listAgendaDays(context, user.id, query),
    }),
  }),
  defineRoute({
    operationId: 'listWorkMonths',
    summary: "Totals the carer's completed jobs by month, newest first",
    method: 'get',
    path: '/me/carer/months',
    tags: ['Bookings'],
    access: ['carer'],
    response: z.object({ items: z.array(workMonthSchema) }),
    handle: async ({ context, user }) => ({ items: await listWorkMonths(context, user.id) }),
  }),
  defineRoute({
    operationId: 'getAvailability',
    summary: "Returns the carer's working weekdays and coming time off",
    method: 'get',
    path: '/me/carer/availability',
    tags: ['Availability', 'Bookings'],
    access: ['carer'],
    response: availabilitySchema,
    handle: ({ context, user }) => getAvailability(context, user.id),
  }),
  defineRoute({
    operationId: 'setWorkingWeekdays',
    summary: 'Sets the weekdays on which matching offers jobs',
    method: 'put',
    path: '/me/carer/weekdays',
    tags: ['Availability'],
    access: ['carer'],
    body: workingWeekdaysSchema,
    handle: ({ context, user, body }) => setWorkingWeekdays(context, user.id, body.weekdays),
  }),
  defineRoute({
    operationId: 'addTimeOff',
    summary: 'Adds days, both ends included, on which matching offers no job',
    method: 'post',
    path: '/me/carer/time-off',
    tags: ['Availability'],
    access: ['carer'],
    body: newTimeOffSchema,
    handle: ({ context, user, body }) => addTimeOff(context, user.id, body),
  }),
  defineRoute({
    operationId: 'deleteTimeOff',
    summary: 'Removes a period of time off',
    method: 'delete',
    path: '/me/carer/time-off/{timeOffId}',
    tags: ['Availability'],
    access: ['carer'],
    params: z.strictObject({ timeOffId: idSchema }),
    handle: ({ context, user, params }) => deleteTimeOff(context, user.id, params.timeOffId),
  }),
];
