import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { getErrorCode } from '../../../api/errors';
import { api, useGetElderQuery, useUpdateElderMutation, type Elder } from '../../../api/generated';
import { Button, ErrorNotice, QueryView, Screen, Text, useToast } from '../../../components';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../../navigation/types';
import { ErrorSummary, SectionFields } from '../ElderForm';
import { SECTION_FIELDS, toElderFields, toFormValues } from '../ElderForm/formValues';
import type { ElderFormValues, FieldName, Section } from '../ElderForm/formValues';
import { setServerErrors, useElderForm } from '../ElderForm/useElderForm';
import { ConflictNotice } from './ConflictNotice';
import { listRemoteChanges, mergeEdits } from './mergeEdits';

interface SectionEditorProps {
  initialElder: Elder;
  section: Section;
}

function SectionEditor({ initialElder, section }: SectionEditorProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  // The version that the form's values are an edit of. Only a conflict advances it.
  const [baseElder, setBaseElder] = useState(initialElder);
  const [changedFields, setChangedFields] = useState<FieldName[]>([]);
  const [saveError, setSaveError] = useState<unknown>();
  const [updateElder] = useUpdateElderMutation();
  const [fetchElder] = api.useLazyGetElderQuery();
  const form = useElderForm(section, toFormValues(baseElder, i18n.language));
  const { isDirty, isSubmitting } = form.formState;
  const { dialog, allowLeaving } = useUnsavedChangesGuard(isDirty);
  const scrollRef = useRef<ScrollView>(null);

  async function saveEdit(base: Elder, values: ElderFormValues): Promise<void> {
    const elderEdit = { ...toElderFields(values, section === 'health'), version: base.version };
    const { error } = await updateElder({ elderId: base.id, elderEdit });
    if (!error) {
      toast.showSuccess(t('family.form.saved'));
      allowLeaving();
      navigation.goBack();
    } else if (getErrorCode(error) === 'elder_edit_conflict') {
      await resolveConflict(base, values, error);
    } else if (!setServerErrors(error, form)) {
      setSaveError(error);
    }
  }

  /** Saves again at once if the other edit left this section alone; otherwise asks for a review. */
  async function resolveConflict(
    base: Elder,
    values: ElderFormValues,
    conflictError: unknown,
  ): Promise<void> {
    const { data: latest } = await fetchElder({ elderId: base.id });
    if (!latest || latest.version === base.version) {
      setSaveError(conflictError);
      return;
    }
    const baseValues = toFormValues(base, i18n.language);
    const remoteValues = toFormValues(latest, i18n.language);
    const mergedValues = mergeEdits(baseValues, values, remoteValues);
    const changes = listRemoteChanges(SECTION_FIELDS[section], baseValues, values, remoteValues);
    if (changes.length === 0) {
      return saveEdit(latest, mergedValues);
    }
    setBaseElder(latest);
    setChangedFields(changes);
    form.reset(mergedValues, { keepDefaultValues: true });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function submitEdit(): Promise<void> {
    setSaveError(undefined);
    return form.handleSubmit(
      values => saveEdit(baseElder, values),
      () => section === 'health' && scrollRef.current?.scrollToEnd({ animated: false }),
    )();
  }

  return (
    <Screen
      title={t(`family.sections.${section}`)}
      subtitle={baseElder.name}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorSummary control={form.control} section={section} />
          <ErrorNotice error={saveError} />
          {changedFields.length > 0 && (
            <Text variant="caption" weight="medium" color="warning" align="center" maxScale={1.3}>
              {t('family.form.conflict.notSaved')}
            </Text>
          )}
          <Button
            label={t('common.save')}
            isLoading={isSubmitting}
            requiresConnection
            onPress={submitEdit}
          />
        </>
      }
    >
      {changedFields.length > 0 && (
        <ConflictNotice elder={baseElder} changedFields={changedFields} />
      )}
      <SectionFields control={form.control} section={section} needsConsent={!baseElder.health} />
      {dialog}
    </Screen>
  );
}

export function EditElderScreen({ route }: ScreenProps<'EditElder'>): ReactElement {
  const { t } = useTranslation();
  const { elderId, section } = route.params;
  const query = useGetElderQuery({ elderId });

  return query.currentData ? (
    <SectionEditor initialElder={query.currentData} section={section} />
  ) : (
    <Screen title={t(`family.sections.${section}`)}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
