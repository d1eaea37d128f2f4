import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicationWarnings } from '../../../api/generated';
import { ConfirmDialog, OptionCard, Stack, Text } from '../../../components';
import { hasNameWarning, NameWarnings } from './NameWarnings';

interface WarningDialogProps {
  warnings: MedicationWarnings;
  isSaving: boolean;
  onConfirm: (allowRepeatedDose: boolean) => void;
  onCancel: () => void;
}

export function WarningDialog({
  warnings,
  isSaving,
  onConfirm,
  onCancel,
}: WarningDialogProps): ReactElement {
  const { t } = useTranslation();
  const [startsToday, setStartsToday] = useState(false);
  const { repeatsDoseToday } = warnings;
  const hasNameMatch = hasNameWarning(warnings);

  return (
    <ConfirmDialog
      isVisible
      icon="alert-triangle"
      title={t('medication.warnings.title')}
      message={t(`medication.warnings.${repeatsDoseToday ? 'repeatMessage' : 'nameMessage'}`)}
      confirmLabel={t(hasNameMatch ? 'medication.warnings.saveAnyway' : 'common.save')}
      cancelLabel={t('medication.warnings.goBack')}
      isDestructive={warnings.matchingAllergies.length > 0}
      isLoading={isSaving}
      requiresConnection
      onConfirm={() => onConfirm(startsToday)}
      onCancel={onCancel}
    >
      {repeatsDoseToday && (
        <Stack gap="sm" role="radiogroup" aria-label={t('medication.form.startDate')}>
          <OptionCard
            size="compact"
            icon="sunrise"
            title={t('medication.warnings.startTomorrow')}
            description={t('medication.warnings.startTomorrowHint')}
            isSelected={!startsToday}
            onPress={() => setStartsToday(false)}
          />
          <OptionCard
            size="compact"
            icon="alert-circle"
            title={t('medication.warnings.startToday')}
            description={t('medication.warnings.startTodayHint')}
            isSelected={startsToday}
            onPress={() => setStartsToday(true)}
          />
        </Stack>
      )}
      {hasNameMatch && (
        <Stack gap="sm">
          <NameWarnings warnings={warnings} />
          <Text variant="caption" color="secondary">
            {t('medication.warnings.namesOnly')}
          </Text>
        </Stack>
      )}
    </ConfirmDialog>
  );
}
