import AsyncStorage from '@react-native-async-storage/async-storage';

import { createId } from '../../src/api/createId';
import type { PushTokenService } from '../../src/services';

const STORAGE_KEY = 'dev.pushToken';

/** Gives each installation one stable token, as APNs and FCM do. */
export const fakePushToken: PushTokenService = {
  async getPushToken() {
    const token = (await AsyncStorage.getItem(STORAGE_KEY)) ?? `fake-push-token-${createId()}`;
    await AsyncStorage.setItem(STORAGE_KEY, token);
    return token;
  },
};
