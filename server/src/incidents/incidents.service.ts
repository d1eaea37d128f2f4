import { and, desc, eq, isNull } from 'drizzle-orm';
import { assertHealthAccess, assertJobAccess } from '../access/access.service.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { getBookingRow, runCarerAction } from '../bookings/booking-actions.service.js';
import { assertBookingStatus, publishBookingChange } from '../bookings/booking-status.service.js';
import type { Context } from '../context.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { notifyFamily, notifyStaff } from '../notifications/notify.service.js';
import { buildIncidentMessage, buildIncidentResolvedMessage } from './incidents.notifications.js';
import type { IncidentList, NewIncident } from './incidents.schemas.js';
import { incidents } from './incidents.tables.js';

/** Alerts the family and staff. A retry with the same `id` changes nothing. */
export function reportIncident(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  { id, ...details }: NewIncident,
): Promise<void> {
  return runCarerAction(context, user, bookingId, async (transaction, booking) => {
    const { database, cipher, clock } = transaction;
    const [existing] = await database.select().from(incidents).where(eq(incidents.id, id));
    if (existing?.bookingId === bookingId) return;
    if (existing) throw new ApiError('id_conflict', `Incident ${id} belongs to another booking`);
    await assertJobAccess(transaction, user, booking);
    assertBookingStatus(booking, ['confirmed', 'in_progress']);

    await database.insert(incidents).values({
      id,
      bookingId,
      carerId: user.id,
      details: cipher.encrypt(details),
      reportedAt: clock.now(),
    });
    await notifyFamily(transaction, booking.elderId, buildIncidentMessage(booking, 'booking'));
    await notifyStaff(transaction, buildIncidentMessage(booking, 'attention'));
    await publishBookingChange(transaction, booking);
  });
}

export async function listIncidents(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<IncidentList> {
  const { database, cipher } = context;
  const booking = await getBookingRow(context, user, bookingId);
  const { elderId } = booking;
  if (user.role === 'carer') await assertJobAccess(context, user, booking);
  const access = user.role === 'staff' ? null : await assertHealthAccess(context, user, elderId);

  const rows = await database
    .select()
    .from(incidents)
    .where(eq(incidents.bookingId, bookingId))
    .orderBy(desc(incidents.reportedAt));
  if (user.role === 'staff' && rows.length > 0) {
    await recordAuditEntry(context, {
      actorId: user.id,
      action: 'health_profile_viewed',
      elderId,
      bookingId,
    });
  }
  return {
    elderId,
    items: rows.map(row => ({
      ...row,
      ...cipher.decrypt(row.details),
      resolution: cipher.decryptNullable(row.resolution),
    })),
    offlineExpiresAt: access?.offlineExpiresAt ?? null,
  };
}

/** The first resolution stands; a later one changes nothing. */
export function resolveIncident(
  context: Context,
  user: CurrentUser,
  incidentId: string,
  note: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const { database, cipher, clock } = transaction;
    const isIncident = eq(incidents.id, incidentId);
    if ((await database.$count(incidents, isIncident)) === 0) {
      throw new ApiError('not_found', `Incident ${incidentId} does not exist`);
    }
    const [incident] = await database
      .update(incidents)
      .set({ resolvedAt: clock.now(), resolution: cipher.encrypt(note) })
      .where(and(isIncident, isNull(incidents.resolvedAt)))
      .returning();
    if (!incident) return;

    const booking = await getBookingRow(transaction, user, incident.bookingId);
    await recordAuditEntry(transaction, {
      actorId: user.id,
      action: 'incident_resolved',
      bookingId: booking.id,
      elderId: booking.elderId,
    });
    await notifyFamily(transaction, booking.elderId, buildIncidentResolvedMessage(booking));
    await publishBookingChange(transaction, booking);
  });
}
