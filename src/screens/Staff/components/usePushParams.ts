import { CommonActions, useNavigation } from '@react-navigation/native';

import { createId } from '../../../api/createId';

/** Like `setParams`, but the browser's back button restores the previous params. */
export function usePushParams<Params extends object>(): (params: Partial<Params>) => void {
  const navigation = useNavigation();

  // The focused route keeps its key, so the page stays mounted with its scroll position and focus.
  return params =>
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: state.index + 1,
        routes: state.routes.flatMap((route, index) =>
          index === state.index
            ? [
                { ...route, key: createId() },
                { ...route, path: undefined, params: { ...route.params, ...params } },
              ]
            : route,
        ),
      }),
    );
}
