import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createId } from '../../../api/createId';
import { api, useSaveHospitalMutation, type StaffHospital } from '../../../api/generated';
import { FormTextField, Grid } from '../../../components';
import { createResolver } from '../../../utils/forms';
import { FormDialog, ProvinceField, useEditBase, useFormSubmit } from '../components';
import { nullableTextSchema, pinTextSchema, provinceSchema } from '../components/fieldSchemas';
import { formatHospitalPin, listHospitalFacts } from './hospitalFacts';

const hospitalFormSchema = z.object({
  nameTh: z.string().trim().min(1),
  nameEn: nullableTextSchema,
  province: provinceSchema,
  code: nullableTextSchema,
  pin: nullableTextSchema.pipe(pinTextSchema.nullable()),
});

function getFormValues(hospital: StaffHospital | undefined): z.input<typeof hospitalFormSchema> {
  return {
    nameTh: hospital?.nameTh ?? '',
    nameEn: hospital?.nameEn ?? '',
    province: hospital?.province ?? null,
    code: hospital?.code ?? '',
    pin: hospital ? formatHospitalPin(hospital) : '',
  };
}

interface HospitalFormProps {
  /** Undefined for a new hospital. */
  hospital: StaffHospital | undefined;
  onCreated: (hospitalId: string) => void;
  onClose: () => void;
}

export function HospitalForm({ hospital, onCreated, onClose }: HospitalFormProps): ReactElement {
  const { t } = useTranslation();
  const [hospitalId] = useState(() => hospital?.id ?? createId());
  const [saveHospital] = useSaveHospitalMutation();
  const [fetchHospital] = api.endpoints.getStaffHospital.useLazyQuery();
  const form = useForm({
    resolver: createResolver(hospitalFormSchema),
    defaultValues: getFormValues(hospital),
  });
  const { control } = form;
  const { base, loadLatest } = useEditBase(form, {
    record: hospital,
    fetchLatest: () => fetchHospital({ hospitalId }),
    getFormValues,
    listFacts: record => listHospitalFacts(record, t),
  });
  const submit = useFormSubmit(form, {
    send: values =>
      saveHospital({ hospitalId, hospitalInput: { ...values, version: base?.version } }),
    successMessage: t('staff.saved'),
    onSuccess() {
      onClose();
      if (!hospital) {
        onCreated(hospitalId);
      }
    },
  });

  return (
    <FormDialog
      {...submit}
      title={t(hospital ? 'staff.hospitals.edit' : 'staff.hospitals.add')}
      onLoadLatest={loadLatest}
      onClose={onClose}
    >
      <FormTextField control={control} name="nameTh" label={t('staff.hospitals.fields.nameTh')} />
      <FormTextField
        control={control}
        name="nameEn"
        label={t('staff.hospitals.fields.nameEn')}
        isOptional
      />
      <Grid>
        <ProvinceField control={control} name="province" />
        <FormTextField
          control={control}
          name="code"
          label={t('staff.hospitals.fields.code')}
          isOptional
        />
      </Grid>
      <FormTextField
        control={control}
        name="pin"
        label={t('staff.hospitals.location')}
        hint={t('staff.pinHint')}
        isOptional
      />
    </FormDialog>
  );
}
