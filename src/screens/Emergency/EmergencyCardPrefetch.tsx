import { useGetEmergencyCardQuery, useListEmergencyCardsQuery } from '../../api/generated';
import { useBackgroundRead } from '../../hooks/useBackgroundRead';

/** Keeps the elder's emergency card in the stored reads, so that it opens offline. */
export function EmergencyCardPrefetch({ elderId }: { elderId: string }): null {
  useGetEmergencyCardQuery({ elderId }, useBackgroundRead());
  return null;
}

/** Reads all of a family account's cards in one request. The store caches each under its elder. */
export function FamilyEmergencyCardsPrefetch(): null {
  useListEmergencyCardsQuery(undefined, useBackgroundRead());
  return null;
}
