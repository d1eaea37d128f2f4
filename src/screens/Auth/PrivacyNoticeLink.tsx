import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import type { AuthParams } from '../../navigation/types';

export function PrivacyNoticeLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<AuthParams>>();
  return (
    <Button
      label={t('privacy.notice.title')}
      icon="shield"
      variant="text"
      size="compact"
      onPress={() => navigation.navigate('PrivacyNotice')}
    />
  );
}
