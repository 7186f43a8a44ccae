import { z } from 'zod';

import { defineEndpoint } from '../api/endpoint';
import { studyLanguageSchema } from '../languages';
import { notebookSchema } from './notebookEntry';
import { notebookEventSchema } from './notebookEvent';

export const MAX_NOTEBOOK_BATCH_SIZE = 50;

export const getNotebookEndpoint = defineEndpoint({
  method: 'GET',
  path: '/notebook',
  summary: "Get the whole notebook, newest first. studyLanguage defaults to the learner's",
  access: 'learner',
  query: z.object({ studyLanguage: studyLanguageSchema.optional() }),
  response: notebookSchema,
});

export const recordNotebookEventsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/notebook/events',
  summary: 'Merge changes from a device, and return the entries that they concern',
  access: 'learner',
  body: z.object({
    studyLanguage: studyLanguageSchema,
    events: z.array(notebookEventSchema).min(1).max(MAX_NOTEBOOK_BATCH_SIZE),
  }),
  response: notebookSchema,
});
