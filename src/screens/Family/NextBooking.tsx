import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSummary } from '../../api/generated';
import { HeroCard, Stack, Text } from '../../components';
import { useTheme } from '../../theme';
import { NextJobCard } from '../Booking/NextJobCard';

interface NextBookingProps {
  booking: BookingSummary | null;
}

export function NextBooking({ booking }: NextBookingProps): ReactElement {
  const { t } = useTranslation();
  const { isElder } = useTheme();
  if (booking) {
    return <NextJobCard booking={booking} />;
  }
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="header" role="heading" color="inverse">
          {t('home.noBooking.title')}
        </Text>
        {!isElder && <Text color="inverse">{t('home.noBooking.message')}</Text>}
      </Stack>
    </HeroCard>
  );
}
