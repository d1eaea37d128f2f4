import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ScreenTarget } from '../api/generated';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useAppDispatch } from '../store/hooks';
import { elderSelected } from '../store/preferencesSlice';
import { getDestination } from './screenTargets';

/** Returns the function that opens a notification's, a push's or an assistant button's screen. */
export function useOpenTarget(): (target: ScreenTarget) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { role } = useCurrentUser();

  return useCallback(
    target => {
      if (role === 'staff') {
        return;
      }
      if (target.elderId && role !== 'carer') {
        dispatch(elderSelected(target.elderId));
      }
      const { name, params } = getDestination(target, role);
      // Pushing keeps an open screen of the same name, and its state, apart from the new one.
      navigation.dispatch(
        name === 'Tabs'
          ? CommonActions.navigate(name, params, { pop: true })
          : StackActions.push(name, params),
      );
    },
    [dispatch, navigation, role],
  );
}
