import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/generated';
import { Card, IconTile, Pill, Row, Text } from '../../components';
import { useTheme } from '../../theme';
import { formatBaht } from '../../utils/text';
import { SERVICE_ICONS } from '../Booking/useBookingText';
import { useJobText } from './useJobText';

export const JobCard = memo(function JobCard({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const { isNarrow } = useTheme();
  const { formatJobTime, getJobBadge, formatServiceElder } = useJobText();

  return (
    <Card onPress={() => navigation.navigate('Job', { bookingId: job.id })}>
      <Row>
        {!isNarrow && <IconTile icon={SERVICE_ICONS[job.service]} />}
        <View style={styles.text}>
          <Text weight="semibold">{formatJobTime(job)}</Text>
          <Text variant="caption" color="secondary">
            {formatServiceElder(job)}
          </Text>
        </View>
      </Row>
      <Row isWrapping style={styles.footer}>
        <Pill {...getJobBadge(job)} />
        <Text weight="semibold">{formatBaht(job.price)}</Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  footer: { justifyContent: 'space-between' },
});
