import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConsentBasis } from '../../api/generated';
import { Checkbox, Field, Stack, Text } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';

interface ConsentFieldProps {
  value: ConsentBasis | null;
  onChange: (basis: ConsentBasis | null) => void;
  error?: string;
}

/** The consent wording, and the confirmations that the user's role can give. */
export function ConsentField({ value, onChange, error }: ConsentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const bases: ConsentBasis[] = role === 'elder' ? ['self'] : ['elder_agreed', 'legal_guardian'];

  return (
    <Stack gap="sm">
      <Text variant="caption" color="secondary">
        {t('family.consent.wording')}
      </Text>
      <Field error={error}>
        {bases.map(basis => (
          <Checkbox
            key={basis}
            label={t(`family.consent.basis.${basis}`)}
            value={value === basis}
            onChange={isChecked => onChange(isChecked ? basis : null)}
          />
        ))}
      </Field>
    </Stack>
  );
}
