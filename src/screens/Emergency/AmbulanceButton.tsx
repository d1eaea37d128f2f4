import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useDialPhone } from '../../hooks/useDialPhone';

const AMBULANCE_PHONE = '1669';

export function AmbulanceButton({ variant }: { variant: 'danger' | 'dangerTinted' }): ReactElement {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  return (
    <Button
      label={t('emergency.call')}
      icon="phone-call"
      variant={variant}
      onPress={() => dialPhone(AMBULANCE_PHONE)}
    />
  );
}
