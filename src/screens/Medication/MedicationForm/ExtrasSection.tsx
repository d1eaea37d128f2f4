import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Field, FormTextField, Grid } from '../../../components';
import { useServices, type ImageSource } from '../../../services';
import { PackPhoto } from '../components/PackPhoto';
import type { MedicationFormValues } from './schema';

const MAX_NOTES_LENGTH = 500;
const PHOTO_SOURCES = [
  { source: 'camera', icon: 'camera', labelKey: 'takePhoto' },
  { source: 'gallery', icon: 'image', labelKey: 'choosePhoto' },
] as const;

export function ExtrasSection({
  control,
}: {
  control: Control<MedicationFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { images } = useServices();
  const { field: photo } = useController({ control, name: 'photo' });
  const [openSource, setOpenSource] = useState<ImageSource | null>(null);
  const [pickError, setPickError] = useState<string>();

  async function pickPhoto(source: ImageSource): Promise<void> {
    setOpenSource(source);
    setPickError(undefined);
    const result = await images.pickImage(source);
    setOpenSource(null);
    if (result.status === 'picked') {
      photo.onChange({ fileId: null, localUri: result.image.uri });
    } else if (result.status !== 'cancelled') {
      setPickError(
        t(`medication.form.${result.status === 'denied' ? 'photoDenied' : 'photoFailed'}`),
      );
    }
  }

  return (
    <Card title={t('medication.form.extrasSection')}>
      <Field
        label={t('medication.dose.packPhoto')}
        isOptional
        hint={t('medication.form.photoHint')}
        error={pickError}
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
          <Grid>
            {PHOTO_SOURCES.map(({ source, icon, labelKey }) => (
              <Button
                key={source}
                label={t(`medication.form.${labelKey}`)}
                icon={icon}
                variant="tinted"
                size="compact"
                isLoading={openSource === source}
                onPress={() => pickPhoto(source)}
              />
            ))}
          </Grid>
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
