import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, Text, useKeyboardAvoidance } from '../../../components';
import { colors, radii, spacing } from '../../../theme';
import { normalizeDigits } from '../../../utils/text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  error: string | undefined;
  isEditable: boolean;
  onChange: (code: string) => void;
}

/** Six boxes drawn under one transparent input, so that paste and SMS autofill work. */
export function CodeInput({ value, error, isEditable, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const controlRef = useKeyboardAvoidance(isFocused);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <Field error={error}>
      <View ref={controlRef}>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                error !== undefined && styles.invalidBox,
                isEditable && isFocused && index === activeIndex && styles.activeBox,
                !isEditable && styles.disabledBox,
              ]}
            >
              <Text variant="title" color="primary" maxScale={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code.label')}
          value={value}
          // `maxLength` would cut a pasted "123 456" before its space is removed.
          onChangeText={text =>
            onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          editable={isEditable}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  disabledBox: { borderColor: colors.border, backgroundColor: colors.muted },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.transparent },
});
