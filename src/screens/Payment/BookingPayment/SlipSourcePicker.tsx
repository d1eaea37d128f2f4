import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Notice, OptionCard, Row, Stack, Text } from '../../../components';
import { usePhoneServices } from '../../../services';
import type { ImageSource, PickedImage, PickImageResult } from '../../../services';
import { colors } from '../../../theme';

interface SlipSourcePickerProps {
  onPick: (image: PickedImage) => void;
}

const SOURCES = [
  { source: 'gallery', icon: 'image' },
  { source: 'camera', icon: 'camera' },
] as const;

export function SlipSourcePicker({ onPick }: SlipSourcePickerProps): ReactElement {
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
          message={t('payment.upload.cameraDenied')}
          action={{ label: t('payment.upload.openSettings'), onPress: () => device.openSettings() }}
        />
      )}
      {status === 'failed' && (
        <Notice isAlert tone="danger" message={t('payment.upload.pickFailed')} />
      )}
      {SOURCES.map(({ source, icon }) => (
        <OptionCard
          key={source}
          icon={icon}
          title={t(`payment.upload.${source}`)}
          description={t(`payment.upload.${source}Hint`)}
          isDisabled={status === 'picking'}
          onPress={() => pickImage(source)}
        />
      ))}
      {status === 'picking' && (
        <Row>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text color="secondary">{t('payment.upload.preparing')}</Text>
        </Row>
      )}
    </Stack>
  );
}
