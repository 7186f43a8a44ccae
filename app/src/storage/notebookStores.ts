import type { StudyLanguage } from '@cuebird/domain/languages';
import { notebookSchema, type Notebook } from '@cuebird/domain/notebook/notebookEntry';
import { z } from 'zod';

import type { AccountStoreDefinition } from './accountStores';

type NotebookStore = AccountStoreDefinition<{ notebook: Notebook | null }>;

function defineNotebookStore(studyLanguage: StudyLanguage): NotebookStore {
  return {
    name: `notebook-${studyLanguage}`,
    schema: z.object({ notebook: notebookSchema.nullable() }),
    initialState: { notebook: null },
  };
}

/** Each notebook as the server last described it. Unsent changes are in the outbox. */
export const NOTEBOOK_STORES: Record<StudyLanguage, NotebookStore> = {
  en: defineNotebookStore('en'),
  ja: defineNotebookStore('ja'),
  zh: defineNotebookStore('zh'),
};
