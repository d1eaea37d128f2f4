import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListIncidentsQuery, useResolveIncidentMutation } from '../../../api/generated';
import { ErrorNotice, Notice } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { ReasonDialog } from '../components';

export function BookingIncidents({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { currentData, error } = useListIncidentsQuery({ bookingId });
  const [resolveIncident] = useResolveIncidentMutation();
  const [incidentId, setIncidentId] = useState<string | null>(null);

  return (
    <>
      <ErrorNotice error={error} />
      {currentData?.items.map(({ id, kind, note, reportedAt, resolvedAt, resolution }) => (
        <Notice
          key={id}
          tone={resolvedAt ? 'success' : 'danger'}
          title={joinDetails(t(`codes.incidentKind.${kind}`), formatDateTime(reportedAt))}
          message={joinDetails(note, resolution)}
          action={
            resolvedAt
              ? undefined
              : { label: t('staff.bookings.incident.title'), onPress: () => setIncidentId(id) }
          }
        />
      ))}
      {incidentId && (
        <ReasonDialog
          title={t('staff.bookings.incident.title')}
          message={t('staff.bookings.incident.message')}
          fieldLabel={t('staff.bookings.incident.note')}
          submitLabel={t('staff.bookings.incident.submit')}
          successMessage={t('staff.bookings.incident.done')}
          isDestructive={false}
          send={({ reason }) => resolveIncident({ incidentId, body: { note: reason } })}
          onClose={() => setIncidentId(null)}
        />
      )}
    </>
  );
}
