import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the control's accessible name only. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** An error code, which is translated, or a translated message. */
  error?: string;
}

interface FieldLayoutProps extends Partial<FieldProps> {
  counter?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  error,
  counter,
  children,
}: FieldLayoutProps): ReactElement {
  const { t } = useTranslation();
  const errorMessage =
    error && /^[a-z_]+$/.test(error) ? t(`errors.${error}`, t('common.errors.invalid')) : error;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      {label && !isLabelHidden ? (
        <Text weight="medium">
          {label}
          {isOptional && (
            <Text variant="caption" color="secondary">{` (${t('common.optional')})`}</Text>
          )}
        </Text>
      ) : null}
      {children}
      {errorMessage || hint || counter ? (
        <View style={styles.footer}>
          {errorMessage ? <Icon name="alert-circle" size={16} color={colors.danger} /> : null}
          <Text
            key={errorMessage ? 'error' : 'hint'}
            variant="caption"
            role={errorMessage ? 'alert' : undefined}
            color={errorMessage ? 'danger' : 'secondary'}
            style={styles.message}
          >
            {errorMessage || hint}
          </Text>
          {counter ? (
            <Text variant="caption" color="secondary">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});

export const controlStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});
