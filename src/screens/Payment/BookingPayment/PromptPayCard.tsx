import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { Button, Row, Text, useToast } from '../../../components';
import { useServices } from '../../../services';
import { colors, radii, shadows, spacing } from '../../../theme';
import { formatBaht } from '../../../utils/text';

interface PromptPayCardProps {
  payload: string;
  amount: number;
  payeeName: string;
  /** The name of the saved PNG. */
  fileName: string;
}

const QR_SIZE = 220;
/** The white margin that scanners need. It is part of the saved image. */
const QR_QUIET_ZONE = 24;

export function PromptPayCard({
  payload,
  amount,
  payeeName,
  fileName,
}: PromptPayCardProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, share } = useServices();
  const { showSuccess, showError } = useToast();
  const qrCodeRef = useRef<Svg | null>(null);

  // The share sheet offers the photo library and banking apps. On iOS, saving to the library
  // requires NSPhotoLibraryAddUsageDescription in app.json.
  function saveQrCode(): void {
    qrCodeRef.current?.toDataURL(content =>
      share
        .shareFile({ fileName, mimeType: 'image/png', content, encoding: 'base64' })
        .catch(() => showError(t('payment.qr.saveFailed'))),
    );
  }

  async function copyAmount(): Promise<void> {
    await clipboard.copyText(String(amount));
    showSuccess(t('payment.qr.amountCopied'));
  }

  return (
    <View style={styles.card}>
      <View style={styles.brand}>
        <Text weight="semibold" color="inverse" align="center">
          {t('payment.qr.brand')}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('payment.qr.label', { amount: formatBaht(amount) })}
        style={styles.qrCode}
      >
        <QRCode
          value={payload}
          size={QR_SIZE}
          quietZone={QR_QUIET_ZONE}
          getRef={svg => {
            qrCodeRef.current = svg;
          }}
        />
      </View>
      <Text variant="display" color="primary" align="center">
        {formatBaht(amount)}
      </Text>
      <Text variant="caption" color="secondary" align="center" style={styles.payee}>
        {t('payment.qr.payee', { payeeName })}
      </Text>
      <Row isWrapping gap="sm" style={styles.actions}>
        <Button
          label={t('payment.qr.save')}
          icon="download"
          variant="tinted"
          size="compact"
          onPress={saveQrCode}
          style={styles.action}
        />
        <Button
          label={t('payment.qr.copyAmount')}
          icon="copy"
          variant="tinted"
          size="compact"
          onPress={copyAmount}
          style={styles.action}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.card, borderRadius: radii.card, backgroundColor: colors.card },
  brand: {
    paddingVertical: 6,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.primary,
  },
  qrCode: { alignItems: 'center', marginBottom: -spacing.screen },
  payee: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg },
  actions: { padding: spacing.lg, paddingTop: spacing.md },
  action: { flexGrow: 1, maxWidth: '100%' },
});
