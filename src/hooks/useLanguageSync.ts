import { useEffect, useEffectEvent } from 'react';

import { useUpdateCurrentUserMutation } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { useConnection } from './useConnection';
import { useCurrentUser } from './useCurrentUser';

/** Tells the server this device's language, which is then the language of notifications. */
export function useLanguageSync(): void {
  const language = useAppSelector(state => state.preferences.language);
  const user = useCurrentUser();
  const { isOnline } = useConnection();
  const [updateUser, { originalArgs }] = useUpdateCurrentUserMutation();

  // A change of `user.language` triggers nothing, or two devices would overwrite each other forever.
  const syncLanguage = useEffectEvent(() => {
    if (language !== user.language || (originalArgs && language !== originalArgs.body.language)) {
      void updateUser({ body: { language } });
    }
  });
  useEffect(() => {
    if (isOnline) {
      syncLanguage();
    }
  }, [isOnline, language]);
}
