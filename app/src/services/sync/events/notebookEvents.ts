import { normalizeWordText } from '@cuebird/domain/dictionary/wordText';
import { studyLanguageSchema } from '@cuebird/domain/languages';
import {
  getNotebookEndpoint,
  MAX_NOTEBOOK_BATCH_SIZE,
  recordNotebookEventsEndpoint,
} from '@cuebird/domain/notebook/endpoints';
import type { Notebook } from '@cuebird/domain/notebook/notebookEntry';
import { notebookEventSchema } from '@cuebird/domain/notebook/notebookEvent';
import { unionBy } from 'es-toolkit';
import { z } from 'zod';

import { NOTEBOOK_STORES } from '@/storage/notebookStores';

import type { EventType } from '../outboxEvent';

const payloadSchema = z.object({ studyLanguage: studyLanguageSchema, event: notebookEventSchema });

export type NotebookPayload = z.infer<typeof payloadSchema>;

function mergeChanges(notebook: Notebook | null, changes: Notebook): Notebook {
  const items = unionBy(changes.items, notebook?.items ?? [], ({ text }) =>
    normalizeWordText(text),
  );
  return {
    items: items.filter((entry) => !entry.isDeleted),
    media: unionBy(changes.media, notebook?.media ?? [], ({ kind, id }) => `${kind}/${id}`),
  };
}

export const notebookEvent: EventType<NotebookPayload> = {
  kind: 'notebook',
  label: { en: 'Notebook change', zh: '生词本改动' },
  schema: payloadSchema,
  getOrderKey: ({ studyLanguage }) => `notebook/${studyLanguage}/`,
  maxBatchSize: MAX_NOTEBOOK_BATCH_SIZE,
  async send({ api, getStore, queryClient }, outboxEvents) {
    const { studyLanguage } = outboxEvents[0].payload;
    const events = outboxEvents.map(({ payload }) => payload.event);
    const changes = await api.call(recordNotebookEventsEndpoint, {
      body: { studyLanguage, events },
    });
    getStore(NOTEBOOK_STORES[studyLanguage]).setState(({ notebook }) => ({
      notebook: mergeChanges(notebook, changes),
    }));
    // A download that began before these events would overwrite them, so it starts again.
    const download = { queryKey: [getNotebookEndpoint.path] };
    if (queryClient.isFetching(download) > 0) {
      await queryClient.cancelQueries(download);
      void queryClient.invalidateQueries(download);
    }
  },
};

export const NOTEBOOK_EVENT_TYPES: EventType[] = [notebookEvent];
