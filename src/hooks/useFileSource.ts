import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { createAuthorizationHeaders } from '../api/baseQuery';
import { useAppSelector } from '../store/hooks';

/** Returns the expo-image `source` of an uploaded file, or undefined without a `fileId`. */
export function useFileSource(fileId: string | null | undefined): ImageSource | undefined {
  const apiUrl = useAppSelector(state => state.config.apiUrl);
  const token = useAppSelector(state => state.session.token);
  return useMemo(
    () =>
      fileId
        ? { uri: `${apiUrl}/files/${fileId}`, headers: createAuthorizationHeaders(token) }
        : undefined,
    [apiUrl, fileId, token],
  );
}
