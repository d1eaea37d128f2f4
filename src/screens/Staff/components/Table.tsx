import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PagedList, Text, Touchable } from '../../../components';
import { colors, radii, shadows, spacing } from '../../../theme';
import { getListKey } from './listKey';

const CHEVRON_SIZE = 20;

export interface TableColumn<Item> {
  title: string;
  /** The column's share of the width. */
  flex: number;
  renderCell: (item: Item) => ReactNode;
}

interface TableProps<Item> extends Pick<
  ComponentProps<typeof PagedList<Item>>,
  'query' | 'getKey' | 'empty'
> {
  columns: TableColumn<Item>[];
  /** Returns what pressing the row does, if anything. */
  getAction: (item: Item) => (() => void) | undefined;
}

export function TableCell({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.cellText}>
      <Text weight="medium">{title}</Text>
      {detail ? (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

/** A paged, virtualised list in columns, which fills the rest of a `ConsolePage`. */
export function Table<Item>({ columns, getAction, ...listProps }: TableProps<Item>): ReactElement {
  function renderRow(item: Item): ReactElement {
    const onPress = getAction(item);
    const cells = columns.map(({ title, flex, renderCell }) => (
      <View key={title} style={[styles.cell, { flex }]}>
        {renderCell(item)}
      </View>
    ));
    return onPress ? (
      <Touchable onPress={onPress} style={styles.row}>
        {cells}
        <Icon name="chevron-right" size={CHEVRON_SIZE} />
      </Touchable>
    ) : (
      <View tabIndex={0} style={[styles.row, styles.withoutChevron]}>
        {cells}
      </View>
    );
  }

  const { items, currentData, error } = listProps.query;
  const isLoading = currentData === undefined && !error;
  const blankStyle = isLoading ? styles.skeleton : styles.message;
  return (
    <View style={styles.table}>
      <View style={[styles.row, styles.withoutChevron, styles.header]}>
        {columns.map(({ title, flex }) => (
          <Text key={title} variant="caption" weight="semibold" color="secondary" style={{ flex }}>
            {title}
          </Text>
        ))}
      </View>
      <PagedList
        key={getListKey(listProps.query)}
        {...listProps}
        renderItem={renderRow}
        contentStyle={items.length > 0 ? styles.rows : blankStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    ...shadows.card,
    flex: 1,
    marginBottom: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  rows: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  skeleton: { paddingTop: spacing.xl },
  message: { flexGrow: 1, justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 72,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.screen,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    outlineOffset: -2,
  },
  withoutChevron: { paddingRight: spacing.screen + spacing.lg + CHEVRON_SIZE },
  header: { minHeight: 44, backgroundColor: colors.muted },
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cellText: { flex: 1 },
});
