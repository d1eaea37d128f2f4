import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type AuditEntry } from '../../../api/generated';
import { Avatar, EmptyState, IconTile } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { StaffScreenProps } from '../../../navigation/staffRoutes/types';
import { formatBaht, joinDetails } from '../../../utils/text';
import { useBookingText } from '../../Booking/useBookingText';
import { ConsolePage, Table, TableCell, type TableColumn } from '../components';
import { AuditFilters } from './AuditFilters';

export function AuditLogPage({ route, navigation }: StaffScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { getHospitalName } = useBookingText();
  const filters = route.params ?? {};
  const actor = useDebouncedValue(filters.actor);
  const query = usePagedQuery(api.endpoints.listAuditEntries, { ...filters, actor, limit: 50 });

  function describeDetails({ details }: AuditEntry): string {
    const { amount, adjustment, createdCount, updatedCount } = details ?? {};
    return joinDetails(
      typeof amount === 'number' && formatBaht(amount),
      typeof adjustment === 'number' &&
        `${t('staff.bookings.adjustment')} ${formatBaht(adjustment)}`,
      createdCount !== undefined && t('staff.import.result', { createdCount, updatedCount }),
    );
  }

  function getAction({ booking, carer, hospital }: AuditEntry): (() => void) | undefined {
    if (booking) {
      return () => navigation.push('Bookings', { bookingId: booking.id });
    }
    if (carer) {
      return () => navigation.push('Carers', { carerId: carer.id });
    }
    return hospital ? () => navigation.push('Hospitals', { hospitalId: hospital.id }) : undefined;
  }

  const columns: TableColumn<AuditEntry>[] = [
    {
      title: t('staff.audit.time'),
      flex: 2,
      renderCell: ({ at }) => <TableCell title={formatDate(at)} detail={formatTime(at)} />,
    },
    {
      title: t('staff.audit.actor'),
      flex: 3,
      renderCell: ({ actor: person }) =>
        person ? (
          <>
            <Avatar name={person.name} size={36} />
            <TableCell
              title={person.name || t('staff.deletedName')}
              detail={t(`codes.role.${person.role}`)}
            />
          </>
        ) : (
          <>
            <IconTile icon="terminal" tone="neutral" size={36} />
            <TableCell title={t('staff.audit.operator')} />
          </>
        ),
    },
    {
      title: t('staff.audit.action'),
      flex: 4,
      renderCell: entry => (
        <TableCell
          title={t(`staff.audit.actions.${entry.action}`)}
          detail={describeDetails(entry)}
        />
      ),
    },
    {
      title: t('staff.audit.subject'),
      flex: 4,
      renderCell: ({ booking, carer, hospital, elderName }) => (
        <TableCell
          title={joinDetails(
            booking?.reference,
            elderName,
            carer?.name,
            hospital && getHospitalName(hospital),
          )}
        />
      ),
    },
  ];

  return (
    <ConsolePage title={t('staff.sidebar.pages.AuditLog')} subtitle={t('staff.audit.subtitle')}>
      <AuditFilters
        filters={filters}
        onChange={navigation.setParams}
        onClear={() => navigation.replaceParams({})}
      />
      <Table
        query={query}
        columns={columns}
        getKey={entry => String(entry.id)}
        getAction={getAction}
        empty={
          <EmptyState
            illustration="search"
            title={t('staff.audit.emptyTitle')}
            message={t('staff.audit.emptyMessage')}
          />
        }
      />
    </ConsolePage>
  );
}
