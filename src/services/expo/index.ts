import { File } from 'expo-file-system';

import type { PhoneServices } from '../types';
import { camera, PhotoCamera, QrScanner } from './camera';
import { createCipher } from './cipher';
import { clipboard } from './clipboard';
import { device } from './device';
import { haptics } from './haptics';
import { createImageService } from './images';
import { linking } from './linking';
import { location } from './location';
import { createNetworkService } from './network';
import { createNotificationService, pushToken } from './notifications';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { TimePicker } from './TimePicker';
import { uploads } from './uploads';

export function createExpoServices(apiUrl: string): PhoneServices {
  return {
    secureStorage,
    network: createNetworkService(apiUrl),
    haptics,
    clipboard,
    share,
    linking,
    images: createImageService(async uri => new File(uri).size),
    uploads,
    cipher: createCipher(secureStorage),
    device,
    location,
    camera,
    notifications: createNotificationService(),
    pushToken,
    PhotoCamera,
    QrScanner,
    TimePicker,
  };
}
