import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClearAssistantMessagesMutation } from '../../../api/generated';
import { ConfirmDialog, IconButton, useToast } from '../../../components';

export function ClearHistoryButton({ onCleared }: { onCleared: () => void }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [clearMessages, { isLoading, error }] = useClearAssistantMessagesMutation();

  async function clearHistory(): Promise<void> {
    if (!(await clearMessages()).error) {
      setIsConfirming(false);
      onCleared();
      showSuccess(t('assistant.cleared'));
    }
  }

  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('assistant.clear')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('assistant.clearTitle')}
        message={t('assistant.clearMessage')}
        confirmLabel={t('assistant.clear')}
        isDestructive
        isLoading={isLoading}
        requiresConnection
        error={error}
        onConfirm={clearHistory}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
