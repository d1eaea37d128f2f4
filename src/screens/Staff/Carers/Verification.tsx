import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useRejectCarerMutation,
  useSuspendCarerMutation,
  type StaffCarer,
} from '../../../api/generated';
import { Button, IconTile, Row, Stack } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { Tone } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { DetailSection, ReasonDialog, TableCell } from '../components';
import { ChecksForm } from './ChecksForm';
import { useCarerFacts } from './useCarerFacts';

const LICENSE_TONES = {
  missing: 'neutral',
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
} as const;

function CheckRow({
  title,
  detail,
  tone,
}: {
  title: string;
  detail: string;
  tone: Tone;
}): ReactElement {
  const problemIcon = tone === 'neutral' ? 'minus' : 'alert-triangle';
  return (
    <Row>
      <IconTile icon={tone === 'success' ? 'check' : problemIcon} tone={tone} size={36} />
      <TableCell title={title} detail={detail} />
    </Row>
  );
}

export function Verification({ carer }: { carer: StaffCarer }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeCheck } = useCarerFacts();
  const [rejectCarer] = useRejectCarerMutation();
  const [suspendCarer] = useSuspendCarerMutation();
  const [dialog, setDialog] = useState<'checks' | 'reject' | 'suspend' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const { licenseState, licenseExpiresOn } = carer;
  const canVerify = carer.actions.includes('verify');

  return (
    <DetailSection title={t('staff.carers.verification')}>
      <Stack gap="sm">
        {(['identityCheckedAt', 'backgroundCheckedAt'] as const).map(field => (
          <CheckRow
            key={field}
            title={t(`staff.carers.checks.${field}`)}
            detail={describeCheck(carer[field])}
            tone={carer[field] ? 'success' : 'neutral'}
          />
        ))}
        {licenseState && (
          <CheckRow
            title={t('staff.carers.license')}
            tone={LICENSE_TONES[licenseState]}
            detail={
              joinDetails(
                carer.licenseNumber,
                licenseExpiresOn &&
                  t(
                    licenseState === 'expired'
                      ? 'staff.carers.expiredOn'
                      : 'staff.carers.expiresOn',
                    { date: formatDate(licenseExpiresOn) },
                  ),
              ) || t('staff.carers.notRecorded')
            }
          />
        )}
      </Stack>
      <Row gap="sm" isWrapping>
        <Button
          label={t(canVerify ? 'staff.carers.review' : 'staff.carers.updateChecks')}
          icon="shield"
          variant={canVerify ? 'primary' : 'tinted'}
          size="compact"
          onPress={() => setDialog('checks')}
        />
        {carer.actions
          .filter(action => action !== 'verify')
          .map(action => (
            <Button
              key={action}
              label={t(`staff.carers.${action}.submit`)}
              variant="dangerTinted"
              size="compact"
              onPress={() => setDialog(action)}
            />
          ))}
      </Row>
      {dialog === 'checks' && <ChecksForm carer={carer} onClose={closeDialog} />}
      {(dialog === 'reject' || dialog === 'suspend') && (
        <ReasonDialog
          title={t(`staff.carers.${dialog}.title`, { name: carer.displayName })}
          message={t(`staff.carers.${dialog}.message`)}
          submitLabel={t(`staff.carers.${dialog}.submit`)}
          successMessage={t(`staff.carers.${dialog}.done`)}
          send={body =>
            (dialog === 'reject' ? rejectCarer : suspendCarer)({ carerId: carer.id, body })
          }
          onClose={closeDialog}
        />
      )}
    </DetailSection>
  );
}
