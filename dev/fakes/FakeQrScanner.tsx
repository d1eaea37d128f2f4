import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { QrScannerProps } from '../../src/services';
import { colors, spacing } from '../../src/theme';

/** Stands in for the camera: text that is entered and submitted counts as a scanned QR code. */
export function FakeQrScanner({ onScan, style }: QrScannerProps): ReactElement {
  return (
    <View style={[styles.viewfinder, style]}>
      <TextInput
        aria-label="Fake QR scanner"
        placeholder="Paste a QR code’s text, then Enter"
        placeholderTextColor={colors.border}
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { justifyContent: 'center', backgroundColor: colors.text },
  input: { padding: spacing.lg, color: colors.inverse, textAlign: 'center' },
});
