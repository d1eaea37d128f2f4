import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useDialPhone } from '../../hooks/useDialPhone';

const AMBULANCE_PHONE = '1669';

interface AmbulanceButtonProps {
  /** On any other screen the button is tinted, and its label says when to call. */
  isEmergencyScreen?: boolean;
}

export function AmbulanceButton({ isEmergencyScreen = false }: AmbulanceButtonProps): ReactElement {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  return (
    <Button
      label={t(isEmergencyScreen ? 'emergency.call' : 'emergency.callIfUrgent')}
      icon="phone-call"
      variant={isEmergencyScreen ? 'danger' : 'dangerTinted'}
      onPress={() => dialPhone(AMBULANCE_PHONE)}
    />
  );
}
