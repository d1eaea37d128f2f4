import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { createAuthorizationHeaders } from '../api/baseQuery';
import { api } from '../api/generated';
import type { CacheTag } from '../api/tags';
import { useServices } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sessionExpired } from '../store/sessionSlice';

const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  path: string;
  method?: 'POST' | 'PUT';
  fileUri: string;
  fields?: Record<string, string>;
  /** Invalidated once the server has answered. */
  tags: CacheTag[];
}

type UploadResult<Data> = { data: Data; error?: undefined } | { error: FetchBaseQueryError };

interface Upload<Data> {
  /** Resolves to `{ data }` or `{ error }`, like a generated mutation. */
  uploadFile: (options: UploadOptions) => Promise<UploadResult<Data>>;
  isUploading: boolean;
  /** From 0 to 1. */
  progress: number;
}

/** Uploads a JPEG. The generated client builds no multipart body and reports no progress. */
export function useUpload<Data = unknown>(): Upload<Data> {
  const { uploads } = useServices();
  const dispatch = useAppDispatch();
  const apiUrl = useAppSelector(state => state.config.apiUrl);
  const token = useAppSelector(state => state.session.token);
  const [progress, setProgress] = useState<number | null>(null);

  async function uploadFile(options: UploadOptions): Promise<UploadResult<Data>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
    setProgress(0);
    try {
      const { status, body } = await uploads.uploadFile({
        url: `${apiUrl}${options.path}`,
        method: options.method ?? 'POST',
        headers: createAuthorizationHeaders(token),
        fileUri: options.fileUri,
        fields: options.fields ?? {},
        signal: controller.signal,
        // A native progress event can arrive after the response.
        onProgress: fraction => setProgress(current => (current === null ? null : fraction)),
      });
      dispatch(status === 401 ? sessionExpired() : api.util.invalidateTags(options.tags));
      const data = body ? JSON.parse(body) : undefined;
      return status < 300 ? { data } : { error: { status, data } };
    } catch (cause) {
      const status = controller.signal.aborted ? 'TIMEOUT_ERROR' : 'FETCH_ERROR';
      return { error: { status, error: String(cause) } };
    } finally {
      clearTimeout(timer);
      setProgress(null);
    }
  }

  return { uploadFile, isUploading: progress !== null, progress: progress ?? 0 };
}
