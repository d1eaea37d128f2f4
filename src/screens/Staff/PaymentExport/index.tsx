import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ExportPaymentsApiArg } from '../../../api/generated';
import {
  Button,
  Card,
  ChipGroup,
  DateField,
  ErrorNotice,
  Grid,
  IconTile,
  Row,
  Text,
  useToast,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../services';
import { spacing } from '../../../theme';
import { addDays } from '../../../utils/thaiTime';
import { ConsolePage } from '../components';
import { useDownloadPaymentsMutation } from './exportApi';

const PERIODS = ['today', 'thisMonth', 'lastMonth', 'thisYear'] as const;

const CONTENTS = [
  { key: 'payments', icon: 'list' },
  { key: 'dates', icon: 'calendar' },
  { key: 'refunds', icon: 'rotate-ccw' },
  { key: 'audit', icon: 'shield' },
] as const;

function getPeriodRanges(today: string): Record<(typeof PERIODS)[number], ExportPaymentsApiArg> {
  const monthStart = `${today.slice(0, 7)}-01`;
  const lastMonthEnd = addDays(monthStart, -1);
  return {
    today: { from: today, to: today },
    thisMonth: { from: monthStart, to: today },
    lastMonth: { from: `${lastMonthEnd.slice(0, 7)}-01`, to: lastMonthEnd },
    thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
  };
}

export function PaymentExportPage(): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { share } = useServices();
  const { showSuccess } = useToast();
  const [downloadPayments, { isLoading, error }] = useDownloadPaymentsMutation();
  const periodRanges = getPeriodRanges(today);
  const [selection, setSelection] = useState<(typeof PERIODS)[number] | ExportPaymentsApiArg>(
    'thisMonth',
  );
  const { from, to } = typeof selection === 'string' ? periodRanges[selection] : selection;

  async function downloadFile(): Promise<void> {
    const { data: content } = await downloadPayments({ from, to });
    if (content) {
      const fileName = `klaijai-payments-${from}-to-${to}.csv`;
      await share.shareFile({ fileName, mimeType: 'text/csv', content });
      showSuccess(t('staffPayments.export.done'));
    }
  }

  return (
    <ConsolePage
      title={t('staffPayments.export.title')}
      subtitle={t('staffPayments.export.subtitle')}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <ChipGroup
            label={t('staffPayments.export.period')}
            options={PERIODS.map(value => ({
              value,
              label: t(`staffPayments.export.periods.${value}`),
            }))}
            value={typeof selection === 'string' ? selection : null}
            onChange={setSelection}
          />
          <Grid>
            <DateField
              label={t('staffPayments.export.from')}
              value={from}
              maxDate={today}
              onChange={date => setSelection({ from: date, to })}
            />
            <DateField
              label={t('staffPayments.export.to')}
              value={to}
              maxDate={today}
              error={from > to ? 'date_range_reversed' : undefined}
              onChange={date => setSelection({ from, to: date })}
            />
          </Grid>
          <ErrorNotice error={error} />
          <Button
            label={t('staffPayments.export.download')}
            icon="download"
            isDisabled={from > to}
            isLoading={isLoading}
            requiresConnection
            onPress={downloadFile}
          />
        </Card>
        <Card title={t('staffPayments.export.contentsTitle')} style={styles.card}>
          {CONTENTS.map(({ key, icon }) => (
            <Row key={key}>
              <IconTile icon={icon} size={40} />
              <Text style={styles.fill}>{t(`staffPayments.export.contents.${key}`)}</Text>
            </Row>
          ))}
        </Card>
      </ScrollView>
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, maxWidth: 760, padding: spacing.xs, paddingBottom: spacing.xl },
  card: { gap: spacing.lg, padding: spacing.xl },
  fill: { flex: 1 },
});
