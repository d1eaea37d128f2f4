import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { colors, radii, spacing, useTheme } from '../theme';
import { countCharacters } from '../utils/text';
import { Field, controlStyles } from './Field';
import type { FieldProps } from './Field';
import { useKeyboardAvoidance } from './FormScrollView';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Shows a counter of user-perceived characters, and an error above the limit. */
  maxCharacterCount?: number;
  /** Gives the box the pill shape of a chat input. */
  isRounded?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value'
> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

interface SearchFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'ref'> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function TextField({
  label,
  isOptional,
  isLabelHidden,
  hint,
  error,
  maxCharacterCount,
  isRounded,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useKeyboardAvoidance(isFocused);
  const { lineHeight, ...font } = theme.getFontStyle('body', 'regular');
  const characterCount = maxCharacterCount ? countCharacters(inputProps.value) : 0;
  const fieldError = maxCharacterCount && characterCount > maxCharacterCount ? 'too_long' : error;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={fieldError}
      counter={maxCharacterCount ? `${characterCount}/${maxCharacterCount}` : undefined}
    >
      <View
        ref={boxRef}
        style={[
          controlStyles.box,
          isRounded && styles.rounded,
          isFocused && controlStyles.focused,
          Boolean(fieldError) && controlStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          accessibilityHint={hint}
          maxFontSizeMultiplier={theme.maxFontSizeMultiplier}
          placeholderTextColor={theme.isElder ? colors.textSecondary : colors.textPlaceholder}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            font,
            // iOS misaligns the text of a single-line input that has a line height.
            inputProps.multiline
              ? [styles.multiline, { lineHeight, minHeight: lineHeight * 3 + spacing.lg }]
              : { minHeight: Math.max(theme.touchTarget + 2, lineHeight + spacing.lg) },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...fieldProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="x"
              variant="plain"
              label={t('common.clearSearch')}
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  // The surrounding box draws the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  rounded: { borderRadius: radii.round, paddingHorizontal: spacing.lg },
  multiline: { paddingVertical: spacing.sm, textAlignVertical: 'top' },
  clearButton: { marginRight: -spacing.md },
});
