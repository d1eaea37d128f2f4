import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native';

import { colors, spacing } from '../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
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
  /** Asks before the close button, the scrim or the back button closes the sheet. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

interface DiscardPromptProps {
  onDiscard: () => void;
  onKeep: () => void;
}

/** Replaces the footer. A second modal would have to close together with this one, which iOS mishandles. */
function DiscardPrompt({ onDiscard, onKeep }: DiscardPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        isAlert
        tone="warning"
        title={t('common.unsavedChanges.title')}
        message={t('common.unsavedChanges.message')}
      />
      <Button label={t('common.unsavedChanges.keep')} onPress={onKeep} />
      <Button label={t('common.unsavedChanges.discard')} variant="dangerText" onPress={onDiscard} />
    </>
  );
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  footer,
  isScrollable = true,
  hasUnsavedChanges = false,
  children,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!isVisible) {
    return null;
  }

  function closeSheet(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  function requestClose(): void {
    if (hasUnsavedChanges) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(true);
    } else {
      closeSheet();
    }
  }

  const shownFooter = isConfirmingDiscard ? (
    <DiscardPrompt onDiscard={closeSheet} onKeep={() => setIsConfirmingDiscard(false)} />
  ) : (
    footer
  );

  return (
    <Dialog
      label={title}
      position={width >= WIDE_WINDOW_WIDTH ? 'center' : 'bottom'}
      isTall={!isScrollable}
      onClose={requestClose}
    >
      <Row style={styles.header}>
        <Text variant="header" role="heading" maxScale={1.5} style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="x" variant="plain" label={t('common.close')} onPress={requestClose} />
      </Row>
      {isScrollable ? (
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {shownFooter ? <View style={styles.footer}>{shownFooter}</View> : null}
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
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
