import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, radii, spacing, useTheme } from '../theme';
import { BottomSheet } from './BottomSheet';
import type { Option } from './Chip';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { PickerField } from './PickerField';
import { Text } from './Text';
import { SearchField } from './TextField';
import { Touchable } from './Touchable';

/** A list with more options than this has a search field. */
const MAX_UNSEARCHED_OPTION_COUNT = 12;

interface SelectOption<Value extends string> extends Option<Value> {
  /** Also matched by the search, such as the label in the other language. */
  keywords?: string;
}

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  placeholder?: string;
  onChange: (value: Value) => void;
}

interface SelectRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/\s/g, '');
}

export function SelectRow({
  label,
  description,
  isSelected,
  onPress,
}: SelectRowProps): ReactElement {
  const { touchTarget } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, { minHeight: touchTarget }, isSelected && styles.selectedRow]}
    >
      <View style={styles.rowText}>
        <Text weight={isSelected ? 'semibold' : 'medium'} color={isSelected ? 'primary' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        color={isSelected ? colors.primary : colors.controlBorder}
      />
    </Touchable>
  );
}

/** A field that chooses one option in a sheet. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const hasSearch = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const matchingOptions = options.filter(option =>
    normalizeSearchText(`${option.label}${option.keywords ?? ''}`).includes(
      normalizeSearchText(searchText),
    ),
  );

  function closeSheet(): void {
    setIsOpen(false);
    setSearchText('');
  }

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <SelectRow
        key={option.value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => {
          onChange(option.value);
          closeSheet();
        }}
      />
    );
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={fieldProps.label}
        isScrollable={!hasSearch}
        onClose={closeSheet}
      >
        {hasSearch ? (
          <>
            <View style={styles.search}>
              <SearchField
                label={t('common.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            </View>
            <FlatList
              data={matchingOptions}
              keyExtractor={option => option.value}
              initialNumToRender={16}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.list}
              ListEmptyComponent={
                <Text color="secondary" align="center">
                  {t('common.noResults')}
                </Text>
              }
              renderItem={({ item }) => renderOption(item)}
            />
          </>
        ) : (
          <View style={styles.shortList}>{options.map(renderOption)}</View>
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  list: { padding: spacing.sm },
  shortList: { marginHorizontal: -spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  rowText: { flex: 1 },
});
