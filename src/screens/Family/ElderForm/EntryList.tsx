import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Field, IconButton, Stack, TextField } from '../../../components';
import { spacing } from '../../../theme';
import type { ElderFieldsProps } from './useElderForm';

interface EntryListProps extends ElderFieldsProps {
  name: 'drugAllergies' | 'otherConditions' | 'otherDevices';
}

/** One input for each entry, so that typed text is saved without a separate "add" step. */
export function EntryList({ control, name }: EntryListProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [addedIndex, setAddedIndex] = useState<number>();
  const entries = field.value;

  function addEntry(): void {
    setAddedIndex(entries.length);
    field.onChange([...entries, '']);
  }

  return (
    <Field error={fieldState.error?.message}>
      <Stack gap="sm">
        {entries.map((entry, index) => {
          const label = t(`family.form.entryLabel.${name}`, { number: index + 1 });
          return (
            <TextField
              key={index}
              label={label}
              isLabelHidden
              placeholder={label}
              value={entry}
              autoFocus={index === addedIndex}
              autoCorrect={false}
              onChangeText={text =>
                field.onChange(
                  entries.map((other, otherIndex) => (otherIndex === index ? text : other)),
                )
              }
              trailing={
                <View style={styles.removeButton}>
                  <IconButton
                    icon="x"
                    variant="plain"
                    label={t('family.form.removeEntry', { label })}
                    onPress={() =>
                      field.onChange(entries.filter((_other, otherIndex) => otherIndex !== index))
                    }
                  />
                </View>
              }
            />
          );
        })}
        <Button
          label={t(`family.form.addEntry.${name}`)}
          icon="plus"
          variant="tinted"
          size="compact"
          onPress={addEntry}
        />
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.md } });
