import { assertFamilyAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { getBookingRow } from '../bookings/booking-actions.service.js';
import type { Context } from '../context.js';
import { listVisitDoses } from '../doses/visit-doses.service.js';
import { ApiError } from '../http/api-error.js';
import { getFollowUp } from './follow-up.service.js';
import { findReport } from './reports.queries.js';
import type { VisitReport } from './reports.schemas.js';

export async function getVisitReport(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<VisitReport> {
  const booking = await getBookingRow(context, user, bookingId);
  await assertFamilyAccess(context, user, booking.elderId);
  const report = await findReport(context, bookingId);
  if (!report) throw new ApiError('not_found', `Booking ${bookingId} has no report`);

  return {
    ...report,
    elderId: booking.elderId,
    doses: (await listVisitDoses(context, booking, user.id)).doses,
    followUp: await getFollowUp(context, booking.elderId, report),
  };
}
