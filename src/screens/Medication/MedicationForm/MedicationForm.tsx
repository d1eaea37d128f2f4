import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { setFieldErrors } from '../../../api/errors';
import {
  useCheckMedicationMutation,
  type Medication,
  type MedicationWarnings,
} from '../../../api/generated';
import { Button, Notice, Screen, Text, useToast } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { createResolver, rebaseForm } from '../../../utils/forms';
import { useElderName } from '../components/useElderName';
import { ConflictNotice } from './ConflictNotice';
import { DaysSection } from './DaysSection';
import { DeleteMedicationButton } from './DeleteMedicationButton';
import { ExtrasSection } from './ExtrasSection';
import { MedicineSection } from './MedicineSection';
import { hasNameWarning } from './NameWarnings';
import { SaveFailureNotice } from './SaveFailureNotice';
import {
  createEmptyValues,
  medicationFormSchema,
  toFormValues,
  type MedicationFormValues,
} from './schema';
import { TimesSection } from './TimesSection';
import { useSaveMedication, type SaveFailure } from './useSaveMedication';
import { WarningDialog } from './WarningDialog';

interface MedicationFormProps {
  elderId: string;
  /** The medicine as it was when editing began. Absent for a new one. */
  original?: Medication;
  /** The server's current version. Absent for a new or a deleted medicine. */
  latest?: Medication;
  /** Replaces `original` with `latest`. */
  onReload?: () => void;
}

export function MedicationForm({
  elderId,
  original,
  latest,
  onReload,
}: MedicationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { today, formatDateTime } = useFormat();
  const form = useForm({
    resolver: createResolver(medicationFormSchema),
    defaultValues: original ? toFormValues(original) : createEmptyValues(today),
  });
  const { control, formState } = form;
  const { dialog, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const { medicationId, setBaseVersion, saveMedication } = useSaveMedication(elderId, original);
  const [checkMedication] = useCheckMedicationMutation();
  const [warnings, setWarnings] = useState<MedicationWarnings | null>(null);
  const [failure, setFailure] = useState<SaveFailure | null>(null);
  const [isRebased, setIsRebased] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  function closeForm(message: string): void {
    toast.showSuccess(message);
    allowLeaving();
    navigation.goBack();
  }

  function showFailure(nextFailure: SaveFailure): void {
    setFailure(setFieldErrors(nextFailure.error, form) ? null : nextFailure);
  }

  function loadLatest(): void {
    if (original && latest) {
      rebaseForm(form, toFormValues(original), toFormValues(latest));
      setBaseVersion(latest.version);
      setFailure(null);
      setIsRebased(true);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
    onReload?.();
  }

  async function saveValues(
    values: MedicationFormValues,
    allowRepeatedDose: boolean,
  ): Promise<void> {
    const result = await saveMedication(values, allowRepeatedDose);
    setWarnings(null);
    if (result.status === 'saved') {
      closeForm(
        t(`medication.form.${result.medication.changeStartsAt ? 'savedForTomorrow' : 'saved'}`),
      );
    } else {
      showFailure(result);
    }
  }

  async function checkAndSave(values: MedicationFormValues): Promise<void> {
    setFailure(null);
    const { name, times, weekdays, startDate, endDate } = values;
    const medicationDraft = {
      name,
      medicationId,
      schedule: { times, weekdays, startDate, endDate },
    };
    const { data, error } = await checkMedication({ elderId, medicationDraft });
    if (!data) {
      showFailure({ status: 'failed', error });
    } else if (data.repeatsDoseToday || (name !== original?.name && hasNameWarning(data))) {
      setWarnings(data);
    } else {
      await saveValues(values, false);
    }
  }

  return (
    <Screen
      title={t(original ? 'medication.form.editTitle' : 'medication.add')}
      subtitle={useElderName(elderId)}
      scrollRef={scrollRef}
      footer={
        <>
          {failure && (
            <SaveFailureNotice
              elderId={elderId}
              failure={failure}
              onReload={latest?.version === original?.version ? undefined : loadLatest}
            />
          )}
          {Object.keys(formState.errors).length > 0 && (
            <Text variant="caption" color="danger" align="center">
              {t('medication.form.checkFields')}
            </Text>
          )}
          <Button
            label={t('medication.form.save')}
            requiresConnection
            isLoading={formState.isSubmitting}
            onPress={form.handleSubmit(checkAndSave)}
          />
        </>
      }
    >
      {original && isRebased && <ConflictNotice medication={original} />}
      {original && <Notice message={t('medication.form.editNote')} />}
      <MedicineSection control={control} elderId={elderId} medicationId={medicationId} />
      <TimesSection control={control} />
      {/* The key resets the frequency state, which is initialized from `weekdays`. */}
      <DaysSection key={original?.version} control={control} />
      <ExtrasSection control={control} />
      {original && (
        <>
          <Text variant="caption" color="secondary" align="center">
            {t('medication.form.lastChanged', {
              name: original.updatedByName || t('medication.dose.formerUser'),
              time: formatDateTime(original.updatedAt),
            })}
          </Text>
          <DeleteMedicationButton
            elderId={elderId}
            medication={original}
            onDeleted={() => closeForm(t('medication.form.deleted'))}
          />
        </>
      )}
      {warnings && (
        <WarningDialog
          warnings={warnings}
          isSaving={formState.isSubmitting}
          onConfirm={allowRepeatedDose =>
            form.handleSubmit(values => saveValues(values, allowRepeatedDose))()
          }
          onCancel={() => setWarnings(null)}
        />
      )}
      {dialog}
    </Screen>
  );
}
