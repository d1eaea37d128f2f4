import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setFieldErrors } from '../../../api/errors';
import { useUpdateCurrentUserMutation } from '../../../api/generated';
import { BottomSheet, Button, FormTextField, useToast } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useAppDispatch } from '../../../store/hooks';
import { userLoaded } from '../../../store/sessionSlice';
import { createResolver } from '../../../utils/forms';
import { displayNameSchema } from '../../Auth/displayNameSchema';

const nameFormSchema = z.object({ displayName: displayNameSchema });

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const [updateUser, { isLoading }] = useUpdateCurrentUserMutation();
  const form = useForm({
    resolver: createResolver(nameFormSchema),
    defaultValues: { displayName },
  });

  const saveName = form.handleSubmit(async body => {
    const { data, error } = await updateUser({ body });
    if (data) {
      dispatch(userLoaded(data));
      toast.showSuccess(t('settings.name.saved'));
      onClose();
    } else if (!setFieldErrors(error, form)) {
      form.setError('displayName', { message: getErrorMessage(error) });
    }
  });

  return (
    <BottomSheet
      isVisible
      title={t('settings.name.edit')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isLoading}
          requiresConnection
          onPress={saveName}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('settings.name.label')}
        hint={t('auth.registration.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        autoFocus
        onSubmitEditing={saveName}
      />
    </BottomSheet>
  );
}
