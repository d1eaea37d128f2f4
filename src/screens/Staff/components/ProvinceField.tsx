import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';

interface ProvinceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function ProvinceField<Values extends FieldValues, Output>(
  props: ProvinceFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  const options = useCodeOptions('province');

  return (
    <SelectField<string>
      label={t('staff.province')}
      options={options}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
