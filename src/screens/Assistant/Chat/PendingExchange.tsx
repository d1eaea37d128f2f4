import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Grid, Notice, Stack } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { QuestionBubble } from './Bubble';
import { TypingIndicator } from './TypingIndicator';
import type { PendingQuestion } from './useThread';

interface PendingExchangeProps {
  question: PendingQuestion;
  onRetry: () => void;
  onEdit: () => void;
}

/** A question that has no reply yet. */
export function PendingExchange({
  question: { text, error },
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
          <Grid>
            <Button
              label={t('common.retry')}
              icon="refresh-cw"
              size="compact"
              requiresConnection
              onPress={onRetry}
            />
            <Button label={t('assistant.edit')} variant="tinted" size="compact" onPress={onEdit} />
          </Grid>
        </Stack>
      ) : (
        <TypingIndicator />
      )}
    </Stack>
  );
}
