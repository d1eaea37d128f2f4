import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Field, FormTextField, ImageSourcePicker } from '../../../components';
import { PackPhoto } from '../components/PackPhoto';
import type { MedicationFormValues } from './schema';

const MAX_NOTES_LENGTH = 500;

export function ExtrasSection({
  control,
}: {
  control: Control<MedicationFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { field: photo } = useController({ control, name: 'photo' });

  return (
    <Card title={t('medication.form.extrasSection')}>
      <Field
        label={t('medication.dose.packPhoto')}
        isOptional
        hint={t('medication.form.photoHint')}
      >
        <PackPhoto {...photo.value} />
        {photo.value.fileId || photo.value.localUri ? (
          <Button
            label={t('medication.form.removePhoto')}
            icon="x"
            variant="neutral"
            size="compact"
            onPress={() => photo.onChange({ fileId: null })}
          />
        ) : (
          <ImageSourcePicker
            onPick={image => photo.onChange({ fileId: null, localUri: image.uri })}
          />
        )}
      </Field>
      <FormTextField
        control={control}
        name="notes"
        label={t('medication.form.notes')}
        placeholder={t('medication.form.notesPlaceholder')}
        isOptional
        multiline
        maxCharacterCount={MAX_NOTES_LENGTH}
      />
    </Card>
  );
}
