import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DoseCalendar, DoseStatus } from '../../../api/generated';
import { Card, Icon, MonthCalendar, Row, Text, type DayMark } from '../../../components';
import { spacing, tones } from '../../../theme';
import { STATUS_STYLES } from '../components/doses';

const LEGEND_STATUSES: DoseStatus[] = ['taken', 'taken_late', 'missed'];

interface MonthCardProps {
  days: DoseCalendar['days'];
  date: string;
  onDateChange: (date: string) => void;
  onMonthChange: (month: string) => void;
}

export function MonthCard({
  days,
  date,
  onDateChange,
  onMonthChange,
}: MonthCardProps): ReactElement {
  const { t } = useTranslation();

  function getMark(status: DoseStatus): DayMark {
    return status === 'pending'
      ? { icon: 'dot', tone: 'primary', label: t('medication.calendar.planned') }
      : { ...STATUS_STYLES[status], label: t(`medication.status.${status}`) };
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar
        value={date}
        marks={Object.fromEntries(days.map(day => [day.date, getMark(day.status)]))}
        onChange={onDateChange}
        onMonthChange={onMonthChange}
      />
      <Row aria-hidden isWrapping gap="xs" style={styles.legend}>
        {LEGEND_STATUSES.map(getMark).map(({ icon, tone, label }) => (
          <Row key={label} gap="xs" style={styles.legendItem}>
            <Icon name={icon} size={16} color={tones[tone].foreground} />
            <Text variant="caption" color="secondary" maxScale={1.25}>
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  legend: { justifyContent: 'center' },
  legendItem: { paddingHorizontal: spacing.xs },
});
