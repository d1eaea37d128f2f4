import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListIncidentsQuery } from '../../api/generated';
import { Notice } from '../../components';
import { useFormat } from '../../hooks/useFormat';

/** One notice for each of a booking's incidents. */
export function IncidentList({ bookingId }: { bookingId: string }): ReactElement[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const incidents = useListIncidentsQuery({ bookingId }).currentData?.items ?? [];

  return incidents.map(({ id, kind, note, reportedAt, resolution }) => (
    <Notice
      key={id}
      isAlert={!resolution}
      tone={resolution ? 'neutral' : 'danger'}
      title={t('emergency.incident.title', { kind: t(`codes.incidentKind.${kind}`) })}
      message={[
        formatDateTime(reportedAt),
        note,
        resolution
          ? t('emergency.incident.resolved', { resolution })
          : t('emergency.incident.open'),
      ]
        .filter(Boolean)
        .join('\n')}
    />
  ));
}
