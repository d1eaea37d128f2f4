import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/errors';
import { BottomSheet, Button, ConfirmDialog, ErrorNotice } from '../../../components';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { EditConflictNotice } from './EditConflictNotice';
import type { LoadLatest } from './useEditBase';

interface FormDialogProps {
  title: string;
  submitLabel?: string;
  isDestructive?: boolean;
  formState: { isDirty: boolean; isSubmitting: boolean };
  /** A failure that no field shows. */
  error: unknown;
  /** Offered when the server refuses the edit as stale. */
  onLoadLatest?: LoadLatest;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A modal form, open while mounted, that asks before it discards what was typed. */
export function FormDialog({
  title,
  submitLabel,
  isDestructive = false,
  formState,
  error,
  onLoadLatest,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isClosing, setIsClosing] = useState(false);
  const guard = useUnsavedChangesGuard(formState.isDirty);

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={() => (formState.isDirty ? setIsClosing(true) : onClose())}
      footer={
        <>
          {onLoadLatest && getErrorCode(error).endsWith('_edit_conflict') ? (
            <EditConflictNotice error={error} onLoadLatest={onLoadLatest} />
          ) : (
            <ErrorNotice error={error} />
          )}
          <Button
            label={submitLabel ?? t('common.save')}
            variant={isDestructive ? 'danger' : 'primary'}
            requiresConnection
            isLoading={formState.isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      {guard.dialog}
      <ConfirmDialog
        isVisible={isClosing}
        title={t('common.unsavedChanges.title')}
        message={t('common.unsavedChanges.message')}
        confirmLabel={t('common.unsavedChanges.discard')}
        cancelLabel={t('common.unsavedChanges.keep')}
        isDestructive
        onConfirm={onClose}
        onCancel={() => setIsClosing(false)}
      />
    </BottomSheet>
  );
}
