import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetJobQuery, type Job } from '../../../api/generated';
import {
  HeroCard,
  HeroPill,
  Icon,
  Row,
  SegmentedProgress,
  Text,
  Touchable,
} from '../../../components';
import { useBackgroundRead } from '../../../hooks/useBackgroundRead';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../theme';
import { EmergencyCardPrefetch } from '../../Emergency/EmergencyCardPrefetch';
import { useJobText } from '../useJobText';

/** Also stores the job and its emergency card, so that both open without a signal. */
export function NextJobHero({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { formatAppointment, formatServiceTime, getJobBadge } = useJobText();
  useGetJobQuery({ bookingId: job.id }, useBackgroundRead());
  const { currentStep } = job;
  const isOnSchedule = job.status === 'confirmed' && !job.isLate;
  const statusLabel = isOnSchedule ? t('carer.jobs.next') : getJobBadge(job).label;

  return (
    <Touchable
      accessibilityHint={t('carer.jobs.open')}
      onPress={() => navigation.navigate('Job', { bookingId: job.id })}
    >
      {job.elder && <EmergencyCardPrefetch elderId={job.elder.id} />}
      <HeroCard>
        <Row style={styles.pillRow}>
          <HeroPill isLive={job.status === 'in_progress'} label={statusLabel} />
          <Icon name="chevron-right" size={22} color={colors.inverse} />
        </Row>
        <View>
          <Text variant="title" color="inverse">
            {currentStep ? t(`codes.step.${currentStep}`) : formatDateTime(job.startsAt)}
          </Text>
          {job.elder && (
            <Text weight="semibold" color="inverse">
              {job.elder.name}
            </Text>
          )}
          <Text variant="caption" color="inverse">
            {formatAppointment({ ...job, department: null }) || formatServiceTime(job)}
          </Text>
        </View>
        {currentStep && (
          <SegmentedProgress isOnHero current={job.recordedStepCount} total={job.stepCount} />
        )}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pillRow: { justifyContent: 'space-between' },
});
