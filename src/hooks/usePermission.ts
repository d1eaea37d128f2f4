import { useEffect, useState } from 'react';

import type { Permission, PermissionState } from '../services';
import { useForegroundEffect } from './useForegroundEffect';

interface PermissionControl {
  /** Undefined until the first check has finished. */
  state: PermissionState | undefined;
  requestPermission: () => Promise<PermissionState>;
}

/** Tracks a system permission, including a change made in the system settings. */
export function usePermission(permission: Permission): PermissionControl {
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    void permission.getPermission().then(setState);
  }, [permission]);
  useForegroundEffect(() => void permission.getPermission().then(setState));

  async function requestPermission(): Promise<PermissionState> {
    const nextState = await permission.requestPermission();
    setState(nextState);
    return nextState;
  }

  return { state, requestPermission };
}
