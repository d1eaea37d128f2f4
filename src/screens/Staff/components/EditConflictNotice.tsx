import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { LoadLatest } from './useEditBase';

interface EditConflictNoticeProps {
  error: unknown;
  onLoadLatest: LoadLatest;
}

/** Offers to load a colleague's edit, and then lists what it changed. */
export function EditConflictNotice({ error, onLoadLatest }: EditConflictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [result, setResult] = useState<Awaited<ReturnType<LoadLatest>>>({});

  if (result.changes) {
    const lines = result.changes.map(([label, value]) => `• ${label}: ${value}`);
    return (
      <Notice
        isAlert
        title={t('staff.conflict.loadedTitle')}
        message={[...lines, t('staff.conflict.loadedMessage')].join('\n')}
      />
    );
  }
  return (
    <>
      <Notice
        isAlert
        tone="warning"
        title={t('staff.conflict.title')}
        message={getErrorMessage(error)}
        action={{
          label: t('staff.conflict.load'),
          onPress: async () => setResult(await onLoadLatest()),
        }}
      />
      <ErrorNotice error={result.error} />
    </>
  );
}
