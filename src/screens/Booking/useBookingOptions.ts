import { useGetBookingOptionsQuery } from '../../api/generated';
import type { BookingOptions, GetBookingOptionsApiArg } from '../../api/generated';
import type { QueryStatus } from '../../components';

/** Keeps the previous day's options while the next load, so that the calendar stays mounted. */
export function useBookingOptions(
  args: GetBookingOptionsApiArg,
): QueryStatus & { currentData?: BookingOptions } {
  const query = useGetBookingOptionsQuery(args);
  const previousOptions = query.data && {
    ...query.data,
    slots: query.data.slots.map(option => ({ ...option, unavailableReason: null })),
  };
  return { ...query, currentData: query.currentData ?? previousOptions };
}
