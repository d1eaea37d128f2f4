import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RefundSummary } from '../../api/generated';
import { Card, Divider, IconTile, KeyValueRow, Row, Stack, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme';
import { formatBaht } from '../../utils/text';
import { REFUND_STATUS_STYLES } from './statusStyles';

interface RefundCardProps {
  refund: RefundSummary;
}

export function RefundCard({ refund }: RefundCardProps): ReactElement {
  const { t } = useTranslation();
  const { hasSideColumn } = useTheme();
  const { formatDate } = useFormat();
  const { status, amount, transferReference, note, createdAt, settledAt } = refund;

  return (
    <Card>
      <Row>
        {hasSideColumn && <IconTile {...REFUND_STATUS_STYLES[status]} />}
        <Text variant="section" role="heading" style={styles.title}>
          {t(`codes.refundStatus.${status}`)}
        </Text>
      </Row>
      <Text color="secondary">{t(`payment.refund.${status}`)}</Text>
      {note ? <Text>{t('payment.staffNote', { note })}</Text> : null}
      <Divider />
      <Stack gap="xs">
        {amount ? (
          <KeyValueRow isEmphasized label={t('payment.refund.amount')} value={formatBaht(amount)} />
        ) : null}
        <KeyValueRow
          label={t(settledAt ? 'payment.refund.settledOn' : 'payment.refund.openedOn')}
          value={formatDate(settledAt ?? createdAt)}
        />
        {transferReference ? (
          <KeyValueRow label={t('payment.refund.reference')} value={transferReference} />
        ) : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
