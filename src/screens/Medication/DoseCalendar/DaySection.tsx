import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListDayDosesQuery, type DayDoses } from '../../../api/generated';
import { ListGroup, ListRow, QueryView, SectionHeader, Skeleton, Stack } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { DayDoseList } from '../components/DayDoseList';
import { useDoseRefresh } from '../components/useDoseRefresh';
import { useDoseSheet } from '../components/useDoseSheet';

interface DaySectionProps {
  elderId: string;
  date: string;
  /** Comes with the month, so only another day needs a request. */
  todayDoses: DayDoses;
  onShowToday?: () => void;
}

export function DaySection({
  elderId,
  date,
  todayDoses,
  onShowToday,
}: DaySectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatRelativeDay } = useFormat();
  const { isStacked } = useTheme();
  const isIncluded = date === todayDoses.date;
  const query = useListDayDosesQuery({ elderId, date }, { skip: isIncluded });
  const dayQuery = isIncluded ? { ...query, error: undefined, currentData: todayDoses } : query;
  const { openDose, sheet } = useDoseSheet(elderId, dayQuery.currentData);
  const relativeDay = formatRelativeDay(date);
  useDoseRefresh(query.currentData?.refreshAt);

  return (
    <Stack gap="sm">
      <SectionHeader
        title={
          isStacked || relativeDay === formatDay(date)
            ? relativeDay
            : joinDetails(relativeDay, formatDay(date))
        }
        action={
          onShowToday && { label: t('medication.calendar.backToToday'), onPress: onShowToday }
        }
      />
      <QueryView
        query={dayQuery}
        errorTitle={t('medication.dose.loadFailed')}
        skeleton={<Skeleton cardCount={2} />}
        isEmpty={({ doses }) => doses.length === 0}
        empty={
          <ListGroup>
            <ListRow icon="sun" tone="neutral" title={t('medication.calendar.emptyDay')} />
          </ListGroup>
        }
      >
        {dayDoses => <DayDoseList dayDoses={dayDoses} onOpenDose={openDose} />}
      </QueryView>
      {sheet}
    </Stack>
  );
}
