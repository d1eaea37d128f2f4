import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '../../../api/generated';
import { Card, Divider, KeyValueRow, Stack } from '../../../components';
import { formatBaht } from '../../../utils/text';

export function PriceCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { price, adjustment, payments } = booking;

  return (
    <Card title={t('booking.price.title')}>
      <Stack gap="sm">
        {adjustment !== 0 && (
          <>
            <KeyValueRow label={t('booking.price.care')} value={formatBaht(price)} />
            <KeyValueRow label={t('booking.price.adjustment')} value={formatBaht(adjustment)} />
          </>
        )}
        <KeyValueRow
          isEmphasized
          label={t('booking.price.total')}
          value={formatBaht(price + adjustment)}
        />
        <Divider />
        {(['deposit', 'balance'] as const).map(part => {
          const label = t(`codes.paymentPart.${part}`);
          const isPaid = payments.some(
            payment => payment.part === part && payment.status === 'approved',
          );
          return (
            <KeyValueRow
              key={part}
              label={isPaid ? t('booking.price.paid', { part: label }) : label}
              value={formatBaht(booking[part])}
            />
          );
        })}
      </Stack>
    </Card>
  );
}
