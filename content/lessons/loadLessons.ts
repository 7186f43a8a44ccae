import type { LearningLanguage } from '@cuebird/domain/languages';
import { LESSON_MODULES, type Lesson } from '@cuebird/domain/lessons/lesson';
import { memoize } from 'es-toolkit';

import { readScriptedLessons } from './scriptedLessons';
import { buildSoundLessons } from './soundLessons';

/** Returns every lesson of lang, in teaching order within each module. */
export const loadLessons = memoize((lang: LearningLanguage): Lesson[] =>
  LESSON_MODULES.flatMap((module) =>
    module === 'pronunciation' ? buildSoundLessons(lang) : readScriptedLessons(lang, module),
  ),
);
