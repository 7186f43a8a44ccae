import { learningLanguageSchema, type LearningLanguage } from '@cuebird/domain/languages';
import { lessonModuleSchema, type LessonModule } from '@cuebird/domain/lessons/lesson';

import { LessonListScreen } from '@/components/lessons/LessonListScreen';
import { LessonScreen } from '@/components/lessons/LessonScreen';
import { PracticeScreen } from '@/components/lessons/practice/PracticeScreen';
import { LevelTestResultScreen } from '@/components/level-test/LevelTestResultScreen';
import { LevelTestScreen } from '@/components/level-test/LevelTestScreen';

import type { ScreenDefinitions } from '../routes';

/** lang defaults to the learning language. */
export type LessonParams = {
  LevelTest: { isOnboarding?: boolean } | undefined;
  LevelTestResult: { testId: string };
  LessonList: { module: LessonModule; lang?: LearningLanguage };
  Lesson: { lessonId: string; lang?: LearningLanguage };
  LessonPractice: { lessonId: string; lang?: LearningLanguage };
};

function parseLanguage(value: string): LearningLanguage | undefined {
  return learningLanguageSchema.safeParse(value).data;
}

export const lessonScreens: ScreenDefinitions<LessonParams> = {
  LevelTest: {
    component: LevelTestScreen,
    path: 'level-test',
    parse: { isOnboarding: (value) => value === 'true' },
  },
  LevelTestResult: { component: LevelTestResultScreen, path: 'level-test/:testId' },
  LessonList: {
    component: LessonListScreen,
    path: 'lessons/:module',
    parse: {
      lang: parseLanguage,
      module: (value) => lessonModuleSchema.catch('pronunciation').parse(value),
    },
  },
  Lesson: { component: LessonScreen, path: 'lesson/:lessonId', parse: { lang: parseLanguage } },
  LessonPractice: {
    component: PracticeScreen,
    path: 'lesson/:lessonId/practice',
    parse: { lang: parseLanguage },
  },
};
