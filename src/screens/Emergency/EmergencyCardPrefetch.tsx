import { useGetEmergencyCardQuery, useListEmergencyCardsQuery } from '../../api/generated';
import { useBackgroundRead } from '../../hooks/useBackgroundRead';
import { useHomeQuery } from '../../hooks/useSelectedElder';

/** Keeps the elder's emergency card in the stored reads, so that it opens offline. */
export function EmergencyCardPrefetch({ elderId }: { elderId: string }): null {
  useGetEmergencyCardQuery({ elderId }, useBackgroundRead());
  return null;
}

/**
 * Reads all of a family account's cards in one request, and home, which links to them. The store
 * caches each card under its elder.
 */
export function FamilyEmergencyCardsPrefetch(): null {
  useHomeQuery(false);
  useListEmergencyCardsQuery(undefined, useBackgroundRead());
  return null;
}
