import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreviewLinkCodeMutation } from '../../../api/generated';
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  Notice,
  Screen,
  SegmentedControl,
  Skeleton,
  StatusDisc,
  TextField,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { usePermission } from '../../../hooks/usePermission';
import type { ScreenProps } from '../../../navigation/types';
import { usePhoneServices } from '../../../services';
import { ConfirmLinkDialog } from './ConfirmLinkDialog';
import { Viewfinder } from './Viewfinder';

type Method = 'camera' | 'keyboard';

export function ScanLinkScreen({ route }: ScreenProps<'ScanLink'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const role = useCurrentUser().role === 'elder' ? 'elder' : 'relative';
  const { camera, device } = usePhoneServices();
  const { state: permission, requestPermission } = usePermission(camera);
  const [selectedMethod, setSelectedMethod] = useState<Method>();
  const [typedCode, setTypedCode] = useState('');
  const [isPaused, setIsPaused] = useState(false);
  const [previewLinkCode, preview] = usePreviewLinkCodeMutation();

  const isCameraRefused = permission === 'denied' || permission === 'blocked';
  const method = selectedMethod ?? (isCameraRefused ? 'keyboard' : 'camera');
  const previewCode = (code: string): void => void previewLinkCode({ body: { code } });

  const linkedCode = route.params?.code;
  useEffect(() => {
    if (linkedCode) {
      void previewLinkCode({ body: { code: linkedCode } });
    }
  }, [linkedCode, previewLinkCode]);

  function selectMethod(nextMethod: Method): void {
    setSelectedMethod(nextMethod);
    setIsPaused(false);
    preview.reset();
  }

  function cancelLink(): void {
    // The camera may still point at the QR, and would open the confirmation again at once.
    setIsPaused(true);
    preview.reset();
  }

  async function allowCamera(): Promise<void> {
    setSelectedMethod((await requestPermission()) === 'granted' ? 'camera' : 'keyboard');
  }

  function renderCamera(): ReactNode {
    if (preview.error || isPaused) {
      return (
        <>
          <StatusDisc
            icon="maximize"
            tone={preview.error ? 'danger' : 'primary'}
            title={t('family.scan.notLinked')}
          />
          <ErrorNotice error={preview.error} />
          <Button label={t('family.scan.scanAgain')} onPress={() => selectMethod('camera')} />
        </>
      );
    }
    if (preview.isSuccess) {
      return <StatusDisc icon="link" tone="primary" />;
    }
    if (!permission || preview.isLoading) {
      return <Skeleton heroHeight={320} cardCount={0} />;
    }
    if (permission === 'granted') {
      return <Viewfinder onCode={previewCode} />;
    }
    return (
      <EmptyState
        illustration="search"
        title={t('family.scan.askTitle')}
        message={t(
          permission === 'blocked' ? 'family.scan.blockedMessage' : 'family.scan.askMessage',
        )}
      >
        {permission === 'blocked' ? (
          <Button label={t('family.scan.openSettings')} onPress={device.openSettings} />
        ) : (
          <Button label={t('family.scan.allow')} icon="camera" onPress={allowCamera} />
        )}
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t(role === 'elder' ? 'family.scan.claimTitle' : 'home.scanQr')}
      footer={
        method === 'keyboard' && (
          <Button
            label={t('common.continue')}
            isLoading={preview.isLoading}
            requiresConnection
            onPress={() => previewCode(typedCode)}
          />
        )
      }
    >
      <SegmentedControl<Method>
        label={t('family.scan.method')}
        options={[
          { value: 'camera', label: t('family.scan.camera') },
          { value: 'keyboard', label: t('family.scan.keyboard') },
        ]}
        value={method}
        onChange={selectMethod}
      />
      {method === 'camera' ? (
        renderCamera()
      ) : (
        <>
          {isCameraRefused && <Notice icon="camera-off" message={t('family.scan.refused')} />}
          <Card>
            <TextField
              label={t('family.scan.codeLabel')}
              hint={t('family.scan.codeHint')}
              error={preview.error && getErrorMessage(preview.error)}
              icon="key"
              value={typedCode}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              keyboardType="ascii-capable"
              maxLength={20}
              returnKeyType="go"
              onChangeText={setTypedCode}
              onSubmitEditing={() => previewCode(typedCode)}
            />
          </Card>
        </>
      )}
      <Notice tone="neutral" icon="help-circle" message={t(`family.scan.instructions.${role}`)} />
      {preview.isSuccess && preview.originalArgs && (
        <ConfirmLinkDialog
          role={role}
          code={preview.originalArgs.body.code}
          name={preview.data.name}
          onCancel={cancelLink}
        />
      )}
    </Screen>
  );
}
