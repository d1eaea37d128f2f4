import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawConsentMutation, type Elder } from '../../api/generated';
import { ConfirmDialog, ListGroup, ListRow, useToast } from '../../components';
import { useFormat } from '../../hooks/useFormat';

interface HealthPrivacyGroupProps {
  title: string;
  elder: Elder;
}

/** The rows that show who read an elder's health profile, and withdraw consent for it. */
export function HealthPrivacyGroup({ title, elder }: HealthPrivacyGroupProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { formatDate } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawConsent, { isLoading, error, reset }] = useWithdrawConsentMutation();
  const { id: elderId, consent } = elder;

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmWithdrawal(): Promise<void> {
    const result = await withdrawConsent({ elderId });
    if (!result.error) {
      closeDialog();
      toast.showSuccess(t('privacy.withdraw.done'));
    }
  }

  return (
    <>
      <ListGroup title={title}>
        <ListRow
          icon="eye"
          tone="violet"
          title={t('privacy.views.title')}
          onPress={() => navigation.navigate('ProfileViews', { elderId })}
        />
        {elder.health && consent && (
          <ListRow
            icon="shield-off"
            tone="warning"
            title={t('privacy.withdraw.label')}
            subtitle={t(`family.consent.record.${consent.basis}`, {
              name: consent.givenByName || t('family.deletedAccount'),
              date: formatDate(consent.givenAt),
            })}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="shield-off"
        title={t('privacy.withdraw.title', { name: elder.name })}
        message={t('privacy.withdraw.message')}
        confirmLabel={t('privacy.withdraw.confirm')}
        isDestructive
        isLoading={isLoading}
        requiresConnection
        error={error}
        onConfirm={confirmWithdrawal}
        onCancel={closeDialog}
      />
    </>
  );
}
