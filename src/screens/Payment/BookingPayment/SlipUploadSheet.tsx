import { Image } from 'expo-image';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createId } from '../../../api/createId';
import type { Payment } from '../../../api/generated';
import {
  BottomSheet,
  Button,
  ErrorNotice,
  ImageSourcePicker,
  Notice,
  Text,
  useToast,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUpload } from '../../../hooks/useUpload';
import { colors, radii } from '../../../theme';
import { formatBaht } from '../../../utils/text';
import { usePaymentText } from '../usePaymentText';

interface SlipUploadSheetProps {
  payment: Payment;
  isVisible: boolean;
  /** Called when an upload fails, since the sheet may have been closed meanwhile. */
  onOpen: () => void;
  onClose: () => void;
}

interface SlipDraft {
  /** Kept across retries, so that the server stores the slip once. */
  id: string;
  uri: string;
  error?: unknown;
}

export function SlipUploadSheet({
  payment,
  isVisible,
  onOpen,
  onClose,
}: SlipUploadSheetProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { showSuccess } = useToast();
  const { getUploaderName } = usePaymentText();
  const { height } = useWindowDimensions();
  const { uploadFile, isUploading, progress } = useUpload();
  const [draft, setDraft] = useState<SlipDraft | null>(null);
  const pendingSlip = payment.slips.find(
    ({ id, status }) => status === 'pending' && id !== draft?.id,
  );
  const percent = Math.round(progress * 100);

  async function sendSlip({ id, uri }: SlipDraft): Promise<void> {
    setDraft({ id, uri });
    const { error } = await uploadFile({
      path: `/payments/${payment.id}/slips`,
      fileUri: uri,
      fields: { id },
      tags: ['Payments', 'Bookings'],
    });
    if (error) {
      setDraft({ id, uri, error });
      onOpen();
      return;
    }
    setDraft(null);
    showSuccess(t('payment.upload.sent'));
    onClose();
  }

  const sendLabel = draft?.error ? t('common.retry') : t('payment.upload.send');
  const footer = draft && (
    <>
      {isUploading && (
        <View
          accessible
          role="progressbar"
          aria-label={t('payment.upload.send')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
      <Button
        label={isUploading ? t('payment.upload.progress', { percent }) : sendLabel}
        icon="send"
        isLoading={isUploading}
        requiresConnection
        onPress={() => sendSlip(draft)}
      />
      <Button
        label={t('payment.upload.chooseAnother')}
        variant="text"
        isDisabled={isUploading}
        onPress={() => setDraft(null)}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(pendingSlip ? 'payment.upload.replace' : 'payment.upload.open')}
      footer={footer}
      onClose={onClose}
    >
      <ErrorNotice error={draft?.error} />
      {pendingSlip && (
        <Notice
          message={
            pendingSlip.uploadedBy === user.id
              ? t('payment.upload.replacesOwnSlip')
              : t('payment.upload.replacesSlip', { name: getUploaderName(pendingSlip) })
          }
        />
      )}
      {draft ? (
        <>
          <Image
            accessible
            accessibilityLabel={t('payment.upload.preview')}
            source={{ uri: draft.uri }}
            contentFit="contain"
            cachePolicy="none"
            style={[styles.preview, { height: height * 0.42 }]}
          />
          <Text color="secondary" align="center">
            {t('payment.upload.check', { amount: formatBaht(payment.amount) })}
          </Text>
        </>
      ) : (
        <ImageSourcePicker
          hints={{
            gallery: t('payment.upload.galleryHint'),
            camera: t('payment.upload.cameraHint'),
          }}
          onPick={({ uri }) => setDraft({ id: createId(), uri })}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.field, backgroundColor: colors.muted },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  bar: { height: '100%', backgroundColor: colors.primary },
});
