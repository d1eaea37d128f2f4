import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';

import type { DeviceService } from '../types';
import { SHARED_FILES_DIRECTORY } from './share';

/** The first three are where expo-camera, expo-image-picker and expo-image-manipulator write their results. */
const CACHE_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', SHARED_FILES_DIRECTORY];

export const device: DeviceService = {
  openSettings: () => Linking.openSettings(),
  async clearCachedFiles() {
    CACHE_DIRECTORIES.map(name => new Directory(Paths.cache, name))
      .filter(directory => directory.exists)
      .forEach(directory => directory.delete());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
