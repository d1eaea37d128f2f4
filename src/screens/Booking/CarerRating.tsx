import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CarerProfile } from '../../api/generated';
import { AverageRating, Pill } from '../../components';

interface CarerRatingProps {
  carer: Pick<CarerProfile, 'ratingAverage' | 'ratingCount'>;
  hasCount?: boolean;
}

/** The average rating, or "New" for a carer without reviews. */
export function CarerRating({ carer, hasCount = true }: CarerRatingProps): ReactElement {
  const { t } = useTranslation();
  return carer.ratingCount === 0 ? (
    <Pill tone="teal" label={t('booking.newCarer')} />
  ) : (
    <View
      accessible
      role="img"
      aria-label={t('booking.carer.averageRating', {
        rating: carer.ratingAverage.toFixed(1),
        reviewCount: carer.ratingCount,
      })}
    >
      <AverageRating
        rating={carer.ratingAverage}
        reviewCount={hasCount ? carer.ratingCount : undefined}
      />
    </View>
  );
}
