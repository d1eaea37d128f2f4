import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarerAccount } from '../../../api/generated';
import { Card, Divider, KeyValue, Pill, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { CarerProfileSummary } from '../../Booking/CarerProfileSummary';

export function AccountCard({ account }: { account: CarerAccount }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { status, province, radiusKm, licenseExpiresOn } = account;
  const badge =
    status === 'verified' ? undefined : (
      <Pill tone="warning" icon="clock" label={t(`codes.carerStatus.${status}`)} />
    );

  return (
    <Card>
      <CarerProfileSummary carer={account} badge={badge} />
      <Divider />
      <KeyValue
        label={t('carer.profile.area')}
        value={t('carer.profile.radius', { province: t(`codes.province.${province}`), radiusKm })}
      />
      {licenseExpiresOn && (
        <KeyValue label={t('carer.profile.licenseExpiry')} value={formatDate(licenseExpiresOn)} />
      )}
      <Text variant="caption" color="secondary">
        {t('carer.profile.changeHint')}
      </Text>
    </Card>
  );
}
