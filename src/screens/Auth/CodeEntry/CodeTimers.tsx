import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Countdown, Notice, Stack } from '../../../components';

interface CodeTimersProps {
  expiresAt: string;
  resendAt: string;
  isResending: boolean;
  onResend: () => void;
}

export function CodeTimers({
  expiresAt,
  resendAt,
  isResending,
  onResend,
}: CodeTimersProps): ReactElement {
  const { t } = useTranslation();
  const [isExpired, setIsExpired] = useState(false);
  const [canResend, setCanResend] = useState(false);

  return (
    <Stack gap="xs">
      {isExpired ? (
        <Notice isAlert tone="warning" message={t('auth.errors.code_expired')} />
      ) : (
        <Countdown
          until={expiresAt}
          weight="medium"
          align="center"
          formatLabel={time => t('auth.code.expiresIn', { time })}
          onExpire={() => setIsExpired(true)}
        />
      )}
      {canResend ? (
        <Button
          label={t('auth.code.resend')}
          icon="refresh-cw"
          variant="text"
          isLoading={isResending}
          requiresConnection
          onPress={onResend}
        />
      ) : (
        <Countdown
          until={resendAt}
          variant="caption"
          weight="regular"
          color="secondary"
          align="center"
          formatLabel={time => t('auth.code.resendIn', { time })}
          onExpire={() => setCanResend(true)}
        />
      )}
    </Stack>
  );
}
