import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import { getApiError } from '../../../api/errors';
import { createResolver } from '../../../utils/forms';
import { createSectionSchema, SECTION_FIELDS, SECTIONS } from './formValues';
import type { ElderFormValues, Section } from './formValues';

type ElderForm = UseFormReturn<ElderFormValues>;

export interface ElderFieldsProps {
  control: Control<ElderFormValues>;
}

/** A form that holds the whole profile and validates the `section` on screen. */
export function useElderForm(section: Section, defaultValues: ElderFormValues): ElderForm {
  return useForm({ defaultValues, resolver: createResolver(createSectionSchema(section)) });
}

/** Shows the server's field errors in `form`, and returns the first section that has one. */
export function setServerErrors(error: unknown, form: ElderForm): Section | undefined {
  const fieldErrors = Object.entries(getApiError(error)?.fields ?? {});
  const invalidSections = SECTIONS.flatMap(section =>
    SECTION_FIELDS[section].flatMap(name => {
      // The server nests the health fields, as in `health.drugAllergies.0`.
      const [, code] = fieldErrors.find(([path]) => path.split('.').includes(name)) ?? [];
      if (code) {
        form.setError(name, { type: 'server', message: code });
      }
      return code ? [section] : [];
    }),
  );
  return invalidSections[0];
}
