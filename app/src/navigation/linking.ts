import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootParams } from './routes';
import { STACK_SCREENS } from './stackScreens';

export function createLinking(): LinkingOptions<RootParams> {
  const stackPaths = Object.entries(STACK_SCREENS).map(([name, { path, parse }]) => [
    name,
    { path, parse },
  ]);
  return {
    prefixes: [createURL('/'), 'cuebird://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: { Home: '', Listen: 'listen', Words: 'words', Community: 'community', Me: 'me' },
        },
        ...Object.fromEntries(stackPaths),
      },
    },
  };
}
