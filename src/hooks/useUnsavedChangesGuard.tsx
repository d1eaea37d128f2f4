import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../components/ConfirmDialog';

interface UnsavedChangesGuard {
  /** Must be rendered by the screen. */
  dialog: ReactElement;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/**
 * Asks before the back button, the back gesture or any navigation removes a screen with changes.
 * While `onPreviousStep` is set, going back calls it instead.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onPreviousStep?: () => void,
): UnsavedChangesGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else if (onPreviousStep && ['GO_BACK', 'POP'].includes(data.action.type)) {
      onPreviousStep();
    } else {
      setPendingAction(data.action);
    }
  });

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    dialog: (
      <ConfirmDialog
        isVisible={pendingAction !== null}
        title={t('common.unsavedChanges.title')}
        message={t('common.unsavedChanges.message')}
        confirmLabel={t('common.unsavedChanges.discard')}
        cancelLabel={t('common.unsavedChanges.keep')}
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setPendingAction(null)}
      />
    ),
  };
}
