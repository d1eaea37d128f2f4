import { useRef, useState } from 'react';

import { createId } from '../../../api/createId';
import {
  useCreateMedicationMutation,
  useDeleteMedicationPhotoMutation,
  useUpdateMedicationMutation,
  type Medication,
} from '../../../api/generated';
import { useUpload } from '../../../hooks/useUpload';
import type { MedicationFormValues } from './schema';

export interface SaveFailure {
  status: 'failed' | 'photoFailed';
  error: unknown;
}

type SaveResult = { status: 'saved'; medication: Medication } | SaveFailure;

interface MedicationSaver {
  medicationId: string;
  /** Sets the `version` that the next update sends. */
  setBaseVersion: (baseVersion: number) => void;
  saveMedication: (values: MedicationFormValues, allowRepeatedDose: boolean) => Promise<SaveResult>;
}

/** Saves the fields and then the photo. Any failed attempt can be repeated, also with new values. */
export function useSaveMedication(elderId: string, original?: Medication): MedicationSaver {
  const [medicationId] = useState(() => original?.id ?? createId());
  const [createMedication] = useCreateMedicationMutation();
  const [updateMedication] = useUpdateMedicationMutation();
  const [deletePhoto] = useDeleteMedicationPhotoMutation();
  const { uploadFile } = useUpload();
  const version = useRef(original?.version);
  const hasSentCreate = useRef(false);

  async function saveFields(
    fields: Omit<MedicationFormValues, 'photo'>,
    allowRepeatedDose: boolean,
  ): Promise<Medication> {
    if (version.current === undefined) {
      const isRetry = hasSentCreate.current;
      hasSentCreate.current = true;
      const newMedication = { id: medicationId, ...fields };
      const created = await createMedication({ elderId, newMedication }).unwrap();
      version.current = created.version;
      // A retry returns what the first request stored, which can differ from `fields`.
      if (!isRetry) {
        return created;
      }
    }
    const medicationEdit = { ...fields, version: version.current, allowRepeatedDose };
    const updated = await updateMedication({ elderId, medicationId, medicationEdit }).unwrap();
    version.current = updated.version;
    return updated;
  }

  async function savePhoto(photo: MedicationFormValues['photo']): Promise<{ error?: unknown }> {
    if (photo.localUri) {
      return uploadFile({
        method: 'PUT',
        path: `/elders/${elderId}/medications/${medicationId}/photo`,
        fileUri: photo.localUri,
        tags: ['Medications', 'Doses'],
      });
    }
    return original?.photoFileId && !photo.fileId ? deletePhoto({ elderId, medicationId }) : {};
  }

  return {
    medicationId,
    setBaseVersion(baseVersion) {
      version.current = baseVersion;
    },
    async saveMedication({ photo, ...fields }, allowRepeatedDose) {
      try {
        const medication = await saveFields(fields, allowRepeatedDose);
        const { error } = await savePhoto(photo);
        return error ? { status: 'photoFailed', error } : { status: 'saved', medication };
      } catch (error) {
        return { status: 'failed', error };
      }
    },
  };
}
