import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  ImportChange,
  ImportedHospital,
  ImportField,
  ImportReport,
} from '../../../api/generated';
import { Notice, Pill, Row, Text } from '../../../components';
import { radii, spacing, tones, type Tone } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { DetailSection } from '../components';

const COUNT_TONES = {
  createdCount: 'success',
  updatedCount: 'primary',
  unchangedCount: 'neutral',
  problemCount: 'danger',
} as const satisfies Record<string, Tone>;

function LineLabel({ line }: { line: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="secondary" style={styles.line}>
      {t('staff.import.line', { line })}
    </Text>
  );
}

function ChangeRow({
  change: { line, before, after, changedFields },
}: {
  change: ImportChange;
}): ReactElement {
  const { t } = useTranslation();
  const formatField = (hospital: ImportedHospital, field: ImportField): string =>
    field === 'province'
      ? t(`codes.province.${hospital.province}`)
      : String(hospital[field] ?? t('common.none'));
  const details = before
    ? changedFields.map(
        field =>
          `${t(`staff.hospitals.fields.${field}`)}: ${formatField(before, field)} → ${formatField(after, field)}`,
      )
    : [after.nameEn, formatField(after, 'province'), after.code];

  return (
    <Row>
      <LineLabel line={line} />
      <View style={styles.fill}>
        <Text weight="medium">{after.nameTh}</Text>
        <Text variant="caption" color="secondary">
          {joinDetails(...details)}
        </Text>
      </View>
      <Pill
        label={t(before ? 'staff.import.counts.updatedCount' : 'staff.import.counts.createdCount')}
        tone={before ? 'primary' : 'success'}
      />
    </Row>
  );
}

export function ImportPreview({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const changeCount = report.createdCount + report.updatedCount;
  const describeShown = (shownCount: number, total: number): string | undefined =>
    shownCount < total ? t('staff.import.shown', { shownCount, total }) : undefined;

  return (
    <>
      <Row>
        {(['createdCount', 'updatedCount', 'unchangedCount', 'problemCount'] as const).map(name => {
          const { foreground, background } =
            tones[report[name] > 0 ? COUNT_TONES[name] : 'neutral'];
          return (
            <View key={name} accessible style={[styles.count, { backgroundColor: background }]}>
              <Text variant="title" style={{ color: foreground }}>
                {report[name].toLocaleString('en')}
              </Text>
              <Text style={{ color: foreground }}>{t(`staff.import.counts.${name}`)}</Text>
            </View>
          );
        })}
      </Row>
      {report.problemCount > 0 && (
        <DetailSection
          title={t('staff.import.problemsTitle')}
          detail={describeShown(report.problems.length, report.problemCount)}
        >
          <Notice tone="danger" isAlert message={t('staff.import.problemsMessage')} />
          {report.problems.map(({ line, code, value }) => (
            <Row key={line}>
              <LineLabel line={line} />
              <Text style={styles.fill}>{t(`staff.import.problems.${code}`, { value })}</Text>
            </Row>
          ))}
        </DetailSection>
      )}
      {changeCount > 0 && (
        <DetailSection
          title={t('staff.import.changesTitle')}
          detail={describeShown(report.changes.length, changeCount)}
        >
          {report.changes.map(change => (
            <ChangeRow key={change.line} change={change} />
          ))}
        </DetailSection>
      )}
      {changeCount + report.problemCount === 0 && (
        <Notice tone="success" isAlert message={t('staff.import.upToDate')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  count: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  line: { width: 96 },
  fill: { flex: 1 },
});
