import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '../../../api/createId';
import { getErrorCode } from '../../../api/errors';
import { useAddTimeOffMutation } from '../../../api/generated';
import { BottomSheet, Button, DateField, Notice, Text, useToast } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import { addDays } from '../../../utils/thaiTime';

export function TimeOffSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { showSuccess } = useToast();
  const getErrorMessage = useErrorMessage();
  const [addTimeOff, { isLoading, error, reset }] = useAddTimeOffMutation();
  const [id] = useState(createId);
  const tomorrow = addDays(today, 1);
  const [period, setPeriod] = useState({ startDate: tomorrow, endDate: tomorrow });
  const hasJobs = getErrorCode(error) === 'time_off_has_jobs';

  function changePeriod(startDate: string, endDate: string): void {
    setPeriod({ startDate, endDate: endDate < startDate ? startDate : endDate });
    reset();
  }

  async function saveTimeOff(): Promise<void> {
    const newTimeOff = { id, ...period, areJobsAcknowledged: hasJobs };
    if (!(await addTimeOff({ newTimeOff })).error) {
      showSuccess(t('carer.timeOff.added'));
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={t('carer.timeOff.add')}
      hasUnsavedChanges={period.startDate !== tomorrow || period.endDate !== tomorrow}
      onClose={onClose}
      footer={
        <>
          {error && (
            <Notice
              isAlert
              tone={hasJobs ? 'warning' : 'danger'}
              message={getErrorMessage(error)}
            />
          )}
          <Button
            label={t(hasJobs ? 'carer.timeOff.addAnyway' : 'common.save')}
            requiresConnection
            isLoading={isLoading}
            onPress={saveTimeOff}
          />
        </>
      }
    >
      <Text color="secondary">{t('carer.timeOff.hint')}</Text>
      <DateField
        label={t('carer.timeOff.startDate')}
        minDate={today}
        value={period.startDate}
        onChange={date => changePeriod(date, period.endDate)}
      />
      <DateField
        label={t('carer.timeOff.endDate')}
        minDate={period.startDate}
        value={period.endDate}
        onChange={date => changePeriod(period.startDate, date)}
      />
    </BottomSheet>
  );
}
