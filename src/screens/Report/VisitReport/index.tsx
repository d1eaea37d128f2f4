import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/errors';
import { useGetBookingQuery, useGetVisitReportQuery } from '../../../api/generated';
import {
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  Stack,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/text';
import { DoseList } from '../../Medication/components';
import { ReportDetails } from '../ReportDetails';
import { FollowUpStatus } from './FollowUpStatus';
import { NextBookingButton } from './NextBookingButton';

export function VisitReportScreen({ route, navigation }: ScreenProps<'VisitReport'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useGetVisitReportQuery({ bookingId });
  const booking = useGetBookingQuery({ bookingId }).currentData;
  const loadedReport = query.currentData;

  return (
    <Screen
      title={t('report.title')}
      subtitle={booking && joinDetails(booking.elder.name, t(`codes.service.${booking.service}`))}
      query={query}
      footer={
        loadedReport && booking && <NextBookingButton report={loadedReport} booking={booking} />
      }
    >
      {getErrorCode(query.error) === 'not_found' ? (
        <EmptyState
          illustration="document"
          title={t('report.notReadyTitle')}
          message={t('report.notReadyMessage')}
        />
      ) : (
        <QueryView query={query} skeleton={<Skeleton heroHeight={260} cardCount={2} />}>
          {report => (
            <>
              <ReportDetails
                report={report}
                followUp={
                  report.followUp && (
                    <FollowUpStatus bookingId={bookingId} followUp={report.followUp} />
                  )
                }
              />
              {report.doses.length > 0 && (
                <Stack gap="sm">
                  <SectionHeader title={t('report.doses')} />
                  <DoseList doses={report.doses} />
                </Stack>
              )}
              <ListGroup>
                <ListRow
                  icon="activity"
                  tone="teal"
                  title={t('report.wellbeing.title')}
                  subtitle={t('report.wellbeing.description')}
                  onPress={() => navigation.navigate('Wellbeing', { elderId: report.elderId })}
                />
              </ListGroup>
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
