import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError } from '../../../api/errors';
import { useRequestSignInCodeMutation } from '../../../api/generated';
import { Button, TextField } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { AuthScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { AuthLayout } from '../AuthLayout';
import { PrivacyNoticeLink } from '../PrivacyNoticeLink';
import { SessionExpiredNotice } from '../SessionExpiredNotice';

export function PhoneEntryScreen({ navigation }: AuthScreenProps<'PhoneEntry'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isConsole = useAppSelector(state => state.config.appName === 'console');
  const [phone, setPhone] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const [requestCode, { isLoading }] = useRequestSignInCodeMutation();

  async function submitPhone(): Promise<void> {
    if (!phone.trim()) {
      setFieldError('phone_invalid');
      return;
    }
    setFieldError(undefined);
    const result = await requestCode({ body: { phone } });
    const { code, fields, details } = getApiError(result.error) ?? {};
    if (result.data) {
      navigation.navigate('CodeEntry', result.data);
    } else if (code === 'code_resend_too_soon') {
      // The code that was just sent is still valid.
      navigation.navigate('CodeEntry', {
        phone,
        expiresAt: String(details?.expiresAt),
        resendAt: String(details?.retryAt),
      });
    } else {
      setFieldError(fields?.phone ?? getErrorMessage(result.error));
    }
  }

  function changePhone(text: string): void {
    setPhone(text);
    setFieldError(undefined);
  }

  return (
    <AuthLayout
      icon="smartphone"
      title={t(isConsole ? 'auth.phone.consoleTitle' : 'auth.phone.title')}
      description={t('auth.phone.description')}
      footer={
        <Button
          label={t('auth.phone.submit')}
          isLoading={isLoading}
          requiresConnection
          onPress={submitPhone}
        />
      }
    >
      {isConsole && <SessionExpiredNotice />}
      <TextField
        label={t('auth.phone.label')}
        placeholder={t('auth.phone.placeholder')}
        hint={isConsole ? undefined : t('auth.phone.privacyNote')}
        error={fieldError}
        value={phone}
        onChangeText={changePhone}
        onSubmitEditing={submitPhone}
        keyboardType="phone-pad"
        autoComplete="tel"
        textContentType="telephoneNumber"
        autoFocus
      />
      {!isConsole && <PrivacyNoticeLink />}
    </AuthLayout>
  );
}
