import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Payment } from '../../../api/generated';
import { Countdown, Notice } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';

interface DeadlineNoticeProps {
  payment: Pick<Payment, 'dueAt' | 'isOverdue'>;
  onDeadline: () => void;
}

export function DeadlineNotice({ payment, onDeadline }: DeadlineNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatRelativeDay, formatTime } = useFormat();
  const { isNarrow } = useTheme();
  const { dueAt, isOverdue } = payment;

  if (!dueAt) {
    return (
      <Notice
        icon="pause-circle"
        title={t('payment.deadline.pausedTitle')}
        message={t('payment.deadline.pausedMessage')}
      />
    );
  }

  const relativeDay = formatRelativeDay(dueAt);
  // "Tomorrow" loses its capital inside a sentence; "Thu 14 Jan" does not.
  const day = relativeDay === formatDay(dueAt) ? relativeDay : relativeDay.toLowerCase();
  const deadline = { day, time: formatTime(dueAt) };

  return isOverdue ? (
    <Notice
      tone="danger"
      icon="clock"
      title={t('payment.deadline.overdue')}
      message={t('payment.deadline.overdueMessage', deadline)}
    />
  ) : (
    <Notice
      tone="warning"
      icon="clock"
      message={t('payment.deadline.payBy', deadline)}
      trailing={
        <Countdown
          until={dueAt}
          color="warning"
          formatLabel={
            isNarrow ? duration => t('payment.deadline.remaining', { duration }) : undefined
          }
          onExpire={onDeadline}
          style={!isNarrow && styles.countdown}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  countdown: { maxWidth: '45%', textAlign: 'right' },
});
