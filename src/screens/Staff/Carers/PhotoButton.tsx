import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffCarer } from '../../../api/generated';
import { Button, useToast } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useUpload } from '../../../hooks/useUpload';
import { useServices } from '../../../services';

export function PhotoButton({ carer }: { carer: StaffCarer }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const { images } = useServices();
  const { uploadFile, isUploading } = useUpload();

  async function replacePhoto(): Promise<void> {
    const result = await images.pickImage();
    if (result.status === 'failed') {
      toast.showError(t('common.errors.image_corrupt'));
    }
    if (result.status !== 'picked') {
      return;
    }
    const { error } = await uploadFile({
      path: `/staff-api/carers/${carer.id}/photo`,
      method: 'PUT',
      fileUri: result.image.uri,
      tags: ['Carers'],
    });
    if (error) {
      toast.showError(getErrorMessage(error));
    } else {
      toast.showSuccess(t('staff.carers.photoSaved'));
    }
  }

  return (
    <Button
      label={t(carer.photoFileId ? 'staff.carers.changePhoto' : 'staff.carers.addPhoto')}
      icon="camera"
      variant="tinted"
      size="compact"
      isLoading={isUploading}
      onPress={replacePhoto}
    />
  );
}
