import * as Linking from 'expo-linking';

import type { LinkingService } from '../types';

export const linking: LinkingService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async dialPhone(phone) {
    await Linking.openURL(`tel:${phone}`);
  },
};
