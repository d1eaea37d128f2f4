import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportAccountMutation } from '../../api/generated';
import { ConfirmDialog, ListRow, useToast } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServices } from '../../services';
import { toThaiDate } from '../../utils/thaiTime';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { share } = useServices();
  const { role } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const [exportAccount, { isLoading, error, reset }] = useExportAccountMutation();

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  async function shareExport(): Promise<void> {
    const { data } = await exportAccount();
    if (!data) {
      return;
    }
    // The dialog closes afterwards: iOS dismisses a share sheet with the modal that presented it.
    await share
      .shareFile({
        fileName: `klaijai-${toThaiDate(data.exportedAt)}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      })
      .catch(() => toast.showError(t('common.errors.unknown')));
    closeDialog();
  }

  return (
    <>
      <ListRow
        icon="download"
        tone="teal"
        title={t('privacy.export.label')}
        subtitle={t('privacy.export.hint')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="download"
        title={t('privacy.export.label')}
        message={t(role === 'carer' ? 'privacy.export.carerMessage' : 'privacy.export.message')}
        confirmLabel={t('privacy.export.confirm')}
        isLoading={isLoading}
        requiresConnection
        error={error}
        onConfirm={shareExport}
        onCancel={closeDialog}
      />
    </>
  );
}
