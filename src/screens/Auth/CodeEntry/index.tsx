import { createElement, useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError } from '../../../api/errors';
import { useRequestSignInCodeMutation, useVerifySignInCodeMutation } from '../../../api/generated';
import { Button, Countdown, Notice, Stack, useToast } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { AuthScreenProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../store/hooks';
import { signedIn } from '../../../store/sessionSlice';
import { formatPhone } from '../../../utils/text';
import { AuthLayout } from '../AuthLayout';
import { CodeEntryAccessoryContext } from './accessory';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { CodeTimers } from './CodeTimers';

export function CodeEntryScreen({ route, navigation }: AuthScreenProps<'CodeEntry'>): ReactElement {
  const { phone, expiresAt, resendAt } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const accessory = useContext(CodeEntryAccessoryContext);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [lockedUntil, setLockedUntil] = useState<string>();
  const [verifyCode, { isLoading: isVerifying }] = useVerifySignInCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestSignInCodeMutation();

  function showFailure(error: unknown): void {
    const apiError = getApiError(error);
    if (apiError?.code === 'phone_locked') {
      setLockedUntil(String(apiError.details?.retryAt));
    } else {
      setErrorMessage(getErrorMessage(error));
    }
    // After a network failure the digits are kept, so that Confirm retries them.
    if (apiError) {
      setCode('');
    }
  }

  async function submitCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(t('auth.code.incomplete'));
      return;
    }
    setErrorMessage(undefined);
    const { data, error } = await verifyCode({ body: { phone, code: enteredCode } });
    if (data) {
      dispatch(signedIn(data));
    } else {
      showFailure(error);
    }
  }

  function changeCode(enteredCode: string): void {
    if (isVerifying) {
      return;
    }
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === CODE_LENGTH) {
      void submitCode(enteredCode);
    }
  }

  async function resendCode(): Promise<void> {
    const { data, error } = await requestCode({ body: { phone } });
    if (data) {
      navigation.setParams(data);
      changeCode('');
      toast.showSuccess(t('auth.code.resent'));
    } else {
      showFailure(error);
    }
  }

  return (
    <AuthLayout
      icon="message-square"
      title={t('auth.code.title')}
      description={t('auth.code.description', { phone: formatPhone(phone) })}
      footer={
        <Button
          label={t('auth.code.submit')}
          isLoading={isVerifying}
          isDisabled={lockedUntil !== undefined}
          requiresConnection
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeInput
        value={code}
        error={errorMessage}
        isEditable={!lockedUntil}
        onChange={changeCode}
      />
      {lockedUntil ? (
        <Stack gap="sm">
          <Notice isAlert tone="danger" icon="lock" title={t('auth.code.lockedTitle')} />
          <Countdown
            until={lockedUntil}
            align="center"
            formatLabel={time => t('auth.code.lockedFor', { time })}
            onExpire={() => setLockedUntil(undefined)}
          />
        </Stack>
      ) : (
        <Stack key={expiresAt}>
          <CodeTimers
            expiresAt={expiresAt}
            resendAt={resendAt}
            isResending={isResending}
            onResend={resendCode}
          />
          {accessory && createElement(accessory, { phone, onCode: changeCode })}
        </Stack>
      )}
    </AuthLayout>
  );
}
