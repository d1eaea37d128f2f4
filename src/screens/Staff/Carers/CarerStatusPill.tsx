import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarerStatus, StaffCarerSummary } from '../../../api/generated';
import { Pill } from '../../../components';
import type { Tone } from '../../../theme';

const STATUS_TONES: Record<CarerStatus, Tone> = {
  pending: 'warning',
  verified: 'success',
  rejected: 'neutral',
  suspended: 'danger',
};

/** For a verified nurse, a licence that is about to end or has ended replaces the status. */
export function CarerStatusPill({ carer }: { carer: StaffCarerSummary }): ReactElement {
  const { t } = useTranslation();
  const { status, licenseState } = carer;

  if (status === 'verified' && (licenseState === 'expiring' || licenseState === 'expired')) {
    return (
      <Pill
        label={t(`staff.carers.licenseStates.${licenseState}`)}
        tone={licenseState === 'expired' ? 'danger' : 'warning'}
      />
    );
  }
  return <Pill label={t(`staff.carers.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
