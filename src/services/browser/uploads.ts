import type { UploadService } from '../types';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const uploads: UploadService = {
  async uploadFile({ url, method, headers, fileUri, fields, signal, onProgress }) {
    const formData = new FormData();
    Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
    formData.append('file', await readBlob(fileUri), 'image.jpg');

    // fetch reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = event => onProgress(event.loaded / event.total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`The upload to ${url} failed.`));
      request.onabort = () => reject(new Error(`The upload to ${url} was aborted.`));
      signal.addEventListener('abort', () => request.abort());
      request.send(formData);
    });
  },
};
