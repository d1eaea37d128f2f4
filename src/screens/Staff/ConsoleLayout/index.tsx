import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { api } from '../../../api/generated';
import { OfflineBanner } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { useLanguageSync } from '../../../hooks/useLanguageSync';
import type { StaffScreenName } from '../../../navigation/staffRoutes/types';
import { useAppDispatch } from '../../../store/hooks';
import { colors } from '../../../theme';
import { MINUTE_MS } from '../../../utils/thaiTime';
import { Sidebar } from './Sidebar';

interface ConsoleLayoutProps {
  currentPage: string | undefined;
  onOpenPage: (name: StaffScreenName) => void;
  children: ReactNode;
}

export function ConsoleLayout({
  currentPage,
  onOpenPage,
  children,
}: ConsoleLayoutProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isOnline } = useConnection();
  useLanguageSync();

  // A deadline that passes causes no server event.
  useEffect(() => {
    const timer = setInterval(() => dispatch(api.util.invalidateTags(['Attention'])), MINUTE_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  return (
    <View style={styles.layout}>
      <Sidebar currentPage={currentPage} onOpenPage={onOpenPage} />
      <View role="main" style={styles.main}>
        {!isOnline && <OfflineBanner />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  main: { flex: 1 },
});
