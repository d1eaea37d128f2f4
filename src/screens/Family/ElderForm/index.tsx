import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { useTheme } from '../../../theme';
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

/** Names the invalid fields beside the submit button when they may be off screen. */
export function ErrorSummary({
  control,
  section,
}: Omit<SectionFieldsProps, 'needsConsent'>): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const { isShort } = useTheme();
  const labels = SECTION_FIELDS[section]
    .filter(name => errors[name])
    .map(name => t(`family.fields.${name}`));

  return labels.length > 0 && (section === 'health' || isShort) ? (
    <Text variant="caption" weight="medium" color="danger" align="center" maxScale={1.3}>
      {t('family.form.checkFields', { fields: labels.join(', ') })}
    </Text>
  ) : null;
}
