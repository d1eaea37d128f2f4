import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetWorkingWeekdaysMutation } from '../../../api/generated';
import { BottomSheet, Button, ChipGroup, ErrorNotice, Notice, useToast } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

interface WeekdaysSheetProps {
  weekdays: number[];
  onClose: () => void;
}

export function WeekdaysSheet({ weekdays, onClose }: WeekdaysSheetProps): ReactElement {
  const { t } = useTranslation();
  const { weekdayNames } = useFormat();
  const { showSuccess } = useToast();
  const [setWorkingWeekdays, { isLoading, error }] = useSetWorkingWeekdaysMutation();
  const [selection, setSelection] = useState(weekdays.map(String));
  const hasChanges =
    selection.length !== weekdays.length ||
    weekdays.some(weekday => !selection.includes(String(weekday)));

  async function saveWeekdays(): Promise<void> {
    const result = await setWorkingWeekdays({ body: { weekdays: selection.map(Number) } });
    if (!result.error) {
      showSuccess(t('carer.week.weekdaysSaved'));
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={t('carer.week.weekdays')}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common.save')}
            requiresConnection
            isLoading={isLoading}
            onPress={saveWeekdays}
          />
        </>
      }
    >
      <ChipGroup
        isMultiple
        isLabelHidden
        label={t('carer.week.weekdays')}
        hint={t('carer.week.weekdaysHint')}
        options={WEEKDAYS_FROM_MONDAY.map(weekday => ({
          value: String(weekday),
          label: weekdayNames[weekday] ?? '',
        }))}
        value={selection}
        onChange={setSelection}
      />
      {selection.length === 0 && <Notice tone="warning" message={t('carer.week.noWeekdays')} />}
    </BottomSheet>
  );
}
