import type { RootParams, ScreenDefinitions } from './routes';
import { communityScreens } from './screens/communityScreens';
import { discoveryScreens } from './screens/discoveryScreens';
import { lessonScreens } from './screens/lessonScreens';
import { listenScreens } from './screens/listenScreens';
import { meScreens } from './screens/meScreens';
import { studioScreens } from './screens/studioScreens';
import { studyPlanScreens } from './screens/studyPlanScreens';
import { uploadScreens } from './screens/uploadScreens';
import { wordBookScreens } from './screens/wordBookScreens';
import { wordPlanScreens } from './screens/wordPlanScreens';

/** Every screen of the root stack, above the tabs. */
export const STACK_SCREENS: ScreenDefinitions<Omit<RootParams, 'Tabs'>> = {
  ...communityScreens,
  ...discoveryScreens,
  ...lessonScreens,
  ...listenScreens,
  ...meScreens,
  ...studioScreens,
  ...studyPlanScreens,
  ...uploadScreens,
  ...wordBookScreens,
  ...wordPlanScreens,
};
