import type { ReactElement, ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { colors, radii, shadows, spacing } from '../theme';

interface DialogProps {
  /** The accessible name. */
  label: string;
  position: 'center' | 'bottom';
  /** Gives the panel a constant height, for content that changes while it is open. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and panel shared by `BottomSheet` and `ConfirmDialog`. Open while mounted. */
export function Dialog({
  label,
  position,
  isTall = false,
  onClose,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const isBottom = position === 'bottom';

  // A multiline input has no Done key on iOS, so a tap outside it is how the keyboard is closed.
  function handleScrimPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.frame,
            { paddingTop: insets.top + spacing.lg },
            isBottom
              ? styles.bottomFrame
              : [styles.centerFrame, { paddingBottom: insets.bottom + spacing.lg }],
          ]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            testID="scrim"
            onPress={handleScrimPress}
            style={StyleSheet.absoluteFill}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isTall && styles.tallPanel,
              isBottom && [styles.bottomPanel, { paddingBottom: insets.bottom }],
            ]}
          >
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center' },
  centerFrame: { justifyContent: 'center', paddingHorizontal: spacing.screen },
  bottomFrame: { justifyContent: 'flex-end' },
  panel: {
    ...shadows.floating,
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  tallPanel: { height: 720 },
  bottomPanel: { maxWidth: '100%', borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
