import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { AboutFields } from './AboutFields';
import { AddressFields } from './AddressFields';
import { SECTION_FIELDS, type Section } from './formValues';
import { HealthFields } from './HealthFields';
import type { ElderFieldsProps } from './useElderForm';

interface SectionFieldsProps extends ElderFieldsProps {
  section: Section;
  needsConsent: boolean;
}

export function SectionFields({
  control,
  section,
  needsConsent,
}: SectionFieldsProps): ReactElement {
  switch (section) {
    case 'about':
      return <AboutFields control={control} />;
    case 'address':
      return <AddressFields control={control} />;
    case 'health':
      return <HealthFields control={control} needsConsent={needsConsent} />;
  }
}

/** Names the invalid health fields beside the save button, because they may be off screen. */
export function HealthErrorSummary({ control }: ElderFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const labels = SECTION_FIELDS.health
    .filter(name => errors[name])
    .map(name => t(`family.fields.${name}`));

  return labels.length > 0 ? (
    <Notice tone="danger" message={t('family.form.checkFields', { fields: labels.join(', ') })} />
  ) : null;
}
