import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { CommunityParams } from './screens/communityScreens';
import type { DiscoveryParams } from './screens/discoveryScreens';
import type { LessonParams } from './screens/lessonScreens';
import type { ListenParams } from './screens/listenScreens';
import type { MeParams } from './screens/meScreens';
import type { StudioParams } from './screens/studioScreens';
import type { StudyPlanParams } from './screens/studyPlanScreens';
import type { UploadParams } from './screens/uploadScreens';
import type { WordBookParams } from './screens/wordBookScreens';
import type { WordPlanParams } from './screens/wordPlanScreens';

export type TabParams = {
  Home: undefined;
  Listen: undefined;
  Words: undefined;
  Community: undefined;
  Me: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & CommunityParams &
  DiscoveryParams &
  LessonParams &
  ListenParams &
  MeParams &
  StudioParams &
  StudyPlanParams &
  UploadParams &
  WordBookParams &
  WordPlanParams;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export interface ScreenDefinition<Name extends keyof RootParams> {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep link, after `cuebird://`. Params that it does not name go in the query string. */
  path: string;
  /** Converts the params of a link that are not strings. */
  parse?: Record<string, (value: string) => unknown>;
  options?: NativeStackNavigationOptions;
}

export type ScreenDefinitions<Params> = {
  [Name in keyof Params & keyof RootParams]: ScreenDefinition<Name>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {
      Tabs: RootParams['Tabs'];
    }
  }
}
