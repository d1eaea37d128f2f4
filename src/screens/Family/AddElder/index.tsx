import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { getApiError } from '../../../api/errors';
import {
  Button,
  ConfirmDialog,
  ErrorNotice,
  Screen,
  SegmentedProgress,
  useToast,
} from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../../navigation/types';
import { ErrorSummary, SectionFields } from '../ElderForm';
import { EMPTY_VALUES, SECTIONS, toElderFields, type Section } from '../ElderForm/formValues';
import { setServerErrors, useElderForm } from '../ElderForm/useElderForm';
import { useCreateElder } from './useCreateElder';

export function AddElderScreen({ navigation }: ScreenProps<'AddElder'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { role } = useCurrentUser();
  const { selectElder } = useSelectedElder();
  const [section, setSection] = useState<Section>('about');
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const { elderId, createElder, isLoading, error } = useCreateElder();
  const form = useElderForm(section, EMPTY_VALUES);
  const scrollRef = useRef<ScrollView>(null);

  const stepIndex = SECTIONS.indexOf(section);
  const previousSection = SECTIONS[stepIndex - 1];
  const nextSection = SECTIONS[stepIndex + 1];
  const stepLabel = t('family.form.step', {
    current: stepIndex + 1,
    total: SECTIONS.length,
    section: t(`family.sections.${section}`),
  });
  useAnnouncement(stepLabel);
  const openPreviousSection = previousSection && (() => openSection(previousSection));
  const { dialog, allowLeaving } = useUnsavedChangesGuard(
    form.formState.isDirty,
    openPreviousSection,
  );

  function openSection(openedSection: Section): void {
    // Clears the errors and the submitted state, so that the step is not validated while typing.
    form.reset(form.getValues(), { keepDefaultValues: true });
    setSection(openedSection);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  async function saveElder(includesHealth: boolean): Promise<void> {
    const result = await createElder(toElderFields(form.getValues(), includesHealth));
    setIsConfirmingSkip(false);
    if (result.error) {
      setSection(setServerErrors(result.error, form) ?? section);
      return;
    }
    selectElder(elderId);
    toast.showSuccess(t('family.form.saved'));
    allowLeaving();
    navigation.goBack();
  }

  function submitSection(): Promise<void> {
    return form.handleSubmit(
      () => (nextSection ? openSection(nextSection) : saveElder(true)),
      () => section === 'health' && scrollRef.current?.scrollToEnd({ animated: false }),
    )();
  }

  return (
    <Screen
      title={t(role === 'elder' ? 'home.onboarding.create' : 'home.addElder')}
      subtitle={stepLabel}
      onBack={openPreviousSection}
      header={<SegmentedProgress total={SECTIONS.length} current={stepIndex + 1} />}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorSummary control={form.control} section={section} />
          {!getApiError(error)?.fields && <ErrorNotice error={error} />}
          <Button
            label={t(nextSection ? 'common.continue' : 'family.form.saveProfile')}
            isLoading={isLoading}
            requiresConnection={!nextSection}
            onPress={submitSection}
          />
        </>
      }
    >
      <SectionFields control={form.control} section={section} needsConsent />
      {!nextSection && (
        <Button
          label={t('family.form.skip.label')}
          variant="text"
          onPress={() => setIsConfirmingSkip(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingSkip}
        title={t('family.form.skip.title')}
        message={t('family.form.skip.message')}
        confirmLabel={t('family.form.skip.confirm')}
        isLoading={isLoading}
        requiresConnection
        onConfirm={() => saveElder(false)}
        onCancel={() => setIsConfirmingSkip(false)}
      />
      {dialog}
    </Screen>
  );
}
