import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteTimeOffMutation, type TimeOff } from '../../../api/generated';
import { ConfirmDialog, IconButton, ListRow, useToast } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

export function TimeOffRow({ timeOff }: { timeOff: TimeOff }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { showSuccess } = useToast();
  const [deleteTimeOff, { isLoading, error }] = useDeleteTimeOffMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, startDate, endDate, jobCount } = timeOff;
  const period = [...new Set([startDate, endDate])].map(formatShortDate).join(' – ');

  async function removeTimeOff(): Promise<void> {
    if (!(await deleteTimeOff({ timeOffId: id })).error) {
      setIsConfirming(false);
      showSuccess(t('carer.timeOff.removed'));
    }
  }

  return (
    <>
      <ListRow
        icon={jobCount > 0 ? 'alert-circle' : 'sun'}
        tone="warning"
        title={period}
        subtitle={
          jobCount > 0 ? t('carer.timeOff.jobCount', { count: jobCount }) : t('carer.timeOff.title')
        }
        trailing={
          <IconButton
            icon="trash-2"
            variant="plain"
            label={t('carer.timeOff.remove', { period })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('carer.timeOff.removeTitle')}
        message={t('carer.timeOff.removeMessage', { period })}
        confirmLabel={t('carer.timeOff.removeConfirm')}
        requiresConnection
        isLoading={isLoading}
        error={error}
        onConfirm={removeTimeOff}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
