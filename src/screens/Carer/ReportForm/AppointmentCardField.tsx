import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAppointmentCardMutation } from '../../../api/generated';
import { BottomSheet, Button, ErrorNotice, Field, ImageSourcePicker } from '../../../components';
import { useUpload } from '../../../hooks/useUpload';
import type { PickedImage } from '../../../services';
import { AppointmentCardPhoto } from '../../Report/AppointmentCardPhoto';

interface AppointmentCardFieldProps {
  bookingId: string;
  fileId: string | null;
}

/** The photo is uploaded when it is picked, so that it is kept with no unencrypted draft file. */
export function AppointmentCardField({
  bookingId,
  fileId,
}: AppointmentCardFieldProps): ReactElement {
  const { t } = useTranslation();
  const { uploadFile, isUploading } = useUpload();
  const [deleteCard, deletion] = useDeleteAppointmentCardMutation();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState<{ image: PickedImage; error: unknown } | null>(null);

  async function uploadPhoto(image: PickedImage): Promise<void> {
    setIsPicking(false);
    setFailure(null);
    const { error } = await uploadFile({
      path: `/jobs/${bookingId}/appointment-card`,
      method: 'PUT',
      fileUri: image.uri,
      tags: ['Reports'],
    });
    setFailure(error ? { image, error } : null);
  }

  return (
    <Field label={t('report.appointmentCard')}>
      {fileId && <AppointmentCardPhoto fileId={fileId} />}
      <ErrorNotice error={failure?.error ?? deletion.error} />
      {failure && (
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          variant="text"
          requiresConnection
          onPress={() => uploadPhoto(failure.image)}
        />
      )}
      <Button
        label={t(fileId ? 'report.form.removePhoto' : 'report.form.addPhoto')}
        icon={fileId ? 'trash-2' : 'camera'}
        variant={fileId ? 'dangerText' : 'tinted'}
        size="compact"
        requiresConnection
        isLoading={isUploading || deletion.isLoading}
        onPress={() => (fileId ? deleteCard({ bookingId }) : setIsPicking(true))}
      />
      <BottomSheet
        isVisible={isPicking}
        title={t('report.form.addPhoto')}
        onClose={() => setIsPicking(false)}
      >
        <ImageSourcePicker onPick={uploadPhoto} />
      </BottomSheet>
    </Field>
  );
}
