import type { DocumentService } from '../types';

export const documents: DocumentService = {
  pickCsvFile() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.tsv,.txt';
    return new Promise(resolve => {
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size } : null,
        );
      };
      input.click();
    });
  },
};
