import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AgendaDay, Job } from '../../../api/generated';
import { Icon, Pill, Row, Stack, Text, Touchable } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors, radii, spacing, useTheme } from '../../../theme';
import { formatDetails, joinDetails } from '../../../utils/text';
import { SERVICE_ICONS } from '../../Booking/useBookingText';
import { isCompleted } from '../useJobText';

function AgendaJob({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormat();
  const { isNarrow } = useTheme();
  const isDone = isCompleted(job);
  const service = t(`codes.service.${job.service}`);
  const detail = isDone ? t('codes.bookingStatus.completed') : job.elder?.name;

  return (
    <Touchable
      onPress={() => navigation.navigate('Job', { bookingId: job.id })}
      style={[styles.job, isDone && styles.completedJob]}
    >
      {!isNarrow && <Icon name={isDone ? 'check' : SERVICE_ICONS[job.service]} />}
      <View style={styles.fill}>
        <Text weight="semibold" color="primary" maxScale={1.6}>
          {formatTimeRange(job.startsAt, job.endsAt)}
        </Text>
        <Text variant="caption">{formatDetails([service, detail], isNarrow)}</Text>
      </View>
    </Touchable>
  );
}

export function AgendaRow({ day: { date, availability, jobs } }: { day: AgendaDay }): ReactElement {
  const { t } = useTranslation();
  const { today, formatDay, formatFullDate } = useFormat();
  const [weekday, dayOfMonth] = formatDay(date).split(' ');
  const { isStacked } = useTheme();
  const dateColor = date === today ? 'inverse' : 'text';

  return (
    <Row style={styles.row}>
      <View
        accessible
        role="heading"
        aria-label={joinDetails(date === today && t('common.time.today'), formatFullDate(date))}
        style={[styles.date, isStacked && styles.wideDate, date === today && styles.today]}
      >
        <Text variant="caption" color={dateColor} maxScale={1.3}>
          {weekday}
        </Text>
        <Text variant="section" color={dateColor} maxScale={1.3} style={styles.dayOfMonth}>
          {dayOfMonth}
        </Text>
      </View>
      <Stack gap="sm" style={styles.fill}>
        {availability === 'time_off' && (
          <Pill icon="sun" tone="warning" label={t('carer.week.time_off')} />
        )}
        {jobs.map(job => (
          <AgendaJob key={job.id} job={job} />
        ))}
        {jobs.length === 0 && availability === 'day_off' && (
          <Pill icon="moon" tone="neutral" label={t('carer.week.day_off')} />
        )}
        {jobs.length === 0 && availability === 'working' && (
          <Text variant="caption" color="secondary">
            {t(date > today ? 'carer.week.working' : 'carer.week.noJobs')}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  fill: { flex: 1 },
  date: { minWidth: 52, alignItems: 'center', paddingTop: 2, borderRadius: radii.field },
  wideDate: { minWidth: 64, alignSelf: 'flex-start' },
  today: { backgroundColor: colors.primary },
  dayOfMonth: { marginTop: -spacing.sm },
  job: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  completedJob: { backgroundColor: colors.muted },
});
