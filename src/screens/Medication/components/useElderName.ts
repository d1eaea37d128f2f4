import { useSelectedElder } from '../../../hooks/useSelectedElder';

export function useElderName(elderId: string): string | undefined {
  return useSelectedElder().elders.find(elder => elder.id === elderId)?.name;
}
