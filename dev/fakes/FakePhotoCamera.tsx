import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';

import type { PhotoCameraProps } from '../../src/services';
import { colors } from '../../src/theme';

/** Returns the data URI of a sheet of paper on a dark table. The time makes each one unique. */
function drawPhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
  const context = canvas.getContext('2d')!;
  context.fillStyle = colors.textSecondary;
  context.fillRect(0, 0, 900, 1200);
  context.fillStyle = colors.card;
  context.fillRect(220, 300, 460, 600);
  context.fillStyle = colors.text;
  context.font = '48px sans-serif';
  context.textAlign = 'center';
  context.fillText('Fake camera', 450, 570);
  context.fillText(new Date().toLocaleTimeString('en-GB'), 450, 650);
  return canvas.toDataURL('image/jpeg');
}

/** Stands in for the camera: the preview and the photo are the same drawn picture. */
export function FakePhotoCamera({ ref, onReady, style }: PhotoCameraProps): ReactElement {
  const [uri] = useState(drawPhoto);
  useImperativeHandle(ref, () => ({ takePhoto: async () => uri }));

  return (
    <View aria-hidden style={style}>
      <Image source={{ uri }} onLoad={onReady} style={{ flex: 1 }} />
    </View>
  );
}
