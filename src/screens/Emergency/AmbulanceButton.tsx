import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useDialPhone } from '../../hooks/useDialPhone';

const AMBULANCE_PHONE = '1669';

/** `dangerTinted` is for a screen that is not about an emergency, so its label gives the context. */
export function AmbulanceButton({ variant }: { variant: 'danger' | 'dangerTinted' }): ReactElement {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  return (
    <Button
      label={t(variant === 'danger' ? 'emergency.call' : 'emergency.callIfUrgent')}
      icon="phone-call"
      variant={variant}
      onPress={() => dialPhone(AMBULANCE_PHONE)}
    />
  );
}
