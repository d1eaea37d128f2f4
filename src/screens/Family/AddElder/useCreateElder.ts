import { useRef, useState } from 'react';

import { createId } from '../../../api/createId';
import { getApiError } from '../../../api/errors';
import {
  useCreateElderMutation,
  useUpdateElderMutation,
  type NewElder,
} from '../../../api/generated';

interface ElderCreation {
  elderId: string;
  createElder: (fields: Omit<NewElder, 'id'>) => Promise<{ error?: unknown }>;
  isLoading: boolean;
  error: unknown;
}

export function useCreateElder(): ElderCreation {
  const [elderId] = useState(createId);
  const [postElder, creation] = useCreateElderMutation();
  const [putElder, update] = useUpdateElderMutation();
  const hasLostResponse = useRef(false);

  async function createElder(fields: Omit<NewElder, 'id'>): Promise<{ error?: unknown }> {
    const { data: elder, error } = await postElder({ newElder: { id: elderId, ...fields } });
    if (elder && hasLostResponse.current) {
      // The server may have returned the first attempt's profile, without anything typed since.
      return putElder({ elderId, elderEdit: { ...fields, version: elder.version } });
    }
    hasLostResponse.current ||= error !== undefined && !getApiError(error);
    return { error };
  }

  return {
    elderId,
    createElder,
    isLoading: creation.isLoading || update.isLoading,
    error: creation.error ?? update.error,
  };
}
