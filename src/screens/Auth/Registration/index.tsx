import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setFieldErrors } from '../../../api/errors';
import { useCreateUserMutation } from '../../../api/generated';
import {
  Button,
  Field,
  FormTextField,
  OptionCard,
  Stack,
  Text,
  useToast,
} from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useSignOut } from '../../../hooks/useSignOut';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { userLoaded } from '../../../store/sessionSlice';
import { createResolver } from '../../../utils/forms';
import { AuthLayout } from '../AuthLayout';
import { displayNameSchema } from '../displayNameSchema';

const ROLES = [
  { role: 'relative', icon: 'users' },
  { role: 'elder', icon: 'heart' },
] as const;

const registrationSchema = z.object({
  role: z.enum(['relative', 'elder']),
  displayName: displayNameSchema,
});

export function RegistrationScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const language = useAppSelector(state => state.preferences.language);
  const { signOut, isSigningOut } = useSignOut();
  const [createUser, { isLoading }] = useCreateUserMutation();
  const form = useForm({
    resolver: createResolver(registrationSchema),
    defaultValues: { displayName: '' },
  });

  const submitRegistration = form.handleSubmit(async values => {
    const { data, error } = await createUser({ body: { ...values, language } });
    if (data) {
      dispatch(userLoaded(data));
    } else if (!setFieldErrors(error, form)) {
      toast.showError(getErrorMessage(error));
    }
  });

  return (
    <AuthLayout
      icon="user-check"
      title={t('auth.registration.title')}
      description={t('auth.registration.description')}
      footer={
        <Button
          label={t('auth.registration.submit')}
          isLoading={isLoading}
          requiresConnection
          onPress={submitRegistration}
        />
      }
    >
      <Controller
        control={form.control}
        name="role"
        render={({ field, fieldState }) => (
          <Field error={fieldState.error && t('auth.registration.roleRequired')}>
            <Stack role="radiogroup" aria-label={t('auth.registration.roleLabel')}>
              {ROLES.map(({ role, icon }) => (
                <OptionCard
                  key={role}
                  icon={icon}
                  title={t(`auth.registration.${role}`)}
                  description={t(`auth.registration.${role}Description`)}
                  isSelected={field.value === role}
                  onPress={() => field.onChange(role)}
                />
              ))}
            </Stack>
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.registration.nameLabel')}
        hint={t('auth.registration.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitRegistration}
      />
      <Text variant="caption" color="secondary">
        {t('auth.registration.carerNote')}
      </Text>
      <Button
        label={t('auth.useAnotherNumber')}
        variant="text"
        isLoading={isSigningOut}
        onPress={signOut}
      />
    </AuthLayout>
  );
}
