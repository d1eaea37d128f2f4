import { useEffect, useState } from 'react';

const VIEWING_DELAY_MS = 700;

interface ViewingDelay {
  hasElapsed: boolean;
  restart: () => void;
}

/** Measures the time that a slip must be on screen, with no key press, before it can be approved. */
export function useViewingDelay(isVisible: boolean): ViewingDelay {
  const [restartCount, setRestartCount] = useState(0);
  const [elapsedRestartCount, setElapsedRestartCount] = useState<number | null>(null);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const timer = setTimeout(() => setElapsedRestartCount(restartCount), VIEWING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible, restartCount]);

  return {
    hasElapsed: elapsedRestartCount === restartCount,
    restart: () => setRestartCount(count => count + 1),
  };
}
