import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, StatusDisc } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { BookingLoader } from '../BookingLoader';
import { ReviewCard } from '../ReviewCard';
import { ReviewForm } from './ReviewForm';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const title = t('booking.review.title');

  return (
    <BookingLoader bookingId={route.params.bookingId} title={title}>
      {booking =>
        booking.actions.canReview && booking.carer ? (
          <ReviewForm booking={booking} carer={booking.carer} onDone={navigation.goBack} />
        ) : (
          <Screen
            title={title}
            footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
          >
            {booking.review ? (
              <>
                <StatusDisc
                  icon="check"
                  tone="success"
                  title={t('booking.review.exists')}
                  message={t('booking.review.existsMessage')}
                />
                <ReviewCard review={booking.review} />
              </>
            ) : (
              <StatusDisc
                icon="clock"
                tone="primary"
                title={t('booking.review.notYet')}
                message={t('booking.errors.review_not_allowed')}
              />
            )}
          </Screen>
        )
      }
    </BookingLoader>
  );
}
