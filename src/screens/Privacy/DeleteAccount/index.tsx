import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccountMutation } from '../../../api/generated';
import {
  Button,
  ConfirmDialog,
  ListGroup,
  ListRow,
  Screen,
  Text,
  useToast,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useAppDispatch } from '../../../store/hooks';
import { signedOut } from '../../../store/sessionSlice';
import { ExportRow } from '../ExportRow';

const EFFECT_STYLES = {
  account: { icon: 'user-x', tone: 'danger' },
  ownProfiles: { icon: 'heart', tone: 'danger' },
  carerProfile: { icon: 'briefcase', tone: 'danger' },
  sharedProfiles: { icon: 'users', tone: 'neutral' },
  payments: { icon: 'file-text', tone: 'neutral' },
} as const;

const FAMILY_EFFECTS = ['account', 'ownProfiles', 'sharedProfiles', 'payments'] as const;
const CARER_EFFECTS = ['account', 'carerProfile'] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { role } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAccount, { isLoading, error, reset }] = useDeleteAccountMutation();

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmDeletion(): Promise<void> {
    const result = await deleteAccount();
    if (!result.error) {
      setIsConfirming(false);
      dispatch(signedOut());
      toast.showSuccess(t('privacy.deleteAccount.done'));
    }
  }

  return (
    <Screen
      title={t('privacy.deleteAccount.title')}
      footer={
        <Button
          label={t('privacy.deleteAccount.submit')}
          variant="danger"
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Text>{t('privacy.deleteAccount.message')}</Text>
      <ListGroup>
        {(role === 'carer' ? CARER_EFFECTS : FAMILY_EFFECTS).map(effect => (
          <ListRow
            key={effect}
            {...EFFECT_STYLES[effect]}
            title={t(`privacy.deleteAccount.effects.${effect}.title`)}
            subtitle={t(`privacy.deleteAccount.effects.${effect}.body`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('privacy.deleteAccount.heading')}>
        <ExportRow />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('privacy.deleteAccount.confirmTitle')}
        message={t('privacy.deleteAccount.message')}
        confirmLabel={t('privacy.deleteAccount.confirm')}
        isDestructive
        isLoading={isLoading}
        requiresConnection
        error={error}
        onConfirm={confirmDeletion}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
