import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePhoneServices } from '../services';
import type { ImageSource, PickedImage, PickImageResult } from '../services';
import { colors } from '../theme';
import { Notice } from './Notice';
import { OptionCard } from './OptionCard';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface ImageSourcePickerProps {
  hints?: Record<ImageSource, string>;
  onPick: (image: PickedImage) => void;
}

const SOURCES = [
  { source: 'gallery', icon: 'image' },
  { source: 'camera', icon: 'camera' },
] as const;

export function ImageSourcePicker({ hints, onPick }: ImageSourcePickerProps): ReactElement {
  const { t } = useTranslation();
  const { images, device } = usePhoneServices();
  const [status, setStatus] = useState<PickImageResult['status'] | 'picking' | null>(null);

  async function pickImage(source: ImageSource): Promise<void> {
    setStatus('picking');
    const result = await images.pickImage(source);
    setStatus(result.status);
    if (result.status === 'picked') {
      onPick(result.image);
    }
  }

  return (
    <Stack>
      {status === 'denied' && (
        <Notice
          isAlert
          tone="warning"
          message={t('common.image.cameraDenied')}
          action={{ label: t('common.image.openSettings'), onPress: () => device.openSettings() }}
        />
      )}
      {status === 'failed' && (
        <Notice isAlert tone="danger" message={t('common.image.pickFailed')} />
      )}
      {SOURCES.map(({ source, icon }) => (
        <OptionCard
          key={source}
          icon={icon}
          title={t(`common.image.${source}`)}
          description={hints?.[source]}
          isDisabled={status === 'picking'}
          onPress={() => pickImage(source)}
        />
      ))}
      {status === 'picking' && (
        <Row>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text color="secondary">{t('common.image.preparing')}</Text>
        </Row>
      )}
    </Stack>
  );
}
