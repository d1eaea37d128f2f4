import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  useDirectBookingMutation,
  type CarerMatch,
  type StaffBooking,
} from '../../../api/generated';
import {
  Avatar,
  BottomSheet,
  Button,
  EmptyState,
  ErrorNotice,
  PagedList,
  Pill,
  Row,
  Text,
  useToast,
} from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { joinDetails } from '../../../utils/text';
import { TableCell } from '../components';

interface DirectDialogProps {
  booking: StaffBooking;
  onClose: () => void;
}

export function DirectDialog({ booking, onClose }: DirectDialogProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const query = usePagedQuery(api.endpoints.listEligibleCarers, { bookingId: booking.id });
  const [directBooking, { isLoading, error, originalArgs }] = useDirectBookingMutation();

  async function sendOffer({ id, name }: CarerMatch): Promise<void> {
    const result = await directBooking({ bookingId: booking.id, body: { carerId: id } });
    if (!result.error) {
      toast.showSuccess(t('staff.bookings.direct.done', { name }));
      onClose();
    }
  }

  function renderCarer(carer: CarerMatch): ReactElement {
    const hasOpenOffer = booking.offers.some(
      offer => offer.carer.id === carer.id && offer.status === 'open',
    );
    return (
      <Row>
        <Avatar name={carer.name} photoFileId={carer.photoFileId} size={48} />
        <TableCell
          title={carer.name}
          detail={joinDetails(
            carer.ratingCount > 0
              ? t('staff.carers.ratingValue', {
                  rating: carer.ratingAverage.toFixed(1),
                  count: carer.ratingCount,
                })
              : t('staff.carers.unrated'),
            carer.distanceKm !== null && t('staff.kilometres', { distance: carer.distanceKm }),
          )}
        />
        {hasOpenOffer ? (
          <Pill label={t('staff.bookings.direct.offered')} icon="clock" tone="neutral" />
        ) : (
          <Button
            label={t('staff.bookings.direct.submit')}
            accessibilityLabel={t('staff.bookings.direct.submitTo', { name: carer.name })}
            variant="tinted"
            size="compact"
            isLoading={isLoading && originalArgs?.body.carerId === carer.id}
            onPress={() => sendOffer(carer)}
          />
        )}
      </Row>
    );
  }

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('staff.bookings.direct.open')}
      footer={<ErrorNotice error={error} />}
      onClose={onClose}
    >
      <PagedList
        query={query}
        getKey={carer => carer.id}
        renderItem={renderCarer}
        header={<Text color="secondary">{t('staff.bookings.direct.message')}</Text>}
        empty={
          <EmptyState
            illustration="search"
            title={t('staff.bookings.direct.emptyTitle')}
            message={t('staff.bookings.direct.emptyMessage')}
          />
        }
      />
    </BottomSheet>
  );
}
