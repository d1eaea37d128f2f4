import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListVisitDosesQuery, type Job, type NextStep } from '../../../api/generated';
import { Button, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useServerNow } from '../../../hooks/useServerNow';
import { useTheme } from '../../../theme';
import { StepSheet } from './StepSheet';

interface StepFooterProps {
  job: Job;
  nextStep: NextStep;
}

export function StepFooter({ job, nextStep }: StepFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { isStacked } = useTheme();
  const now = useServerNow();
  const [openStep, setOpenStep] = useState<NextStep | null>(null);
  const { id: bookingId, currentStep, departureOpensAt } = job;
  const { step, blocker } = nextStep;
  const stepName = t(`codes.step.${step}`);
  const nextLabel = t('carer.step.next', { step: stepName });
  const progress = { current: job.recordedStepCount, total: job.stepCount };
  const unresolvedCount = useListVisitDosesQuery({ bookingId }).currentData?.unresolvedCount;

  function getDisabledReason(): string | undefined {
    if (blocker === 'deposit_not_approved') {
      return t('carer.step.awaitingDeposit');
    }
    if (blocker === 'departure_too_early' && now < new Date(departureOpensAt)) {
      return t('carer.step.opensAt', { time: formatDateTime(departureOpensAt) });
    }
    return step === 'done' && unresolvedCount
      ? t('carer.step.dosesFirst', { count: unresolvedCount })
      : undefined;
  }

  return (
    <>
      {/* At large text the footer holds only the button; the timeline shows the current step. */}
      {!isStacked && (
        <Row>
          <Text variant="caption" color="secondary" style={styles.currentStep}>
            {currentStep
              ? t('carer.step.now', { step: t(`codes.step.${currentStep}`) })
              : t('carer.step.notStarted')}
          </Text>
          <Text variant="caption" color="secondary" aria-label={t('common.progress', progress)}>
            {t('carer.step.count', progress)}
          </Text>
        </Row>
      )}
      {step === 'done' && !job.hasReport ? (
        <Button
          label={t('report.form.write')}
          icon="edit-3"
          onPress={() => navigation.navigate('VisitReport', { bookingId })}
        />
      ) : (
        <Button
          label={isStacked ? t('carer.step.nextShort', { step: stepName }) : nextLabel}
          accessibilityLabel={nextLabel}

          requiresConnection
          disabledReason={getDisabledReason()}
          onPress={() => setOpenStep(nextStep)}
        />
      )}
      {openStep && (
        <StepSheet bookingId={bookingId} nextStep={openStep} onClose={() => setOpenStep(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  currentStep: { flex: 1 },
});
