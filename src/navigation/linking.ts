import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { listStackRoutes, listTabRoutes } from './routes';
import type { AuthParams, PhoneRole, StackParams } from './types';

/** A tab's path is its name in lower case. A stack screen has a link only if it declares `path`. */
export function createRoleLinking(role: PhoneRole): LinkingOptions<StackParams> {
  const tabPaths = listTabRoutes(role).map(({ tab }) => [tab, tab.toLowerCase()]);
  const stackPaths = listStackRoutes(role).flatMap(({ name, path }) =>
    path ? [[name, path]] : [],
  );
  return {
    prefixes: [createURL('/')],
    config: {
      // A linked screen opens above the tabs, so that going back stays in the app.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: Object.fromEntries(tabPaths) },
        ...Object.fromEntries(stackPaths),
      },
    },
  };
}

export const authLinking: LinkingOptions<AuthParams> = {
  prefixes: [createURL('/')],
  config: { screens: { Welcome: '' } },
};
