import { learningLanguageSchema } from '@cuebird/domain/languages';
import { lessonSchema } from '@cuebird/domain/lessons/lesson';
import { practiceSchema } from '@cuebird/domain/lessons/practice';
import { z } from 'zod';

import type { AccountStoreDefinition } from './accountStores';

const openLessonSchema = z.object({
  lang: learningLanguageSchema,
  lesson: lessonSchema,
  practice: practiceSchema,
});
export type OpenLesson = z.infer<typeof openLessonSchema>;

/** The lessons whose practice is unfinished, the most recently used first. */
export const openLessonsStore: AccountStoreDefinition<{ openLessons: OpenLesson[] }> = {
  name: 'openLessons',
  schema: z.object({ openLessons: z.array(openLessonSchema) }),
  initialState: { openLessons: [] },
};
