import type { ReactElement } from 'react';

import { useGetBookingQuery } from '../../api/generated';
import type { Booking } from '../../api/generated';
import { QueryView, Screen, Skeleton } from '../../components';
import type { QueryStatus } from '../../components';

interface BookingLoaderProps {
  bookingId: string;
  /** The title of the loading and error states. */
  title: string;
  children: (booking: Booking, query: QueryStatus) => ReactElement;
}

/** Renders a whole screen from a booking, once that has loaded. */
export function BookingLoader({ bookingId, title, children }: BookingLoaderProps): ReactElement {
  const query = useGetBookingQuery({ bookingId });
  if (query.currentData) {
    return children(query.currentData, query);
  }
  return (
    <Screen title={title} query={query}>
      <QueryView query={query} skeleton={<Skeleton heroHeight={130} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
