import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dose } from '../../../api/generated';
import { Button, ErrorNotice, OfflineHint, Stack } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { spacing, useTheme } from '../../../theme';
import { useDoseActions } from './useDoseActions';
import { useMedicationText } from './useMedicationText';

interface DoseButtonsProps {
  elderId: string;
  dose: Dose;
  note?: string;
  /** `compact` is for a row of a list. */
  size: 'regular' | 'compact';
  onDone?: () => void;
}

/** The actions that the server allows on `dose`. */
export function DoseButtons({ elderId, dose, note, size, onDone }: DoseButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const { isOnline } = useConnection();
  const { describeDoseTime } = useMedicationText();
  const { confirmDoses, undoDoses, runningAction, error } = useDoseActions(elderId);

  const buttons = [
    { action: 'undo', isAllowed: dose.canUndo, labelKey: 'undo', variant: 'neutral' },
    { action: 'missed', isAllowed: dose.canMarkMissed, labelKey: 'markMissed', variant: 'neutral' },
    {
      action: 'taken',
      isAllowed: dose.canConfirm,
      labelKey: dose.status === 'missed' ? 'confirmLate' : 'confirm',
      variant: size === 'compact' ? 'successTinted' : 'success',
    },
  ] as const;

  async function runAction(action: (typeof buttons)[number]['action']): Promise<void> {
    if (await (action === 'undo' ? undoDoses([dose]) : confirmDoses([dose], action, note))) {
      onDone?.();
    }
  }

  return (
    <Stack gap="sm">
      <ErrorNotice error={error} />
      <View style={[styles.buttons, !isStacked && styles.sideBySide]}>
        {buttons
          .filter(button => button.isAllowed)
          .map(({ action, labelKey, variant }) => (
            <Button
              key={action}
              label={t(`medication.dose.${labelKey}`)}
              accessibilityLabel={t('medication.dose.actionLabel', {
                action: t(`medication.dose.${labelKey}`),
                name: dose.name,
                time: describeDoseTime(dose),
              })}
              icon={action === 'taken' ? 'check' : undefined}
              variant={variant}
              size={size}
              isLoading={runningAction === action}
              isDisabled={!isOnline || (runningAction !== null && runningAction !== action)}
              onPress={() => runAction(action)}
              style={styles.button}
            />
          ))}
      </View>
      <OfflineHint />
    </Stack>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, maxWidth: '100%' },
});
