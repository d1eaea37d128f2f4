import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useAcceptRescheduleMutation,
  useDeclineRescheduleMutation,
  type Job,
} from '../../api/generated';
import {
  Button,
  Card,
  Grid,
  IconTile,
  KeyValue,
  OfflineHint,
  Row,
  Text,
  useToast,
} from '../../components';
import { useConnection } from '../../hooks/useConnection';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTheme } from '../../theme';
import { useJobText } from './useJobText';

/** Renders nothing unless the family is waiting for the carer's answer. */
export function RescheduleRequest({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const { formatJobTime, formatServiceElder } = useJobText();
  const { showSuccess, showError } = useToast();
  const getErrorMessage = useErrorMessage();
  const [acceptReschedule, acceptance] = useAcceptRescheduleMutation();
  const [declineReschedule, refusal] = useDeclineRescheduleMutation();
  const { isOnline } = useConnection();
  const { hasSideColumn } = useTheme();
  const { reschedule } = job;
  if (reschedule?.status !== 'pending') {
    return null;
  }
  const request = { bookingId: job.id, rescheduleId: reschedule.id };

  async function sendAnswer(answer: 'accepted' | 'declined'): Promise<void> {
    const { error } = await (answer === 'accepted' ? acceptReschedule : declineReschedule)(request);
    if (error) {
      showError(getErrorMessage(error));
    } else {
      showSuccess(t(`carer.reschedule.${answer}`));
    }
  }

  return (
    <Card>
      <Row>
        {hasSideColumn && <IconTile icon="repeat" tone="warning" />}
        <View style={styles.heading}>
          <Text weight="semibold" role="heading">
            {t('carer.reschedule.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {formatServiceElder(job)}
          </Text>
        </View>
      </Row>
      <KeyValue label={t('carer.reschedule.from')} value={formatJobTime(job)} />
      <KeyValue label={t('carer.reschedule.to')} value={formatJobTime(reschedule)} />
      <Text variant="caption" color="secondary">
        {t('carer.reschedule.hint')}
      </Text>
      <Grid>
        <Button
          label={t('carer.reschedule.decline')}
          variant="neutral"
          size="compact"
          isLoading={refusal.isLoading}
          isDisabled={!isOnline || acceptance.isLoading}
          onPress={() => sendAnswer('declined')}
        />
        <Button
          label={t('carer.reschedule.accept')}
          size="compact"
          isLoading={acceptance.isLoading}
          isDisabled={!isOnline || refusal.isLoading}
          onPress={() => sendAnswer('accepted')}
        />
      </Grid>
      <OfflineHint />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
