import type { ReactElement } from 'react';

import { useGetEmergencyCardQuery } from '../../api/generated';
import { useSelectedElder } from '../../hooks/useSelectedElder';

/** Keeps the elder's emergency card in the stored reads, so that it opens offline. */
export function EmergencyCardPrefetch({ elderId }: { elderId: string }): null {
  useGetEmergencyCardQuery({ elderId });
  return null;
}

/** Prefetches the card of each of a family account's elders. */
export function FamilyEmergencyCardsPrefetch(): ReactElement[] {
  const { elders } = useSelectedElder();
  return elders.map(({ id }) => <EmergencyCardPrefetch key={id} elderId={id} />);
}
