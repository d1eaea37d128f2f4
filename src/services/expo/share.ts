import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from '../types';

export const SHARED_FILES_DIRECTORY = 'SharedFiles';

export const share: ShareService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, mimeType, content, encoding = 'utf8' }) {
    // On Android the receiving app reads the file after shareAsync resolves, so it is kept until
    // sign-out.
    const directory = new Directory(Paths.cache, SHARED_FILES_DIRECTORY);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await Sharing.shareAsync(file.uri, { mimeType });
  },
};
