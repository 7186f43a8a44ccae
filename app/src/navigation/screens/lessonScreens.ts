import type { StudyModule } from '@cuebird/domain/activity/endpoints';

import type { ScreenDefinitions } from '../routes';

export type LessonParams = {
  LevelTest: { isOnboarding?: boolean } | undefined;
  LessonList: { module: Exclude<StudyModule, 'words'> };
};

export const lessonScreens: ScreenDefinitions<LessonParams> = {};
