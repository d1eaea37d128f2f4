import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormScrollView } from './FormScrollView';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ErrorNotice } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  requiresConnection?: boolean;
  /** The failure of the confirmed request. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? 'alert-triangle' : 'help-circle',
  isLoading,
  requiresConnection,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { isShort } = useTheme();
  if (!isVisible) {
    return null;
  }

  // A long message scrolls with both choices in view. Fields and an error need that room themselves.
  const areActionsPinned = !children && !error;
  const actions = (
    <Stack gap="sm">
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        requiresConnection={requiresConnection}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={onCancel} />
    </Stack>
  );

  return (
    <Dialog label={title} position="center" onClose={onCancel}>
      <FormScrollView
        contentContainerStyle={[styles.content, areActionsPinned && styles.messageContent]}
      >
        {!isShort && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={52} />}
        <Stack gap="xs">
          <Text variant="header" role="heading">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
        </Stack>
        {children}
        {!areActionsPinned && actions}
      </FormScrollView>
      {areActionsPinned && <View style={styles.footer}>{actions}</View>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl },
  messageContent: { paddingBottom: spacing.xs },
  footer: { padding: spacing.xl, paddingTop: spacing.md },
});
