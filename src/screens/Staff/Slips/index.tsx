import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated';
import type { QueuedSlip } from '../../../api/generated';
import { EmptyState, Pill } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useServerNow } from '../../../hooks/useServerNow';
import type { StaffScreenProps } from '../../../navigation/staffRoutes/types';
import { formatBaht, joinDetails } from '../../../utils/text';
import { HOUR_MS, MINUTE_MS } from '../../../utils/thaiTime';
import { QueuePage, usePushParams } from '../components';
import { SlipReviewPanel } from './SlipReviewPanel';
import { useQueueSelection } from './useQueueSelection';

const URGENT_WINDOW_MS = 12 * HOUR_MS;

export function SlipsPage({ route, navigation }: StaffScreenProps<'Slips'>): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDay, formatDay } = useFormat();
  const now = useServerNow();
  const pushParams = usePushParams<{ slipId: string }>();
  const query = usePagedQuery(api.endpoints.listSlipQueue, {});
  const slipId = route.params?.slipId;
  const { remainingItems, completeSelected } = useQueueSelection(query.items, slipId, id =>
    navigation.setParams({ slipId: id }),
  );

  function renderUrgency({ part, booking: { startsAt } }: QueuedSlip): ReactElement | string {
    const remainingMs = Date.parse(startsAt) - now.getTime();
    if (part === 'balance') {
      return t('staffPayments.slips.doneOn', { day: formatDay(startsAt) });
    }
    if (remainingMs >= URGENT_WINDOW_MS) {
      return formatRelativeDay(startsAt);
    }
    if (remainingMs < MINUTE_MS) {
      return <Pill tone="danger" label={t('staffPayments.slips.pastStart')} />;
    }
    const unitMs = remainingMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
    const duration = formatDuration(remainingMs - (remainingMs % unitMs));
    return <Pill tone="warning" label={t('staffPayments.slips.startsIn', { duration })} />;
  }

  return (
    <QueuePage
      title={t('staffPayments.slips.title')}
      subtitle={t('staffPayments.slips.subtitle')}
      query={{ ...query, items: remainingItems }}
      getKey={slip => slip.id}
      selectedId={slipId}
      onSelect={id => pushParams({ slipId: id })}
      renderRecord={slip => ({
        title: slip.booking.reference,
        value: formatBaht(slip.amount),
        subtitle: joinDetails(t(`codes.paymentPart.${slip.part}`), slip.booking.elderName),
        status: renderUrgency(slip),
      })}
      empty={
        <EmptyState
          illustration="done"
          title={t('staffPayments.slips.emptyTitle')}
          message={t('staffPayments.slips.emptyMessage')}
        />
      }
    >
      {slipId && (
        <SlipReviewPanel
          key={slipId}
          slipId={slipId}
          onDone={completeSelected}
          onOpenSlip={id => pushParams({ slipId: id })}
        />
      )}
    </QueuePage>
  );
}
