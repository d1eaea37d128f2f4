import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated';
import { EmptyState, Pill, SegmentedControl } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { StaffScreenProps } from '../../../navigation/staffRoutes/types';
import { formatBaht } from '../../../utils/text';
import { REFUND_STATUS_STYLES } from '../../Payment/statusStyles';
import { QueuePage, usePushParams } from '../components';
import { useQueueSelection } from '../Slips/useQueueSelection';
import { RefundPanel } from './RefundPanel';

const STATES = ['open', 'settled'] as const;

export function RefundsPage(props: StaffScreenProps<'Refunds'>): ReactElement {
  const state = props.route.params?.state === 'settled' ? 'settled' : 'open';
  return <RefundQueue key={state} state={state} {...props} />;
}

function RefundQueue({
  state,
  route,
  navigation,
}: StaffScreenProps<'Refunds'> & { state: (typeof STATES)[number] }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const pushParams = usePushParams<NonNullable<typeof route.params>>();
  const query = usePagedQuery(api.endpoints.listRefundCases, { state });
  const refundId = route.params?.refundId;
  const { remainingItems, completeSelected } = useQueueSelection(query.items, refundId, id =>
    navigation.setParams({ refundId: id }),
  );

  return (
    <QueuePage
      title={t('staffPayments.refunds.title')}
      subtitle={t(`staffPayments.refunds.subtitle.${state}`)}
      filters={
        <SegmentedControl
          label={t('staffPayments.refunds.filter')}
          options={STATES.map(value => ({
            value,
            label: t(`staffPayments.refunds.state.${value}`),
          }))}
          value={state}
          onChange={value => pushParams({ state: value, refundId: undefined })}
        />
      }
      query={{ ...query, items: remainingItems }}
      getKey={refund => refund.id}
      selectedId={refundId}
      onSelect={id => pushParams({ refundId: id })}
      renderRecord={({ booking, status, amount, depositAmount, createdAt }) => ({
        title: booking.reference,
        value: formatBaht(amount ?? depositAmount),
        subtitle: booking.elderName,
        status:
          status === 'open' ? (
            formatRelativeDay(createdAt)
          ) : (
            <Pill
              tone={REFUND_STATUS_STYLES[status].tone}
              label={t(`codes.refundStatus.${status}`)}
            />
          ),
      })}
      empty={
        <EmptyState
          illustration={state === 'open' ? 'done' : 'document'}
          title={t(`staffPayments.refunds.emptyTitle.${state}`)}
          message={t('staffPayments.refunds.emptyMessage')}
        />
      }
    >
      {refundId && <RefundPanel key={refundId} refundId={refundId} onSettled={completeSelected} />}
    </QueuePage>
  );
}
