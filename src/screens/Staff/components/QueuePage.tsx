import { useRef, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import { PagedList, QueryError, Skeleton, Stack } from '../../../components';
import { colors, radii, shadows, spacing } from '../../../theme';
import { getListKey } from './listKey';
import { PageHeader, type PageHeaderProps } from './ConsolePage';
import { DetailPane } from './DetailPane';
import { RecordCard, type RecordSummary } from './RecordCard';
import { useShortcut } from './useShortcut';

interface QueuePageProps<Item>
  extends
    PageHeaderProps,
    Pick<ComponentProps<typeof PagedList<Item>>, 'query' | 'getKey' | 'empty'> {
  /** Between the title and the list. */
  filters?: ReactNode;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  renderRecord: (item: Item) => RecordSummary;
  /** Shown while no record is selected. Omit it if the page selects the first record itself. */
  placeholder?: ReactElement;
  /** The content of the detail card, which has no padding. */
  children: ReactNode;
}

/** A paged list beside the selected record. The list is one tab stop; arrow keys move within it. */
export function QueuePage<Item>({
  filters,
  query,
  getKey,
  empty,
  selectedId,
  onSelect,
  renderRecord,
  placeholder,
  children,
  ...headerProps
}: QueuePageProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const cardsByKey = useRef(new Map<string, View | null>());
  const selectedIndex = query.items.findIndex(item => getKey(item) === selectedId);
  const isSettled = query.currentData !== undefined || Boolean(query.error);
  // With nothing to list or to show, the empty or error state takes the larger detail card.
  const isBlank = isSettled && query.items.length === 0 && !selectedId;
  const blankState = query.error ? <QueryError query={query} /> : empty;
  const message = isBlank ? blankState : placeholder;

  function moveSelection(offset: number): void {
    const index = selectedIndex + offset;
    const item = query.items[index];
    if (item) {
      onSelect(getKey(item));
      cardsByKey.current.get(getKey(item))?.focus();
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  }
  useShortcut('ArrowDown', () => moveSelection(1));
  useShortcut('ArrowUp', () => moveSelection(-1));

  return (
    <View style={styles.page}>
      <View style={styles.queue}>
        <Stack style={styles.header}>
          <PageHeader {...headerProps} />
          {filters}
        </Stack>
        {!isBlank && (
          <PagedList
            key={getListKey(query)}
            ref={listRef}
            query={query}
            getKey={getKey}
            empty={empty}
            contentStyle={styles.list}
            renderItem={(item, index) => (
              <RecordCard
                {...renderRecord(item)}
                ref={card => {
                  cardsByKey.current.set(getKey(item), card);
                }}
                isSelected={index === selectedIndex}
                isTabStop={index === Math.max(selectedIndex, 0)}
                onPress={() => index !== selectedIndex && onSelect(getKey(item))}
              />
            )}
          />
        )}
      </View>
      <View style={styles.detail}>
        {!selectedId &&
          (message ? (
            <View style={styles.message}>{message}</View>
          ) : (
            <DetailPane>
              <Skeleton />
            </DetailPane>
          ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  queue: { width: '36%', minWidth: 340, maxWidth: 440 },
  header: { padding: spacing.screen, paddingBottom: spacing.sm, paddingLeft: spacing.xl },
  list: { gap: spacing.sm, paddingTop: spacing.xs, paddingLeft: spacing.xl },
  message: { flex: 1, justifyContent: 'center' },
  detail: {
    ...shadows.card,
    flex: 1,
    margin: spacing.xl,
    marginLeft: 0,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
