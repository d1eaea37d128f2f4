import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '../theme';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

/** From this window width, the sheet is a centred dialog. */
const WIDE_WINDOW_WIDTH = 700;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls itself. The sheet is then tall. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  if (!isVisible) {
    return null;
  }

  return (
    <Dialog
      label={title}
      position={width >= WIDE_WINDOW_WIDTH ? 'center' : 'bottom'}
      isTall={!isScrollable}
      onClose={onClose}
    >
      <Row style={styles.header}>
        <Text variant="header" role="heading" maxScale={1.5} style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="x" variant="plain" label={t('common.close')} onPress={onClose} />
      </Row>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.screen, paddingRight: spacing.sm, paddingTop: spacing.md },
  fill: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.screen, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
    paddingTop: spacing.xs,
  },
});
