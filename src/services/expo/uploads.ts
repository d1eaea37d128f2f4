import { File, UploadType } from 'expo-file-system';

import type { UploadService } from '../types';

export const uploads: UploadService = {
  uploadFile: ({ url, method, headers, fileUri, fields, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: fields,
      headers,
      // An iOS background session waits for a network instead of reporting the failure.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
