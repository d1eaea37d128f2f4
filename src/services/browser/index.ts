import { decodeBase64 } from '../base64';
import { clipboard } from '../expo/clipboard';
import { createImageService } from '../expo/images';
import type { ConsoleServices, KeyValueStorage, NetworkService, SharedFile } from '../types';
import { documents } from './documents';
import { keyboard } from './keyboard';
import { readBlob, uploads } from './uploads';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const network: NetworkService = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    window.addEventListener('online', listener);
    window.addEventListener('offline', listener);
    return () => {
      window.removeEventListener('online', listener);
      window.removeEventListener('offline', listener);
    };
  },
  // The browser keeps `navigator.onLine` current by itself.
  refresh: () => undefined,
};

async function downloadFile({ fileName, mimeType, content, encoding }: SharedFile): Promise<void> {
  const blobPart =
    typeof content === 'string' && encoding === 'base64' ? decodeBase64(content) : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browserServices: ConsoleServices = {
  secureStorage: storage,
  network,
  haptics: {
    notifySuccess: () => undefined,
    notifyError: () => undefined,
    notifySelection: () => undefined,
  },
  clipboard,
  share: { shareText: clipboard.copyText, shareFile: downloadFile },
  linking: { openUrl, dialPhone: phone => openUrl(`tel:${phone}`) },
  images: createImageService(async uri => (await readBlob(uri)).size),
  uploads,
  keyboard,
  documents,
};
