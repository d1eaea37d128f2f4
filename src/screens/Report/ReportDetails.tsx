import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportSummary } from '../../api/generated';
import { Card, Divider, IconTile, KeyValue, Pill, Row, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing, useTheme } from '../../theme';
import { AppointmentCardPhoto } from './AppointmentCardPhoto';
import { listTakenMeasures } from './measures';
import { MoodFace } from './MoodFace';
import { ReadingTiles } from './ReadingTiles';
import { useReportText } from './useReportText';

interface ReportDetailsProps {
  report: ReportSummary;
  /** Rendered below the next appointment. */
  followUp?: ReactNode;
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="caption" color="secondary" role="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

function VisitCard({ report }: ReportDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatByline } = useReportText();
  const { isNarrow } = useTheme();
  const byline = (
    <Text variant="caption" color="secondary">
      {formatByline(report)}
    </Text>
  );
  const { mood, meals, help, note } = report.content;

  return (
    <Card>
      <Row>
        <MoodFace mood={mood} size={56} />
        <View style={styles.fill}>
          <Text variant="header" aria-label={`${t('report.mood')}: ${t(`report.moods.${mood}`)}`}>
            {t(`report.moods.${mood}`)}
          </Text>
          {!isNarrow && byline}
        </View>
      </Row>
      {isNarrow && byline}
      {note ? (
        <View style={styles.note}>
          <Text aria-label={`${t('report.note')}: ${note}`}>{`“${note}”`}</Text>
        </View>
      ) : null}
      {meals && <KeyValue label={t('report.meals')} value={t(`report.mealOptions.${meals}`)} />}
      {help.length > 0 && (
        <Section title={t('report.help')}>
          <Row gap="sm" isWrapping>
            {help.map(code => (
              <Pill key={code} icon="check" label={t(`report.helpOptions.${code}`)} />
            ))}
          </Row>
        </Section>
      )}
    </Card>
  );
}

function HospitalCard({ report, followUp }: ReportDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const { hasSideColumn } = useTheme();
  const { formatFullDate } = useFormat();
  const { formatAppointmentDetails } = useReportText();
  const { doctorInstructions, nextAppointment } = report.content;
  const fileId = report.appointmentCardFileId;
  if (!doctorInstructions && !nextAppointment && !fileId) {
    return null;
  }
  const details = nextAppointment && formatAppointmentDetails(nextAppointment);

  return (
    <Card title={t('report.hospital')}>
      {doctorInstructions ? (
        <Section title={t('report.doctorInstructions')}>
          <Text selectable>{doctorInstructions}</Text>
        </Section>
      ) : null}
      {doctorInstructions && nextAppointment ? <Divider /> : null}
      {nextAppointment && (
        <Section title={t('report.nextAppointment')}>
          <Row>
            {hasSideColumn && <IconTile icon="calendar" />}
            <View style={styles.fill}>
              <Text weight="semibold">{formatFullDate(nextAppointment.date)}</Text>
              {details ? (
                <Text variant="caption" color="secondary">
                  {details}
                </Text>
              ) : null}
            </View>
          </Row>
        </Section>
      )}
      {followUp}
      {fileId && (
        <Section title={t('report.appointmentCard')}>
          <AppointmentCardPhoto fileId={fileId} />
        </Section>
      )}
    </Card>
  );
}

/** A report's content, as the family and the next carer see it. */
export function ReportDetails({ report, followUp }: ReportDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { readings } = report.content;
  return (
    <>
      <VisitCard report={report} />
      {listTakenMeasures(readings).length > 0 && (
        <Card title={t('report.readings')}>
          <ReadingTiles readings={readings} />
        </Card>
      )}
      <HospitalCard report={report} followUp={followUp} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  note: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.muted },
});
