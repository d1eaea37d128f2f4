import { useEffect, useEffectEvent, useState } from 'react';

interface QueueSelection<Item> {
  /** `items` without the completed ones, which the list still holds until it is refetched. */
  remainingItems: Item[];
  /** Drops the selected item and selects the next. */
  completeSelected: () => void;
}

/**
 * Selects the first item when none is selected. The selection is then explicit, so a live update
 * of the list never swaps the record that staff are deciding.
 */
export function useQueueSelection<Item extends { id: string }>(
  items: Item[],
  selectedId: string | undefined,
  select: (id: string | undefined) => void,
): QueueSelection<Item> {
  const [completedIds, setCompletedIds] = useState<(string | undefined)[]>([]);
  const remainingItems = items.filter(item => !completedIds.includes(item.id));
  const firstId = remainingItems[0]?.id;
  const selectFirst = useEffectEvent(() => select(firstId));

  useEffect(() => {
    if (!selectedId && firstId) {
      selectFirst();
    }
  }, [selectedId, firstId]);

  return {
    remainingItems,
    completeSelected: () => {
      const index = remainingItems.findIndex(item => item.id === selectedId);
      setCompletedIds(ids => [...ids, selectedId]);
      select(remainingItems[index + 1]?.id);
    },
  };
}
