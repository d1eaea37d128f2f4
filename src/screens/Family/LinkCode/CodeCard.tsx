import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { LinkCode } from '../../../api/generated';
import { Card, Countdown, Icon, IconButton, Row, Text, useToast } from '../../../components';
import { useServices } from '../../../services';
import { colors, radii, spacing } from '../../../theme';
import { buildLinkQr } from '../linkQr';

interface CodeCardProps {
  linkCode: LinkCode;
  onExpire: () => void;
}

export function CodeCard({ linkCode: { code, expiresAt }, onExpire }: CodeCardProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { clipboard } = useServices();
  const { width } = useWindowDimensions();

  async function copyCode(): Promise<void> {
    await clipboard.copyText(code);
    toast.showSuccess(t('family.code.copied'));
  }

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('family.code.qrLabel')} style={styles.frame}>
        <QRCode value={buildLinkQr(code)} size={Math.min(width * 0.5, 220)} color={colors.text} />
      </View>
      <Row gap="sm">
        <Icon name="clock" size={16} />
        <Countdown
          key={code}
          until={expiresAt}
          variant="caption"
          color="primary"
          maxScale={1.4}
          formatLabel={time => t('family.code.renewsIn', { time })}
          onExpire={onExpire}
          style={styles.countdown}
        />
      </Row>
      <View style={styles.codeBox}>
        <Text variant="caption" color="secondary" align="center">
          {t('family.code.orType')}
        </Text>
        <Row gap="xs" isWrapping style={styles.codeRow}>
          <Text
            variant="title"
            color="primary"
            maxScale={1.4}
            accessibilityLabel={[...code].join(' ')}
            style={styles.code}
          >
            {`${code.slice(0, 4)} ${code.slice(4)}`}
          </Text>
          <IconButton
            icon="copy"
            variant="plain"
            label={t('family.code.copy')}
            onPress={copyCode}
          />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  frame: {
    marginTop: spacing.xs,
    padding: spacing.screen,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.hero,
  },
  countdown: { flexShrink: 1 },
  codeBox: {
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingTop: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  codeRow: { justifyContent: 'center' },
  code: { letterSpacing: 2 },
});
