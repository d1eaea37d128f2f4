import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type StaffHospital } from '../../../api/generated';
import { Button, EmptyState, Pill, Row } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { StaffScreenProps } from '../../../navigation/staffRoutes/types';
import { joinDetails } from '../../../utils/text';
import { useBookingText } from '../../Booking/useBookingText';
import { DetailPlaceholder, QueueFilters, QueuePage, usePushParams } from '../components';
import { HospitalDetail } from './HospitalDetail';
import { HospitalForm } from './HospitalForm';

const STATUSES = ['active', 'inactive'] as const;

export function HospitalsPage({ route, navigation }: StaffScreenProps<'Hospitals'>): ReactElement {
  const { t } = useTranslation();
  const { hospitalId, search, status } = route.params ?? {};
  const pushParams = usePushParams<{ hospitalId: string }>();
  const { getHospitalName } = useBookingText();
  const query = usePagedQuery(api.endpoints.listStaffHospitals, {
    search: useDebouncedValue(search),
    status,
    limit: 50,
  });
  const [openForm, setOpenForm] = useState<{ hospital?: StaffHospital } | null>(null);

  return (
    <QueuePage
      title={t('staff.sidebar.pages.Hospitals')}
      subtitle={t('staff.hospitals.subtitle')}
      action={
        <Row gap="sm">
          <Button
            label={t('staff.import.open')}
            variant="secondary"
            size="compact"
            onPress={() => navigation.push('HospitalImport')}
          />
          <Button
            label={t('staff.add')}
            accessibilityLabel={t('staff.hospitals.add')}
            icon="plus"
            size="compact"
            onPress={() => setOpenForm({})}
          />
        </Row>
      }
      filters={
        <QueueFilters
          searchLabel={t('staff.hospitals.search')}
          search={search}
          status={status}
          statusOptions={STATUSES.map(value => ({ value, label: t(`staff.hospitals.${value}`) }))}
          onChange={navigation.setParams}
        />
      }
      query={query}
      getKey={hospital => hospital.id}
      selectedId={hospitalId}
      onSelect={id => pushParams({ hospitalId: id })}
      renderRecord={hospital => ({
        title: getHospitalName(hospital),
        subtitle: joinDetails(t(`codes.province.${hospital.province}`), hospital.code),
        status: !hospital.active && <Pill label={t('staff.hospitals.inactive')} tone="neutral" />,
      })}
      empty={
        <EmptyState
          illustration="search"
          title={t('staff.hospitals.emptyTitle')}
          message={t('staff.hospitals.emptyMessage')}
        />
      }
      placeholder={<DetailPlaceholder illustration="search" title={t('staff.hospitals.choose')} />}
    >
      {hospitalId ? (
        <HospitalDetail
          key={hospitalId}
          hospitalId={hospitalId}
          onEdit={hospital => setOpenForm({ hospital })}
        />
      ) : null}
      {openForm && (
        <HospitalForm
          hospital={openForm.hospital}
          onClose={() => setOpenForm(null)}
          onCreated={id => pushParams({ hospitalId: id })}
        />
      )}
    </QueuePage>
  );
}
