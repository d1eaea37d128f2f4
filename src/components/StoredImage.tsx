import { Image, type ImageLoadEventData } from 'expo-image';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useFileSource } from '../hooks/useFileSource';
import { colors, radii, spacing } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface StoredImageProps {
  /** Null once the image is deleted. Give the component a `key` if this can change. */
  fileId: string | null;
  /** The accessible name. */
  label: string;
  onLoad?: (event: ImageLoadEventData) => void;
  style?: StyleProp<ViewStyle>;
}

/** An uploaded document, shown whole, with its loading and failure states. */
export function StoredImage({ fileId, label, onLoad, style }: StoredImageProps): ReactElement {
  const { t } = useTranslation();
  const source = useFileSource(fileId);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (!source || status === 'failed') {
    return (
      <View style={[styles.frame, style]}>
        <Icon name="image" size={36} color={colors.textSecondary} />
        <Text color="secondary" align="center">
          {t('common.image.loadFailed')}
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
        accessibilityLabel={label}
        source={source}
        contentFit="contain"
        loading="eager"
        // Slips and cards hold personal data, so they stay out of the unencrypted disk cache.
        cachePolicy="memory"
        onLoad={event => {
          setStatus('loaded');
          onLoad?.(event);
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
