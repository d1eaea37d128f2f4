import { useEffect, useEffectEvent } from 'react';
import type { ComponentProps, ReactElement } from 'react';

import { useFormat } from '../hooks/useFormat';
import { useServerNow } from '../hooks/useServerNow';
import { Text } from './Text';

const TICK_INTERVAL_MS = 1000;

interface CountdownProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  /** The ISO instant of the deadline. */
  until: string;
  /** Puts the remaining time into a sentence. */
  formatLabel?: (remainingTime: string) => string;
  onExpire?: () => void;
}

/** The time left on the server's clock. Each tick re-renders only this text. */
export function Countdown({
  until,
  formatLabel,
  onExpire,
  ...textProps
}: CountdownProps): ReactElement {
  const { formatDuration } = useFormat();
  const now = useServerNow(TICK_INTERVAL_MS);
  const remainingMs = Math.max(0, Date.parse(until) - now.getTime());
  const remainingTime = formatDuration(remainingMs);
  const isExpired = remainingMs === 0;
  const notifyExpiry = useEffectEvent(() => onExpire?.());

  useEffect(() => {
    if (isExpired) {
      notifyExpiry();
    }
  }, [isExpired]);

  return (
    <Text weight="semibold" {...textProps}>
      {formatLabel?.(remainingTime) ?? remainingTime}
    </Text>
  );
}
