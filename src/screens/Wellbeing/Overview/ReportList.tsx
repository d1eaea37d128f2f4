import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, type ReportSummary } from '../../../api/generated';
import { Card, EmptyState, Icon, PagedList, Pill, Row, Text } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { colors, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { listTakenMeasures } from '../../Report/measures';
import { MoodFace } from '../../Report/MoodFace';
import { useReportText } from '../../Report/useReportText';
import { BookCareButton } from './BookCareButton';

function ReportCard({ report }: { report: ReportSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatByline, formatMeasure } = useReportText();
  const { mood, note, readings } = report.content;
  const { isNarrow } = useTheme();
  const service = t(`codes.service.${report.service}`);
  const measures = listTakenMeasures(readings);

  return (
    <Card onPress={() => navigation.navigate('VisitReport', { bookingId: report.bookingId })}>
      <Row>
        <MoodFace mood={mood} />
        <View style={styles.heading}>
          <Text weight="semibold">
            {joinDetails(t(`report.moods.${mood}`), !isNarrow && service)}
          </Text>
          <Text variant="caption" color="secondary">
            {isNarrow ? service : formatByline(report)}
          </Text>
        </View>
        <Icon name="chevron-right" color={colors.controlBorder} />
      </Row>
      {isNarrow && (
        <Text variant="caption" color="secondary">
          {formatByline(report)}
        </Text>
      )}
      {note ? <Text numberOfLines={2}>{note}</Text> : null}
      {measures.length > 0 && (
        <Row gap="sm" isWrapping>
          {measures.map(measure => (
            <Pill
              key={measure.name}
              icon={measure.icon}
              tone={measure.tone}
              label={formatMeasure(measure, readings)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function ReportList({ elderId }: { elderId: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listReports, { elderId });

  return (
    <PagedList
      query={query}
      getKey={report => report.bookingId}
      renderItem={report => <ReportCard report={report} />}
      empty={
        <EmptyState
          illustration="document"
          title={t('report.wellbeing.noReportsTitle')}
          message={t('report.wellbeing.noReportsMessage')}
        >
          <BookCareButton elderId={elderId} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
