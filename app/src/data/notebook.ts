import { getStudyLanguage, type StudyLanguage } from '@cuebird/domain/languages';
import { getNotebookEndpoint } from '@cuebird/domain/notebook/endpoints';
import type { NotebookEntry, SourceMedia } from '@cuebird/domain/notebook/notebookEntry';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount, useAccountStore } from '@/hooks/useAccount';
import { usePendingEvents } from '@/hooks/usePendingEvents';
import {
  createNotebookActions,
  listCurrentEntries,
  type NotebookActions,
} from '@/services/notebook';
import { notebookEvent } from '@/services/sync/events/notebookEvents';
import { NOTEBOOK_STORES } from '@/storage/notebookStores';

import { getQueryKey } from './endpointHooks';
import { useProfile } from './profile';

export interface NotebookContent {
  studyLanguage: StudyLanguage;
  entries: NotebookEntry[];
  media: SourceMedia[];
  /** True while the server has not yet looked up every added word. */
  hasUnsentChanges: boolean;
}

interface NotebookQuery {
  /** Undefined until the device knows anything about the notebook. */
  data: NotebookContent | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Returns the notebook of the learning language from the device, and refreshes it. */
export function useNotebookQuery(): NotebookQuery {
  const { api, getStore } = useAccount();
  const studyLanguage = getStudyLanguage(useProfile().learnLang);
  const storeDefinition = NOTEBOOK_STORES[studyLanguage];
  const notebook = useAccountStore(storeDefinition, (state) => state.notebook);
  const pendingEvents = usePendingEvents(notebookEvent);
  const request = { query: { studyLanguage } };
  // A notebook can outgrow the persisted query cache, so the response goes to a store.
  const { error, refetch } = useQuery({
    queryKey: getQueryKey(getNotebookEndpoint, request),
    async queryFn({ signal }) {
      const response = await api.call(getNotebookEndpoint, request);
      if (!signal.aborted) getStore(storeDefinition).setState({ notebook: response });
      return null;
    },
  });

  const data = useMemo(() => {
    const entries = listCurrentEntries(studyLanguage, notebook, pendingEvents);
    if (!notebook && entries.length === 0) return undefined;
    const media = notebook?.media ?? [];
    return { studyLanguage, entries, media, hasUnsentChanges: pendingEvents.length > 0 };
  }, [notebook, pendingEvents, studyLanguage]);
  return { data, error, refetch };
}

export function useNotebookActions(): NotebookActions {
  return createNotebookActions(useAccount(), getStudyLanguage(useProfile().learnLang));
}
