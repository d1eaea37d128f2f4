import type { Booking } from '../../api/generated';
import type { BookingPrefill } from './NewBooking/draft';

/** Prefills the wizard with everything but the date, and lists the same carer first. */
export function getRebookingParams(booking: Booking): BookingPrefill {
  return {
    elderId: booking.elder.id,
    service: booking.service,
    slot: booking.slot ?? undefined,
    hospital: booking.hospital?.active ? booking.hospital : undefined,
    department: booking.department ?? undefined,
    carerKind: booking.carerKind,
    traits: booking.traits,
    languages: booking.languages,
    preferredCarerId: booking.carer?.id,
  };
}
