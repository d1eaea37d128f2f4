import { z } from 'zod';
import { assertFamilyAccess, assertHealthAccess } from '../access/access.service.js';
import { bookingParamsSchema } from '../bookings/booking-input.schemas.js';
import { elderParamsSchema } from '../elders/elders.schemas.js';
import { defineRoute, FAMILY_AND_CARER_ROLES, FAMILY_ROLES } from '../http/route.js';
import { dateSchema } from '../http/schemas.js';
import { getDoctorSummary, getDoseCalendar } from './adherence.service.js';
import { confirmDoses, undoDoses } from './dose-logs.service.js';
import { listDoseReminders, setDoseReminders } from './dose-reminders.service.js';
import {
  carerVisitDosesSchema,
  dayDosesSchema,
  doctorSummarySchema,
  doseCalendarSchema,
  doseConfirmationSchema,
  doseSchema,
  doseSelectionSchema,
  elderRemindersSchema,
  monthSchema,
} from './doses.schemas.js';
import { listDayDoses } from './doses.service.js';
import { getCarerVisitDoses } from './visit-doses.service.js';

export const doseRoutes = [
  defineRoute({
    operationId: 'getDoseCalendar',
    summary: "Returns a month's day statuses and adherence, with today's doses",
    method: 'get',
    path: '/elders/{elderId}/dose-calendar',
    tags: ['Doses'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    query: z.strictObject({ month: monthSchema }),
    response: doseCalendarSchema,
    async handle({ context, user, params, query }) {
      await assertFamilyAccess(context, user, params.elderId);
      return getDoseCalendar(context, user.id, params.elderId, query.month);
    },
  }),
  defineRoute({
    operationId: 'listDayDoses',
    summary: 'Returns the doses of one day; a future day shows the plan',
    method: 'get',
    path: '/elders/{elderId}/doses',
    tags: ['Doses'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    query: z.strictObject({ date: dateSchema }),
    response: dayDosesSchema,
    async handle({ context, user, params, query }) {
      await assertFamilyAccess(context, user, params.elderId);
      return listDayDoses(context, user.id, params.elderId, query.date);
    },
  }),
  defineRoute({
    operationId: 'confirmDoses',
    summary: 'Records doses as taken or, for a carer, missed; the first confirmation wins',
    method: 'post',
    path: '/elders/{elderId}/doses/confirm',
    tags: ['Doses'],
    access: FAMILY_AND_CARER_ROLES,
    params: elderParamsSchema,
    body: doseConfirmationSchema,
    response: z.object({ items: z.array(doseSchema) }),
    async handle({ context, user, params, body }) {
      return { items: await confirmDoses(context, user, params.elderId, body) };
    },
  }),
  defineRoute({
    operationId: 'undoDoses',
    summary: "Removes the caller's recent confirmations",
    method: 'post',
    path: '/elders/{elderId}/doses/undo',
    tags: ['Doses'],
    access: FAMILY_AND_CARER_ROLES,
    params: elderParamsSchema,
    body: doseSelectionSchema,
    handle: ({ context, user, params, body }) =>
      undoDoses(context, user, params.elderId, body.doses),
  }),
  defineRoute({
    operationId: 'listVisitDoses',
    summary: "Returns the doses of the carer's job",
    method: 'get',
    path: '/bookings/{bookingId}/doses',
    tags: ['Doses', 'Bookings'],
    access: ['carer'],
    params: bookingParamsSchema,
    response: carerVisitDosesSchema,
    handle: ({ context, user, params }) => getCarerVisitDoses(context, user, params.bookingId),
  }),
  defineRoute({
    operationId: 'getDoctorSummary',
    summary: 'Returns current medicines, allergies and recent adherence',
    method: 'get',
    path: '/elders/{elderId}/doctor-summary',
    tags: ['Doses', 'Medications', 'Elders'],
    access: FAMILY_AND_CARER_ROLES,
    params: elderParamsSchema,
    response: doctorSummarySchema,
    async handle({ context, user, params }) {
      const access = await assertHealthAccess(context, user, params.elderId);
      return { ...(await getDoctorSummary(context, params.elderId)), ...access };
    },
  }),
  defineRoute({
    operationId: 'listDoseReminders',
    summary: "Lists the caller's reminder choice and next dose times for each elder",
    method: 'get',
    path: '/me/dose-reminders',
    tags: ['Doses', 'Elders'],
    access: FAMILY_ROLES,
    response: z.object({ items: z.array(elderRemindersSchema) }),
    async handle({ context, user }) {
      return { items: await listDoseReminders(context, user.id) };
    },
  }),
  defineRoute({
    operationId: 'setDoseReminders',
    summary: "Turns the caller's reminders for an elder on or off",
    method: 'put',
    path: '/elders/{elderId}/dose-reminders',
    tags: ['Doses'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    body: z.strictObject({ isEnabled: z.boolean() }),
    handle: ({ context, user, params, body }) =>
      setDoseReminders(context, user, params.elderId, body.isEnabled),
  }),
];
