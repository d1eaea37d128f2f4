import { useState } from 'react';

import type { ImportEncoding, ImportReport } from '../../../api/generated';
import { useUpload } from '../../../hooks/useUpload';
import { useConsoleServices, type PickedDocument } from '../../../services';

/** The server's limit. Checking it here spares staff a long upload that would be refused. */
const MAX_FILE_BYTES = 10 * 1024 * 1024;

interface ImportAttempt {
  file: PickedDocument;
  encoding: ImportEncoding;
  isTooLarge?: boolean;
  report?: ImportReport;
  error?: unknown;
}

interface HospitalImport {
  attempt: ImportAttempt | null;
  isUploading: boolean;
  chooseFile: () => Promise<void>;
  previewFile: (file: PickedDocument, encoding: ImportEncoding) => Promise<void>;
  /** Resolves to the report, or to undefined if the import failed. */
  applyImport: (previewed: ImportAttempt) => Promise<ImportReport | undefined>;
}

export function useHospitalImport(): HospitalImport {
  const { documents } = useConsoleServices();
  const { uploadFile, isUploading } = useUpload<ImportReport>();
  const [attempt, setAttempt] = useState<ImportAttempt | null>(null);

  async function previewFile(file: PickedDocument, encoding: ImportEncoding): Promise<void> {
    const isTooLarge = file.byteCount > MAX_FILE_BYTES;
    setAttempt({ file, encoding, isTooLarge });
    if (!isTooLarge) {
      const result = await uploadFile({
        path: '/staff-api/hospitals/import-preview',
        fileUri: file.uri,
        fields: { encoding },
        tags: [],
      });
      setAttempt({ file, encoding, ...('data' in result ? { report: result.data } : result) });
    }
  }

  async function chooseFile(): Promise<void> {
    const file = await documents.pickCsvFile();
    if (file) {
      await previewFile(file, 'utf-8');
    }
  }

  async function applyImport(previewed: ImportAttempt): Promise<ImportReport | undefined> {
    const { file, encoding } = previewed;
    const result = await uploadFile({
      path: '/staff-api/hospitals/import',
      fileUri: file.uri,
      fields: { encoding },
      tags: ['Hospitals'],
    });
    setAttempt({ ...previewed, error: result.error });
    return 'data' in result ? result.data : undefined;
  }

  return { attempt, isUploading, chooseFile, previewFile, applyImport };
}
