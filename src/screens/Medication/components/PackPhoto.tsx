import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../../components';
import { useFileSource } from '../../../hooks/useFileSource';
import { colors, radii } from '../../../theme';

interface PackPhotoProps {
  fileId: string | null;
  /** A picked photo that is not uploaded yet. */
  localUri?: string;
}

interface PackThumbnailProps {
  fileId: string | null;
  size?: number;
}

/** Renders nothing without a photo. */
export function PackPhoto({ fileId, localUri }: PackPhotoProps): ReactElement | null {
  const { t } = useTranslation();
  const fileSource = useFileSource(fileId);
  const source = localUri ?? fileSource;
  return source ? (
    <Image
      source={source}
      accessible
      accessibilityLabel={t('medication.dose.packPhoto')}
      contentFit="contain"
      cachePolicy="memory"
      loading="eager"
      style={[styles.image, styles.photo]}
    />
  ) : null;
}

/** The photo of the pack, or the pill icon without one. */
export function PackThumbnail({ fileId, size = 44 }: PackThumbnailProps): ReactElement {
  const source = useFileSource(fileId);
  return source ? (
    <Image
      source={source}
      accessibilityLabel=""
      cachePolicy="memory"
      loading="eager"
      style={[styles.image, { width: size, height: size }]}
    />
  ) : (
    <IconTile icon="pill" size={size} />
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.field, backgroundColor: colors.muted },
  photo: { width: '100%', aspectRatio: 16 / 10 },
});
