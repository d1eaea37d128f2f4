import type { BookingOptions, CarerKind, Service, Slot } from '../../../api/generated';

interface PriceFilter {
  service: Service;
  slot?: Slot;
  carerKind?: CarerKind;
}

/** Returns the lowest of the server's prices that agree with the choices made so far. */
export function findLowestPrice(
  { prices }: BookingOptions,
  { service, slot, carerKind }: PriceFilter,
): number {
  const matchingOptions = prices.filter(
    option =>
      option.service === service &&
      (!slot || option.slot === slot) &&
      (!carerKind || option.carerKind === carerKind),
  );
  return Math.min(...matchingOptions.map(option => option.price));
}
