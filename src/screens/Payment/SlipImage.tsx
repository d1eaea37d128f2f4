import { Image } from 'expo-image';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, Icon, Text } from '../../components';
import { useFileSource } from '../../hooks/useFileSource';
import { colors, radii, spacing } from '../../theme';

interface SlipImageProps {
  /** Null once the image is deleted. Give the component a `key` if this can change. */
  fileId: string | null;
  onLoad?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SlipImage({ fileId, onLoad, style }: SlipImageProps): ReactElement {
  const { t } = useTranslation();
  const source = useFileSource(fileId);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (!source || status === 'failed') {
    return (
      <View style={[styles.frame, style]}>
        <Icon name="image" size={36} color={colors.textSecondary} />
        <Text color="secondary" align="center">
          {t('payment.slips.loadFailed')}
        </Text>
        {source && (
          <Button label={t('common.retry')} variant="text" onPress={() => setStatus('loading')} />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.frame, style]}>
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
      <Image
        accessible
        accessibilityLabel={t('payment.slips.image')}
        source={source}
        contentFit="contain"
        // A slip shows bank details, so it stays out of the unencrypted disk cache.
        cachePolicy="memory"
        onLoad={() => {
          setStatus('loaded');
          onLoad?.();
        }}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.muted,
  },
});
