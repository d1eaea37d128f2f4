import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePhoneServices, type PhotoCameraHandle } from '../../services';
import { colors, radii, spacing } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Grid, Row } from '../Stack';
import { Text } from '../Text';

interface CameraModalProps {
  /** Receives the local URI of the full-size photo. */
  onConfirm: (uri: string) => void;
  onError: () => void;
  onClose: () => void;
}

/** The viewfinder, then the photo to use or retake. Open while mounted. */
export function CameraModal({ onConfirm, onError, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { PhotoCamera, haptics } = usePhoneServices();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [photoUri, setPhotoUri] = useState<string>();
  const hint = t(photoUri ? 'common.image.checkHint' : 'common.image.framingHint');
  useAnnouncement(hint);

  async function takePhoto(): Promise<void> {
    haptics.notifySelection();
    setIsCapturing(true);
    await cameraRef.current?.takePhoto().then(setPhotoUri, onError);
    setIsCapturing(false);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('common.image.camera')}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.page,
          { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Row>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          <Text variant="header" role="heading" maxScale={1.5} style={styles.title}>
            {t('common.image.camera')}
          </Text>
        </Row>
        <View style={styles.viewfinder}>
          {/* The camera stays mounted under the photo, so that a retake starts at once. */}
          <PhotoCamera
            ref={cameraRef}
            onReady={() => setIsReady(true)}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
          {photoUri ? (
            <Image
              accessible
              accessibilityLabel={t('common.image.takenPhoto')}
              source={{ uri: photoUri }}
              contentFit="contain"
              cachePolicy="none"
              style={styles.photo}
            />
          ) : (
            <View style={styles.guide} />
          )}
        </View>
        <Text align="center" maxScale={1.5}>
          {hint}
        </Text>
        {photoUri ? (
          <Grid>
            <Button
              label={t('common.image.retake')}
              variant="secondary"
              onPress={() => setPhotoUri(undefined)}
            />
            <Button label={t('common.image.confirm')} onPress={() => onConfirm(photoUri)} />
          </Grid>
        ) : (
          // On Android, a capture that starts before the camera is ready never settles.
          <Button
            label={t('common.image.shutter')}
            icon="camera"
            isLoading={!isReady || isCapturing}
            onPress={takePhoto}
          />
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.page,
  },
  title: { flex: 1 },
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.text,
  },
  photo: { flex: 1, backgroundColor: colors.text },
  guide: {
    flex: 1,
    margin: spacing.screen,
    borderWidth: 3,
    borderColor: colors.inverse,
    borderRadius: radii.field,
  },
});
