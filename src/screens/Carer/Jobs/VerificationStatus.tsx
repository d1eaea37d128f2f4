import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarerAccount } from '../../../api/generated';
import { Button, Card, KeyValue, ListGroup, ListRow, Pill, StatusDisc } from '../../../components';
import { useDialPhone } from '../../../hooks/useDialPhone';
import { NotificationPermissionBanner } from '../../Notifications/NotificationPermissionBanner';

const DISCS = {
  pending: { icon: 'clock', tone: 'primary' },
  rejected: { icon: 'x', tone: 'danger' },
  suspended: { icon: 'pause', tone: 'warning' },
} as const;

interface VerificationStatusProps {
  account: CarerAccount;
  status: keyof typeof DISCS;
}

export function VerificationStatus({ account, status }: VerificationStatusProps): ReactElement {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  const licenseCheck = {
    name: 'license',
    icon: 'award',
    isPassed: account.licenseExpiresOn !== null,
  } as const;
  const checks = [
    { name: 'identity', icon: 'user-check', isPassed: account.isIdentityChecked },
    { name: 'background', icon: 'shield', isPassed: account.isBackgroundChecked },
    ...(account.kind === 'nurse' ? [licenseCheck] : []),
  ] as const;

  return (
    <>
      <Card>
        <StatusDisc
          {...DISCS[status]}
          title={t(`carer.status.${status}Title`)}
          message={t(`carer.status.${status}Message`)}
        />
      </Card>
      {account.statusReason ? (
        <Card>
          <KeyValue label={t('carer.status.reason')} value={account.statusReason} />
        </Card>
      ) : null}
      {status === 'pending' && (
        <ListGroup>
          {checks.map(({ name, icon, isPassed }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`carer.status.${name}`)}
              trailing={
                <Pill
                  label={t(isPassed ? 'carer.status.passed' : 'carer.status.waiting')}
                  tone={isPassed ? 'success' : 'neutral'}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {/* A read that version 1.0.0 stored has no `supportPhone`. */}
      {account.supportPhone ? (
        <Button
          label={t('carer.status.callStaff')}
          icon="phone"
          variant={status === 'pending' ? 'secondary' : 'primary'}
          onPress={() => dialPhone(account.supportPhone)}
        />
      ) : null}
      <NotificationPermissionBanner />
    </>
  );
}
