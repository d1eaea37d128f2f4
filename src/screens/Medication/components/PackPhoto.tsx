import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, StoredImage } from '../../../components';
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
  const label = t('medication.dose.packPhoto');
  if (localUri) {
    return (
      <Image
        source={localUri}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        style={[styles.image, styles.photo]}
      />
    );
  }
  return fileId ? (
    <StoredImage key={fileId} fileId={fileId} label={label} style={styles.photo} />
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
