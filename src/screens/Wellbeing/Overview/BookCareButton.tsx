import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';

export function BookCareButton({ elderId }: { elderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('report.wellbeing.book')}
      icon="plus"
      requiresConnection
      onPress={() => navigation.navigate('NewBooking', { elderId })}
    />
  );
}
