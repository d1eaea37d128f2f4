import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Job, JobReports } from '../../../api/generated';
import {
  Button,
  Card,
  ConfirmDialog,
  ErrorNotice,
  FormTextField,
  KeyValueRow,
  Notice,
  Screen,
  Text,
} from '../../../components';
import { useTheme } from '../../../theme';
import { MAX_REPORT_CHARACTERS } from '../limits';
import { HospitalFields } from './HospitalFields';
import { ReadingFields } from './ReadingFields';
import { useReportForm } from './useReportForm';
import { VisitFields } from './VisitFields';

interface ReportFormProps {
  job: Job;
  reports: JobReports;
}

export function ReportForm({ job, reports }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, hasDraft, isSubmitting, error, unusualNames, dismissUnusual, submitForm } =
    useReportForm(job, reports, () => navigation.goBack());
  const { control } = form;
  const mood = useWatch({ control, name: 'mood' });
  const { isShort } = useTheme();
  const draftHint = hasDraft && mood && (
    <Text variant="caption" color="secondary" align="center">
      {t('report.form.draftHint')}
    </Text>
  );
  const hasFieldErrors = Object.keys(useFormState({ control }).errors).length > 0;

  return (
    <Screen
      title={t('report.title')}
      subtitle={job.elder?.name}
      footer={
        <>
          <ErrorNotice error={error} />
          {hasFieldErrors && (
            <Text variant="caption" color="danger" align="center">
              {t('report.form.checkFields')}
            </Text>
          )}
          <Button
            label={t(job.hasReport ? 'report.form.sendChanges' : 'report.form.send')}
            icon="send"
            requiresConnection
            disabledReason={mood ? undefined : t('report.form.moodRequired')}
            isLoading={isSubmitting}
            onPress={() => submitForm(false)}
          />
          {!isShort && draftHint}
        </>
      }
    >
      <Text color="secondary">{t('report.form.intro')}</Text>
      <VisitFields control={control} />
      {reports.canRecordHealth ? (
        <ReadingFields control={control} />
      ) : (
        <Notice tone="neutral" message={t('report.form.noConsent')} />
      )}
      {job.service === 'escort' && <HospitalFields control={control} job={job} reports={reports} />}
      <Card>
        <FormTextField
          control={control}
          name="note"
          label={t('report.form.note')}
          multiline
          maxCharacterCount={MAX_REPORT_CHARACTERS}
        />
      </Card>
      {isShort && draftHint}
      <ConfirmDialog
        isVisible={unusualNames.length > 0}
        title={t('report.form.unusualTitle')}
        message={t('report.form.unusualMessage')}
        confirmLabel={t('report.form.unusualConfirm')}
        cancelLabel={t('report.form.unusualCancel')}
        requiresConnection
        isLoading={isSubmitting}
        onConfirm={() => submitForm(true)}
        onCancel={dismissUnusual}
      >
        {unusualNames.map(name => (
          <KeyValueRow
            key={name}
            isEmphasized
            label={t(`report.readingNames.${name}`)}
            value={form.getValues(`readings.${name}`)}
          />
        ))}
      </ConfirmDialog>
    </Screen>
  );
}
