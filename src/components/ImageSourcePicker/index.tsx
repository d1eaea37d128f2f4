import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';

import { usePhoneServices } from '../../services';
import type { PickedImage, PickImageResult } from '../../services';
import { colors } from '../../theme';
import { Notice } from '../Notice';
import { OptionCard } from '../OptionCard';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { CameraModal } from './CameraModal';

interface ImageSourcePickerProps {
  hints?: { gallery: string; camera: string };
  onPick: (image: PickedImage) => void;
}

type Status = 'idle' | 'preparing' | 'imageFailed' | 'cameraOpen' | 'cameraDenied' | 'cameraFailed';

export function ImageSourcePicker({ hints, onPick }: ImageSourcePickerProps): ReactElement {
  const { t } = useTranslation();
  const { images, camera, device } = usePhoneServices();
  const [status, setStatus] = useState<Status>('idle');

  // The camera's modal closes before `onPick` can close a sheet: iOS mishandles closing both at once.
  async function prepareImage(pendingResult: Promise<PickImageResult>): Promise<void> {
    setStatus('preparing');
    const result = await pendingResult;
    setStatus(result.status === 'failed' ? 'imageFailed' : 'idle');
    if (result.status === 'picked') {
      onPick(result.image);
    }
  }

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    setStatus((await camera.requestPermission()) === 'granted' ? 'cameraOpen' : 'cameraDenied');
  }

  return (
    <Stack>
      {status === 'cameraDenied' && (
        <Notice
          isAlert
          tone="warning"
          icon="camera-off"
          message={t('common.image.cameraDenied')}
          action={{ label: t('common.image.openSettings'), onPress: () => device.openSettings() }}
        />
      )}
      {status === 'cameraFailed' && (
        <Notice isAlert tone="danger" icon="camera-off" message={t('common.image.cameraFailed')} />
      )}
      {status === 'imageFailed' && (
        <Notice isAlert tone="danger" message={t('common.image.pickFailed')} />
      )}
      <OptionCard
        icon="image"
        title={t('common.image.gallery')}
        description={hints?.gallery}
        isDisabled={status === 'preparing'}
        onPress={() => prepareImage(images.pickImage())}
      />
      <OptionCard
        icon="camera"
        title={t('common.image.camera')}
        description={hints?.camera}
        isDisabled={status === 'preparing'}
        onPress={openCamera}
      />
      {status === 'preparing' && (
        <Row>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text color="secondary">{t('common.image.preparing')}</Text>
        </Row>
      )}
      {status === 'cameraOpen' && (
        <CameraModal
          onConfirm={uri => prepareImage(images.compressImage(uri))}
          // Closing the camera during a capture rejects that capture, which is no failure.
          onError={() =>
            setStatus(current => (current === 'cameraOpen' ? 'cameraFailed' : current))
          }
          onClose={() => setStatus('idle')}
        />
      )}
    </Stack>
  );
}
