import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRedeemLinkCodeMutation, type ConsentBasis } from '../../../api/generated';
import { ConfirmDialog, useToast } from '../../../components';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import { createConsent } from '../consent';
import { ConsentField } from '../ConsentField';

interface ConfirmLinkDialogProps {
  /** An elder claims the profile, and gives their own consent. */
  role: 'relative' | 'elder';
  code: string;
  name: string;
  onCancel: () => void;
}

export function ConfirmLinkDialog({
  role,
  code,
  name,
  onCancel,
}: ConfirmLinkDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { selectElder } = useSelectedElder();
  const [redeemLinkCode, { isLoading, isSuccess, error }] = useRedeemLinkCodeMutation();
  const [consentBasis, setConsentBasis] = useState<ConsentBasis | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isConsentMissing = role === 'elder' && consentBasis === null;

  async function redeemCode(): Promise<void> {
    setIsSubmitted(true);
    if (isConsentMissing) {
      return;
    }
    const consent = consentBasis ? createConsent(consentBasis) : undefined;
    const { data: elder } = await redeemLinkCode({ body: { code, consent } });
    if (elder) {
      selectElder(elder.id);
      toast.showSuccess(t(`family.scan.confirm.${role}.done`, { name }));
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }

  return (
    <ConfirmDialog
      isVisible={!isSuccess}
      icon="link"
      title={t(`family.scan.confirm.${role}.title`, { name })}
      message={t(`family.scan.confirm.${role}.message`)}
      confirmLabel={t(`family.scan.confirm.${role}.label`)}
      isLoading={isLoading}
      requiresConnection
      error={error}
      onConfirm={redeemCode}
      onCancel={onCancel}
    >
      {role === 'elder' && (
        <ConsentField
          value={consentBasis}
          error={isSubmitted && isConsentMissing ? 'consent_required' : undefined}
          onChange={setConsentBasis}
        />
      )}
    </ConfirmDialog>
  );
}
