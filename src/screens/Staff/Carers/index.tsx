import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type StaffCarer } from '../../../api/generated';
import { Avatar, Button, EmptyState } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { StaffScreenProps } from '../../../navigation/staffRoutes/types';
import { joinDetails } from '../../../utils/text';
import { DetailPlaceholder, QueueFilters, QueuePage, usePushParams } from '../components';
import { CarerDetail } from './CarerDetail';
import { CarerForm } from './CarerForm';
import { CarerStatusPill } from './CarerStatusPill';

export function CarersPage({ route, navigation }: StaffScreenProps<'Carers'>): ReactElement {
  const { t } = useTranslation();
  const { carerId, search, status } = route.params ?? {};
  const pushParams = usePushParams<{ carerId: string }>();
  const statusOptions = useCodeOptions('carerStatus').map(({ value }) => ({
    value,
    label: t(`staff.carers.statuses.${value}`),
  }));
  const query = usePagedQuery(api.endpoints.listStaffCarers, {
    search: useDebouncedValue(search),
    status,
    limit: 50,
  });
  const [openForm, setOpenForm] = useState<{ carer?: StaffCarer } | null>(null);

  return (
    <QueuePage
      title={t('staff.sidebar.pages.Carers')}
      subtitle={t('staff.carers.subtitle')}
      action={
        <Button
          label={t('staff.add')}
          accessibilityLabel={t('staff.carers.add')}
          icon="plus"
          size="compact"
          onPress={() => setOpenForm({})}
        />
      }
      filters={
        <QueueFilters
          searchLabel={t('staff.carers.search')}
          search={search}
          status={status}
          statusOptions={statusOptions}
          onChange={navigation.setParams}
        />
      }
      query={query}
      getKey={carer => carer.id}
      selectedId={carerId}
      onSelect={id => pushParams({ carerId: id })}
      renderRecord={carer => ({
        title: carer.displayName,
        subtitle: joinDetails(
          t(`codes.carerKind.${carer.kind}`),
          t(`codes.province.${carer.province}`),
        ),
        leading: <Avatar name={carer.displayName} photoFileId={carer.photoFileId} size={44} />,
        status: <CarerStatusPill carer={carer} />,
      })}
      empty={
        <EmptyState
          illustration="search"
          title={t('staff.carers.emptyTitle')}
          message={t('staff.carers.emptyMessage')}
        />
      }
      placeholder={<DetailPlaceholder illustration="document" title={t('staff.carers.choose')} />}
    >
      {carerId ? (
        <CarerDetail key={carerId} carerId={carerId} onEdit={carer => setOpenForm({ carer })} />
      ) : null}
      {openForm && (
        <CarerForm
          carer={openForm.carer}
          onClose={() => setOpenForm(null)}
          onCreated={id => pushParams({ carerId: id })}
        />
      )}
    </QueuePage>
  );
}
