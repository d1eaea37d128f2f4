import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Stack } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { AmbulanceButton } from '../../Emergency/AmbulanceButton';
import { QuestionBubble } from './Bubble';
import { TypingIndicator } from './TypingIndicator';

interface PendingExchangeProps {
  text: string;
  error: unknown;
  onRetry: () => void;
  onEdit: () => void;
}

/** A question that has no reply yet. */
export function PendingExchange({
  text,
  error,
  onRetry,
  onEdit,
}: PendingExchangeProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Stack>
      <QuestionBubble text={text} />
      {error ? (
        <Stack gap="sm">
          <Notice
            tone="warning"
            title={t('assistant.sendFailed')}
            message={getErrorMessage(error)}
            isAlert
          />
          <Button
            label={t('common.retry')}
            icon="refresh-cw"
            size="compact"
            requiresConnection
            onPress={onRetry}
          />
          <Button label={t('assistant.edit')} variant="tinted" size="compact" onPress={onEdit} />
          <AmbulanceButton variant="dangerTinted" />
        </Stack>
      ) : (
        <TypingIndicator />
      )}
    </Stack>
  );
}
