import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createId } from '../../../api/createId';
import {
  useCreateCarerMutation,
  useUpdateCarerMutation,
  type StaffCarer,
} from '../../../api/generated';
import { ChipGroup, FormTextField, Grid, Notice } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { createResolver } from '../../../utils/forms';
import { FormDialog, ProvinceField, useFormSubmit } from '../components';
import { carerFormSchema, getCarerFormValues } from './carerFormSchema';

interface CarerFormProps {
  /** Undefined for a new carer. */
  carer: StaffCarer | undefined;
  onCreated: (carerId: string) => void;
  onClose: () => void;
}

export function CarerForm({ carer, onCreated, onClose }: CarerFormProps): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const [createCarer] = useCreateCarerMutation();
  const [updateCarer] = useUpdateCarerMutation();
  const kindOptions = useCodeOptions('carerKind');
  const optionsByField = {
    languages: useCodeOptions('spokenLanguage'),
    specialties: useCodeOptions('specialty'),
    traits: useCodeOptions('trait'),
  };

  const form = useForm({
    resolver: createResolver(carerFormSchema),
    defaultValues: getCarerFormValues(carer),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const submit = useFormSubmit(form, {
    send: carerInput =>
      carer
        ? updateCarer({ carerId: carer.id, carerInput })
        : createCarer({ body: { id, ...carerInput } }),
    successMessage: t(carer ? 'staff.saved' : 'staff.carers.created'),
    onSuccess() {
      onClose();
      if (!carer) {
        onCreated(id);
      }
    },
  });

  return (
    <FormDialog
      {...submit}
      title={t(carer ? 'staff.carers.edit' : 'staff.carers.add')}
      onClose={onClose}
    >
      <FormTextField control={control} name="displayName" label={t('staff.carers.name')} />
      <Grid>
        <FormTextField
          control={control}
          name="phone"
          label={t('staff.carers.phone')}
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="yearsExperience"
          label={t('staff.carers.yearsExperience')}
          inputMode="numeric"
        />
      </Grid>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <ChipGroup
            label={t('staff.carers.kind')}
            options={kindOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {carer?.status === 'verified' && kind !== carer.kind && (
        <Notice tone="warning" isAlert message={t('staff.carers.kindChange')} />
      )}
      <Grid>
        <ProvinceField control={control} name="province" />
        <FormTextField
          control={control}
          name="radiusKm"
          label={t('staff.carers.radiusKm')}
          placeholder={t('staff.carers.standardRadius')}
          inputMode="numeric"
        />
      </Grid>
      <FormTextField
        control={control}
        name="pin"
        label={t('staff.carers.base')}
        hint={t('staff.pinHint')}
      />
      {(['languages', 'specialties', 'traits'] as const).map(name => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <ChipGroup<string>
              isMultiple
              label={t(`staff.carers.${name}`)}
              options={optionsByField[name]}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </FormDialog>
  );
}
