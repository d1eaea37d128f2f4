import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SlipImage } from '../Payment/SlipImage';

export function AppointmentCardPhoto({ fileId }: { fileId: string }): ReactElement {
  return <SlipImage key={fileId} fileId={fileId} style={styles.photo} />;
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3 },
});
