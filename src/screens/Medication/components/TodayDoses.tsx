import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader, Stack } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { DayDoseList, type DayDosesProps } from './DayDoseList';
import { isDoseTaken } from './doses';
import { useDoseRefresh } from './useDoseRefresh';
import { useDoseSheet } from './useDoseSheet';

/** The doses section of the relative's home. A stored copy from an earlier day shows that day. */
export function TodayDoses({ elderId, dayDoses }: DayDosesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, formatRelativeDay } = useFormat();
  const { date, doses, refreshAt } = dayDoses;
  const takenCount = doses.filter(isDoseTaken).length;
  const { openDose, sheet } = useDoseSheet(elderId, dayDoses);
  useDoseRefresh(refreshAt);

  return (
    <Stack gap="sm">
      <SectionHeader
        title={date < today ? formatRelativeDay(date) : t('medication.today.title')}
        detail={
          doses.length > 0
            ? t('medication.today.progress', { takenCount, doseCount: doses.length })
            : undefined
        }
      />
      {doses.length > 0 ? (
        <DayDoseList dayDoses={dayDoses} onOpenDose={openDose} />
      ) : (
        <ListGroup>
          <ListRow
            icon="pill"
            title={t('medication.today.empty')}
            subtitle={t('medication.today.emptyHint')}
            onPress={() => navigation.navigate('MedicationForm', { elderId })}
          />
        </ListGroup>
      )}
      {sheet}
    </Stack>
  );
}
