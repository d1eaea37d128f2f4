import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../types';

export function toPermissionState(response: PermissionResponse): PermissionState {
  if (response.status === 'granted') {
    return 'granted';
  }
  // On Android, `granted` stays true when the app's notifications are switched off in the settings.
  if (response.granted || !response.canAskAgain) {
    return 'blocked';
  }
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}
