import { useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';

import { colors } from '../theme';

/** Returns a pull-to-refresh control that spins only for a refresh that the user started. */
export function useRefreshControl(
  refetch: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refetch?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    refetch && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshData}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    )
  );
}
