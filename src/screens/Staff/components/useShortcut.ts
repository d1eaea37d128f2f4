import { useEffect, useEffectEvent } from 'react';

import { useConsoleServices } from '../../../services';

/** Calls `onPress` once for each press of the physical key `code`, such as `KeyA`. */
export function useShortcut(code: string, onPress: () => void, isEnabled = true): void {
  const { keyboard } = useConsoleServices();
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () => (isEnabled ? keyboard.subscribe(code, () => handlePress()) : undefined),
    [keyboard, code, isEnabled],
  );
}
