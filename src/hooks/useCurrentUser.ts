import { useState } from 'react';

import type { User } from '../api/generated';
import { useAppSelector } from '../store/hooks';

/** Returns the signed-in user. Only screens behind sign-in may call it. */
export function useCurrentUser(): User {
  const user = useAppSelector(state => state.session.user);
  // The store notifies a screen of sign-out before its navigator unmounts it.
  const [initialUser] = useState(user);
  const currentUser = user ?? initialUser;
  if (!currentUser) {
    throw new Error('useCurrentUser requires a signed-in user.');
  }
  return currentUser;
}
