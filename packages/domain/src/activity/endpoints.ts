import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { studyLanguageSchema } from '../languages';
import { localDateSchema } from '../localDate';

export const STUDY_MODULES = ['words', 'alphabet', 'pronunciation', 'grammar', 'phonics'] as const;
export type StudyModule = (typeof STUDY_MODULES)[number];

/** Listening belongs to no study module and counts only toward the day's total. */
const activityKindSchema = z.enum([...STUDY_MODULES, 'listening']);
export type ActivityKind = z.infer<typeof activityKindSchema>;

export const MAX_ACTIVITY_BATCH_SIZE = 200;
const MAX_ACTIVITY_DURATION_MS = 3_600_000;

export const activityEventSchema = z.object({
  id: z.uuid(),
  studyLanguage: studyLanguageSchema,
  kind: activityKindSchema,
  localDate: localDateSchema,
  durationMs: z.int().min(1).max(MAX_ACTIVITY_DURATION_MS),
});
export type ActivityEvent = z.infer<typeof activityEventSchema>;

export const recordActivityEndpoint = defineEndpoint({
  method: 'POST',
  path: '/activity',
  summary: 'Record spans of active study time. An id that is already stored is ignored',
  access: 'learner',
  body: z.object({ events: z.array(activityEventSchema).min(1).max(MAX_ACTIVITY_BATCH_SIZE) }),
});
