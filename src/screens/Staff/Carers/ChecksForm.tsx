import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  api,
  useRecordCarerChecksMutation,
  useVerifyCarerMutation,
  type CarerChecks,
  type StaffCarer,
} from '../../../api/generated';
import { BirthDateFields, Checkbox, FormTextField, Text } from '../../../components';
import { parseBirthDate, toBirthDateParts } from '../../../utils/birthDate';
import { createResolver } from '../../../utils/forms';
import { FormDialog, useEditBase, useFormSubmit } from '../components';
import { nullableTextSchema } from '../components/fieldSchemas';
import { useCarerFacts } from './useCarerFacts';

const CHECK_FIELDS = ['isIdentityChecked', 'isBackgroundChecked'] as const;

const checksSchema = z.object({
  isIdentityChecked: z.boolean(),
  isBackgroundChecked: z.boolean(),
  licenseNumber: nullableTextSchema,
  licenseExpiresOn: z
    .object({ day: z.string(), month: z.string(), year: z.string() })
    .refine(parts => !(parts.day || parts.year) || parseBirthDate(parts), { error: 'date_invalid' })
    .transform(parseBirthDate),
});

interface ChecksFormProps {
  carer: StaffCarer;
  onClose: () => void;
}

/** Saves the checks, and verifies an unverified carer once both are ticked. */
export function ChecksForm({ carer, onClose }: ChecksFormProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [recordChecks] = useRecordCarerChecksMutation();
  const [verifyCarer] = useVerifyCarerMutation();
  const [fetchCarer] = api.endpoints.getStaffCarer.useLazyQuery();
  const { listEditableFacts } = useCarerFacts();
  // Fixed at opening: a suspension by a colleague must not turn "Save" into "Verify".
  const [canVerify] = useState(carer.actions.includes('verify'));

  function getFormValues(record: StaffCarer | undefined): z.input<typeof checksSchema> {
    return {
      isIdentityChecked: Boolean(record?.identityCheckedAt),
      isBackgroundChecked: Boolean(record?.backgroundCheckedAt),
      licenseNumber: record?.licenseNumber ?? '',
      licenseExpiresOn: record?.licenseExpiresOn
        ? toBirthDateParts(record.licenseExpiresOn, i18n.language)
        : { day: '', month: '', year: '' },
    };
  }
  const form = useForm({
    resolver: createResolver(checksSchema),
    defaultValues: getFormValues(carer),
  });
  const { base, setBase, loadLatest } = useEditBase(form, {
    record: carer,
    fetchLatest: () => fetchCarer({ carerId: carer.id }),
    getFormValues,
    listFacts: listEditableFacts,
  });
  const areChecksDone = useWatch({ control: form.control, name: CHECK_FIELDS }).every(Boolean);
  const isVerifying = canVerify && areChecksDone;

  async function sendChecks(checks: CarerChecks): Promise<{ error?: unknown }> {
    const result = await recordChecks({
      carerId: carer.id,
      carerChecks: { ...checks, version: base?.version },
    });
    if (!result.data || !isVerifying) {
      return result;
    }
    // The form stays open if the verification is refused, and its next save follows this one.
    setBase(result.data);
    return verifyCarer({ carerId: carer.id });
  }
  const submit = useFormSubmit(form, {
    send: sendChecks,
    successMessage: t(isVerifying ? 'staff.carers.verified' : 'staff.saved'),
    onSuccess: onClose,
  });

  return (
    <FormDialog
      {...submit}
      title={t('staff.carers.checksTitle', { name: carer.displayName })}
      submitLabel={t(isVerifying ? 'staff.carers.verify' : 'staff.carers.saveChecks')}
      onLoadLatest={loadLatest}
      onClose={onClose}
    >
      {canVerify && <Text color="secondary">{t('staff.carers.checksMessage')}</Text>}
      {CHECK_FIELDS.map(name => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <Checkbox
              label={t(`staff.carers.checks.${name}`)}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      {carer.kind === 'nurse' && (
        <>
          <FormTextField
            control={form.control}
            name="licenseNumber"
            label={t('staff.carers.licenseNumber')}
          />
          <Controller
            control={form.control}
            name="licenseExpiresOn"
            render={({ field, fieldState }) => (
              <BirthDateFields
                label={t('staff.carers.licenseExpiry')}
                hint={t('staff.carers.licenseExpiryHint')}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
    </FormDialog>
  );
}
