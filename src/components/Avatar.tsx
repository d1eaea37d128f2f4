import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFileSource } from '../hooks/useFileSource';
import { radii, tones } from '../theme';
import type { TextVariant, Tone } from '../theme';
import { getInitial } from '../utils/text';
import { Text } from './Text';

const NAME_TONES = ['primary', 'teal', 'orange', 'violet'] as const;

interface AvatarProps {
  name: string;
  photoFileId?: string | null;
  size?: number;
  /** Defaults to a tone derived from `name`, so that a person keeps one colour. */
  tone?: Tone;
}

function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[checksum % NAME_TONES.length] ?? 'primary';
}

function getInitialVariant(size: number): TextVariant {
  if (size >= 80) {
    return 'display';
  }
  return size >= 44 ? 'header' : 'caption';
}

/** A decorative portrait. The initial stays visible while the photo loads, and if it fails. */
export function Avatar({
  name,
  photoFileId = null,
  size = 48,
  tone = getNameTone(name),
}: AvatarProps): ReactElement {
  const source = useFileSource(photoFileId);
  const { foreground, background } = tones[tone];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        variant={getInitialVariant(size)}
        weight="semibold"
        maxScale={1}
        style={{ color: foreground }}
      >
        {getInitial(name)}
      </Text>
      {source && (
        <Image
          source={source}
          accessibilityLabel=""
          contentFit="cover"
          loading="eager"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
