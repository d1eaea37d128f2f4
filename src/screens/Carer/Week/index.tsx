import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetAvailabilityQuery, useListAgendaDaysQuery } from '../../../api/generated';
import {
  Button,
  IconButton,
  ListGroup,
  QueryView,
  Row,
  Screen,
  Skeleton,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { addDays } from '../../../utils/thaiTime';
import { AgendaRow } from './AgendaRow';
import { AvailabilityGroup } from './AvailabilityGroup';

const DAY_COUNT = 7;

/** The agenda starts today, not on Monday, so that a Sunday still shows the days ahead. */
export function WeekScreen(): ReactElement {
  const { t } = useTranslation();
  const { today, formatShortDate } = useFormat();
  const [weekOffset, setWeekOffset] = useState(0);
  const startDate = addDays(today, weekOffset * DAY_COUNT);
  const agenda = useListAgendaDaysQuery({ startDate, dayCount: DAY_COUNT });
  const availability = useGetAvailabilityQuery();
  const jobCount = agenda.currentData?.items.flatMap(day => day.jobs).length;

  return (
    <Screen
      title={t('carer.week.title')}
      query={{ ...agenda, refetch: () => Promise.all([agenda.refetch(), availability.refetch()]) }}
    >
      <Row gap="sm">
        <IconButton
          icon="chevron-left"
          label={t('carer.week.previous')}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
        <View style={styles.period}>
          <Text weight="semibold" align="center" role="heading" aria-live="polite" maxScale={1.5}>
            {`${formatShortDate(startDate)} – ${formatShortDate(addDays(startDate, DAY_COUNT - 1))}`}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {jobCount === undefined ? ' ' : t('carer.week.jobCount', { count: jobCount })}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('carer.week.next')}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
      </Row>
      <QueryView query={agenda} skeleton={<Skeleton cardCount={5} />}>
        {({ items }) => (
          <ListGroup>
            {items.map(day => (
              <AgendaRow key={day.date} day={day} />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {weekOffset !== 0 && (
        <Button label={t('carer.week.today')} variant="text" onPress={() => setWeekOffset(0)} />
      )}
      {(availability.currentData || agenda.currentData) && (
        <QueryView
          query={availability}
          errorTitle={t('carer.week.availabilityLoadFailed')}
          skeleton={<Skeleton cardCount={1} />}
        >
          {data => <AvailabilityGroup availability={data} />}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { flex: 1 },
});
