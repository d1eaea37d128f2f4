import type { TFunction } from 'i18next';

import type { StaffBooking } from '../../../api/generated';
import type { IconName } from '../../../components';
import { joinDetails } from '../../../utils/text';

interface HistoryEvent {
  at: string;
  icon: IconName;
  title: string;
  detail?: string;
}

function listOfferEvents({ offers }: StaffBooking, t: TFunction): HistoryEvent[] {
  return offers.flatMap(({ carer: { name }, source, status, createdAt, closedAt }) => {
    const sent: HistoryEvent = {
      at: createdAt,
      icon: 'send',
      title: t('staff.bookings.offers.open', { name }),
      detail: t(`staff.bookings.offerSources.${source}`),
    };
    return closedAt
      ? [
          sent,
          { at: closedAt, icon: 'user', title: t(`staff.bookings.offers.${status}`, { name }) },
        ]
      : [sent];
  });
}

/** Merges status changes, offers, steps and reschedule requests, newest first. */
export function listHistoryEvents(
  booking: StaffBooking,
  t: TFunction,
  formatDateTime: (instant: string) => string,
): HistoryEvent[] {
  const statusEvents = booking.history.map(({ at, status, by, note }): HistoryEvent => ({
    at,
    icon: 'flag',
    title: t(`codes.bookingStatus.${status}`),
    detail: joinDetails(by ? by.name : t('staff.bookings.automatic'), note),
  }));
  const stepEvents = booking.steps.flatMap(({ at, step, outcome, note }): HistoryEvent[] =>
    at
      ? [
          {
            at,
            icon: 'navigation',
            title: joinDetails(
              t(`codes.step.${step}`),
              outcome === 'not_needed' && t('staff.bookings.notNeeded'),
            ),
            detail: joinDetails(note),
          },
        ]
      : [],
  );
  const rescheduleEvents = booking.reschedules.map(
    ({ createdAt, startsAt, status }): HistoryEvent => ({
      at: createdAt,
      icon: 'calendar',
      title: t('staff.bookings.rescheduleTo', { time: formatDateTime(startsAt) }),
      detail: t(`staff.bookings.reschedules.${status}`),
    }),
  );
  // The sort is stable, so events of one instant keep this order of cause and effect.
  const events = [
    ...statusEvents.slice(0, 1),
    ...rescheduleEvents,
    ...listOfferEvents(booking, t),
    ...stepEvents,
    ...statusEvents.slice(1),
  ];
  return events.sort((left, right) => Date.parse(left.at) - Date.parse(right.at)).reverse();
}
