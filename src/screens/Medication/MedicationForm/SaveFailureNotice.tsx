import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/errors';
import { Notice } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { SaveFailure } from './useSaveMedication';

interface SaveFailureNoticeProps {
  elderId: string;
  failure: SaveFailure;
  onReload?: () => void;
}

export function SaveFailureNotice({
  elderId,
  failure,
  onReload,
}: SaveFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();

  function getAction(): { label: string; onPress: () => void } | undefined {
    switch (getErrorCode(failure.error)) {
      case 'medication_changed':
        return onReload && { label: t('medication.form.loadLatest'), onPress: onReload };
      case 'medication_consent_required':
        return {
          label: t('medication.form.openProfile'),
          onPress: () => navigation.navigate('EditElder', { elderId, section: 'health' }),
        };
      default:
        return undefined;
    }
  }

  return (
    <Notice
      isAlert
      tone="danger"
      title={failure.status === 'photoFailed' ? t('medication.form.photoNotSaved') : undefined}
      message={getErrorMessage(failure.error)}
      action={getAction()}
    />
  );
}
