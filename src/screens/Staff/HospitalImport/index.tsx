import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../../api/errors';
import {
  Button,
  cardStyles,
  EmptyState,
  ErrorNotice,
  IconTile,
  Notice,
  Row,
  Skeleton,
  useToast,
} from '../../../components';
import type { StaffScreenProps } from '../../../navigation/staffRoutes/types';
import { spacing } from '../../../theme';
import { ConsolePage, DetailHeader, DetailPane, DetailSection, FactGrid } from '../components';
import { ImportPreview } from './ImportPreview';
import { useHospitalImport } from './useHospitalImport';

function FormatHelp(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailSection title={t('staff.import.format')}>
      <FactGrid
        facts={(['required', 'optional', 'matching'] as const).map(topic => [
          t(`staff.import.help.${topic}.title`),
          t(`staff.import.help.${topic}.text`),
        ])}
      />
    </DetailSection>
  );
}

export function HospitalImportPage({
  navigation,
}: StaffScreenProps<'HospitalImport'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { attempt, isUploading, chooseFile, previewFile, applyImport } = useHospitalImport();
  const report = attempt?.report;
  const canApply = report?.problemCount === 0 && report.createdCount + report.updatedCount > 0;
  const isInvalidUtf8 =
    attempt?.encoding === 'utf-8' && getErrorCode(attempt.error) === 'import_encoding_invalid';

  async function importFile(): Promise<void> {
    const result = attempt && (await applyImport(attempt));
    if (result) {
      const { createdCount, updatedCount } = result;
      toast.showSuccess(t('staff.import.result', { createdCount, updatedCount }));
      navigation.replace('Hospitals');
    }
  }

  return (
    <ConsolePage
      title={t('staff.import.title')}
      subtitle={t('staff.import.subtitle')}
      action={
        <Button
          label={t('staff.import.back')}
          icon="arrow-left"
          variant="text"
          size="compact"
          onPress={() => navigation.push('Hospitals')}
        />
      }
    >
      <View style={[cardStyles.card, styles.card]}>
        {attempt ? (
          <DetailPane>
            <DetailHeader
              leading={<IconTile icon="file-text" size={56} />}
              title={attempt.file.name}
              subtitle={t(`staff.import.encodings.${attempt.encoding}`)}
              action={
                <Row gap="sm">
                  <Button
                    label={t('staff.import.chooseAnother')}
                    variant="tinted"
                    size="compact"
                    isDisabled={isUploading}
                    onPress={chooseFile}
                  />
                  {canApply && (
                    <Button
                      label={t('staff.import.apply')}
                      icon="check"
                      size="compact"
                      requiresConnection
                      isLoading={isUploading}
                      onPress={importFile}
                    />
                  )}
                </Row>
              }
            />
            {attempt.isTooLarge && (
              <Notice tone="danger" isAlert message={t('staff.import.tooLarge')} />
            )}
            {isInvalidUtf8 ? (
              <Notice
                tone="warning"
                isAlert
                title={t('staff.import.notUtf8Title')}
                message={t('staff.import.notUtf8Message')}
                action={{
                  label: t('staff.import.useWindows874'),
                  onPress: () => previewFile(attempt.file, 'windows-874'),
                }}
              />
            ) : (
              <ErrorNotice error={attempt.error} />
            )}
            {report && <ImportPreview report={report} />}
            {!report && (isUploading ? <Skeleton /> : <FormatHelp />)}
          </DetailPane>
        ) : (
          <DetailPane>
            <EmptyState
              illustration="document"
              title={t('staff.import.emptyTitle')}
              message={t('staff.import.emptyMessage')}
            >
              <Button
                label={t('staff.import.choose')}
                icon="upload"
                requiresConnection
                onPress={chooseFile}
              />
            </EmptyState>
            <FormatHelp />
          </DetailPane>
        )}
      </View>
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: spacing.xl, padding: 0 },
});
