import { useContext } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { colors, spacing } from '../theme';
import { QueryError, RefreshFailedNotice } from './QueryView';
import type { QueryStatus } from './QueryView';
import { ScreenBottomInsetContext } from './Screen';
import { Skeleton } from './Skeleton';

/** The rendered height, in viewports. FlatList's default of 21 also loads pages far ahead. */
const WINDOW_SIZE = 5;

interface PagedQuery<Item> extends QueryStatus {
  currentData?: unknown;
  items: readonly Item[];
  loadMore?: () => void;
  isLoadingMore?: boolean;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** Runs for each rendered row on every refetch, so a long list's row component uses `memo`. */
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the items. */
  header?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list with every query state. Its `Screen` must have `isScrollable={false}`. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  header,
  contentStyle,
  ref,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useContext(ScreenBottomInsetContext);
  const refreshControl = useRefreshControl(query.refetch);
  const isLoaded = query.currentData !== undefined;
  const pendingState = query.error ? <QueryError query={query} /> : <Skeleton cardCount={4} />;
  const hasHeader = Boolean(header) || (isLoaded && Boolean(query.error));

  return (
    <FlatList
      ref={ref}
      onScrollToIndexFailed={() => undefined}
      data={query.items}
      keyExtractor={getKey}
      windowSize={WINDOW_SIZE}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={
        hasHeader ? (
          <View style={styles.header}>
            {isLoaded && <RefreshFailedNotice query={query} />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={isLoaded ? empty : pendingState}
      ListFooterComponent={
        query.isLoadingMore ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : null
      }
      onEndReached={() => query.loadMore?.()}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.screen },
        contentStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  header: { gap: spacing.md },
});
