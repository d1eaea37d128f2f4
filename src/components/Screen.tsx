import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConnection } from '../hooks/useConnection';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { colors, shadows, spacing, useTheme } from '../theme';
import { FormScrollView } from './FormScrollView';
import { OfflineBanner } from './OfflineBanner';
import type { QueryStatus } from './QueryView';
import { ScreenHeader } from './ScreenHeader';
import { Wash } from './Wash';

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** Rendered on the right of the title. */
  action?: ReactNode;
  /** Defaults to going back in the stack, except on the root of a tab. Null hides the button. */
  onBack?: (() => void) | null;
  /** Rendered below the title, or in its place. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. Holds the primary action. */
  footer?: ReactNode;
  hasWash?: boolean;
  /** Set to false when the content scrolls itself, as `PagedList` does. It then has no padding. */
  isScrollable?: boolean;
  /** The screen's main query: enables pull to refresh, and gives the offline banner its age. */
  query?: Pick<QueryStatus, 'refetch' | 'fulfilledTimeStamp'>;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The height that the tab bar or the home indicator covers at the bottom of the content. */
export const ScreenBottomInsetContext = createContext(0);

export function Screen({
  title,
  subtitle,
  action,
  onBack,
  header,
  footer,
  hasWash = false,
  isScrollable = true,
  query,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { isStacked, isShort } = useTheme();
  const { isOnline } = useConnection();
  const refreshControl = useRefreshControl(query?.refetch);

  const defaultOnBack =
    tabBarHeight === undefined && navigation?.canGoBack() ? () => navigation.goBack() : undefined;
  const goBack = onBack === null ? undefined : (onBack ?? defaultOnBack);
  const bottomInset = tabBarHeight ?? insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;
  // With large text or a short window, the header scrolls away with the content.
  const isHeaderPinned = !isScrollable || !(isStacked || isShort || hasWash);

  const headers = (
    <View style={styles.headers}>
      {title || action || goBack ? (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          action={action}
          onBack={goBack}
          isOnWash={hasWash}
        />
      ) : null}
      {header}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {hasWash && <Wash />}
      <View style={{ height: insets.top }} />
      {!isOnline && <OfflineBanner updatedAt={query?.fulfilledTimeStamp} />}
      {isHeaderPinned && headers}
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: contentBottomInset + spacing.screen },
          ]}
        >
          {!isHeaderPinned && headers}
          <View style={[styles.content, contentStyle]}>{children}</View>
        </FormScrollView>
      ) : (
        <ScreenBottomInsetContext value={contentBottomInset}>
          <View style={[styles.fill, contentStyle]}>{children}</View>
        </ScreenBottomInsetContext>
      )}
      {footer ? (
        <View
          style={[styles.footer, !hasWash && styles.raisedFooter, { paddingBottom: bottomInset }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  headers: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  footer: { maxHeight: '50%' },
  raisedFooter: { ...shadows.footer, backgroundColor: colors.card },
  footerContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
});
