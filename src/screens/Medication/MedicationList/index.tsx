import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMedicationsQuery, type Medication } from '../../../api/generated';
import { Button, QueryView, Screen, SectionHeader, Stack } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { NoMedicationsState } from '../components/NoMedicationsState';
import { useElderName } from '../components/useElderName';
import { MedicationCard } from './MedicationCard';

export function MedicationListScreen({
  route,
  navigation,
}: ScreenProps<'MedicationList'>): ReactElement {
  const { t } = useTranslation();
  const { elderId } = route.params;
  const query = useListMedicationsQuery({ elderId });

  function renderSection(title: string, medications: Medication[]): ReactElement | null {
    return medications.length === 0 ? null : (
      <Stack>
        <SectionHeader title={title} />
        {medications.map(medication => (
          <MedicationCard
            key={medication.id}
            medication={medication}
            onPress={() =>
              navigation.navigate('MedicationForm', { elderId, medicationId: medication.id })
            }
          />
        ))}
      </Stack>
    );
  }

  return (
    <Screen
      title={t('medication.list.title')}
      subtitle={useElderName(elderId)}
      query={query}
      footer={
        Boolean(query.currentData?.items.length) && (
          <Button
            label={t('medication.add')}
            icon="plus"
            requiresConnection
            onPress={() => navigation.navigate('MedicationForm', { elderId })}
          />
        )
      }
    >
      <QueryView
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={<NoMedicationsState elderId={elderId} />}
      >
        {({ items }) => (
          <>
            {renderSection(
              t('medication.list.current'),
              items.filter(item => item.status !== 'ended'),
            )}
            {renderSection(
              t('medication.list.ended'),
              items.filter(item => item.status === 'ended'),
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
