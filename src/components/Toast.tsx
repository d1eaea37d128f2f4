import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../services';
import { radii, shadows, spacing } from '../theme';
import { Notice } from './Notice';

const DURATIONS_MS = { success: 3500, danger: 7000 };

interface ToastMessage {
  tone: keyof typeof DURATIONS_MS;
  message: string;
}

interface ToastActions {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastMessage | null>(null);

  const actions = useMemo<ToastActions>(
    () => ({
      showSuccess: message => {
        haptics.notifySuccess();
        setToast({ tone: 'success', message });
      },
      showError: message => {
        haptics.notifyError();
        setToast({ tone: 'danger', message });
      },
    }),
    [haptics],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
          <View style={styles.toast}>
            <Notice isAlert tone={toast.tone} title={toast.message} />
          </View>
        </View>
      )}
    </ToastContext>
  );
}

/** Returns functions that show a brief message, with a haptic tick and a screen-reader announcement. */
export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  if (!actions) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return actions;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { ...shadows.floating, width: '100%', maxWidth: 480, borderRadius: radii.field },
});
