import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';

export function NoMedicationsState({ elderId }: { elderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="medicine"
      title={t('medication.calendar.emptyTitle')}
      message={t('medication.calendar.emptyMessage')}
    >
      <Button
        label={t('medication.add')}
        icon="plus"
        requiresConnection
        onPress={() => navigation.navigate('MedicationForm', { elderId })}
      />
    </EmptyState>
  );
}
