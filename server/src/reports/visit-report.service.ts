import { eq } from 'drizzle-orm';
import { assertFamilyAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { getBookingRow } from '../bookings/booking-actions.service.js';
import { selectBookingRecords } from '../bookings/booking-record.js';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { getOnlyRow } from '../database/rows.js';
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

  const { elderName, hospital, carer } = getOnlyRow(
    await selectBookingRecords(context.database).where(eq(bookings.id, bookingId)),
  );
  return {
    ...booking,
    ...report,
    elder: { id: booking.elderId, name: elderName },
    carerPhotoFileId: carer?.photoFileId ?? null,
    hospital,
    doses: (await listVisitDoses(context, booking, user.id)).doses,
    followUp: await getFollowUp(context, booking.elderId, report),
  };
}
