import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createId } from '../../../api/createId';
import {
  api,
  useCreateCarerMutation,
  useUpdateCarerMutation,
  type StaffCarer,
} from '../../../api/generated';
import { ChipGroup, FormTextField, Grid, Notice } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { createResolver } from '../../../utils/forms';
import { FormDialog, ProvinceField, useEditBase, useFormSubmit } from '../components';
import { carerFormSchema, getCarerFormValues } from './carerFormSchema';
import { useCarerFacts } from './useCarerFacts';

interface CarerFormProps {
  /** Undefined for a new carer. */
  carer: StaffCarer | undefined;
  onCreated: (carerId: string) => void;
  onClose: () => void;
}

export function CarerForm({ carer, onCreated, onClose }: CarerFormProps): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => carer?.id ?? createId());
  const [createCarer] = useCreateCarerMutation();
  const [updateCarer] = useUpdateCarerMutation();
  const [fetchCarer] = api.endpoints.getStaffCarer.useLazyQuery();
  const { listEditableFacts } = useCarerFacts();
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
  const { base, loadLatest } = useEditBase(form, {
    record: carer,
    fetchLatest: () => fetchCarer({ carerId: id }),
    getFormValues: getCarerFormValues,
    listFacts: listEditableFacts,
  });
  const submit = useFormSubmit(form, {
    send: carerInput =>
      base
        ? updateCarer({ carerId: id, carerEdit: { ...carerInput, version: base.version } })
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
      onLoadLatest={loadLatest}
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
      {base?.status === 'verified' && kind !== base.kind && (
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
