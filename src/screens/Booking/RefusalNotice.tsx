import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError } from '../../api/errors';
import { Notice } from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface RefusalNoticeProps {
  error: unknown;
  /** The way forward, unless the error names an overlapping booking to open. */
  action?: ComponentProps<typeof Notice>['action'];
}

/** Says why the server refused a time. Renders nothing without an `error`. */
export function RefusalNotice({ error, action }: RefusalNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }

  const bookingId = getApiError(error)?.details?.bookingId;
  const overlapAction = {
    label: t('booking.wizard.schedule.viewExisting'),
    onPress: () => navigation.dispatch(StackActions.push('BookingDetail', { bookingId })),
  };
  return (
    <Notice
      tone="danger"
      isAlert
      message={getErrorMessage(error)}
      action={bookingId ? overlapAction : action}
    />
  );
}
