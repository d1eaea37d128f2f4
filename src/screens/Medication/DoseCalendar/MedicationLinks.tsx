import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListDoseRemindersQuery } from '../../../api/generated';
import { ListGroup, ListRow } from '../../../components';

export function MedicationLinks({ elderId }: { elderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The reminder sync keeps this read current for the whole session.
  const { currentData } = useListDoseRemindersQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const reminders = currentData?.items.find(item => item.elderId === elderId);

  return (
    <ListGroup>
      <ListRow
        icon="list"
        title={t('medication.list.title')}
        subtitle={t('medication.list.description')}
        onPress={() => navigation.navigate('MedicationList', { elderId })}
      />
      <ListRow
        icon="clipboard"
        tone="teal"
        title={t('medication.summary.title')}
        subtitle={t('medication.summary.description')}
        onPress={() => navigation.navigate('DoctorSummary', { elderId })}
      />
      <ListRow
        icon="bell"
        tone="violet"
        title={t('medication.reminders.title')}
        subtitle={reminders && t(`medication.reminders.${reminders.isEnabled ? 'on' : 'off'}`)}
        onPress={() => navigation.navigate('DoseReminders')}
      />
    </ListGroup>
  );
}
