import {
  deleteWorkEndpoint,
  getReportEndpoint,
  getWorkEndpoint,
  listWorksEndpoint,
  rescoreTakeEndpoint,
} from '@cuebird/domain/works/endpoints';
import type { Report } from '@cuebird/domain/works/report';
import { selectCurrentTakes, type Work, type WorkSummary } from '@cuebird/domain/works/work';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { union, unionBy } from 'es-toolkit';

import { useAccount } from '@/hooks/useAccount';
import { usePendingEvents } from '@/hooks/usePendingEvents';
import {
  takeRecordedEvent,
  workFinishedEvent,
  workStartedEvent,
} from '@/services/sync/events/workEvents';
import { selectWorkEvents } from '@/services/works/draftTakes';
import { deleteWorkFiles } from '@/services/works/workFiles';

import {
  useEndpointMutation,
  useEndpointPages,
  useEndpointQuery,
  type EndpointMutation,
} from './endpointHooks';
import { cacheTake, DRAFTS_REQUEST, getCachedWork } from './workCache';

const SCORING_POLL_INTERVAL_MS = 3_000;
const MIX_POLL_INTERVAL_MS = 700;

export type Draft = Pick<
  WorkSummary,
  'id' | 'clip' | 'speaker' | 'partnerId' | 'roleLineCount' | 'recordedLineCount'
>;

/** Returns the unfinished works, newest first, including those that only this device knows. */
export function useDrafts(): { drafts: Draft[]; isLoading: boolean } {
  const account = useAccount();
  const query = useEndpointQuery(listWorksEndpoint, DRAFTS_REQUEST, { isPersisted: true });
  const unsentTakes = usePendingEvents(takeRecordedEvent).map((event) => event.payload);
  const finishedIds = usePendingEvents(workFinishedEvent).map((event) => event.payload.workId);
  const unsentDrafts = usePendingEvents(workStartedEvent).map(
    ({ payload: { workId, ...draft } }): Draft => ({
      ...draft,
      id: workId,
      partnerId: null,
      recordedLineCount: 0,
    }),
  );

  function includeUnsentTakes(draft: Draft): Draft {
    const sentTakes = selectCurrentTakes(getCachedWork(account, draft.id)?.takes ?? []);
    const lineIndexes = union(
      [...sentTakes.keys()],
      unsentTakes.filter((take) => take.workId === draft.id).map((take) => take.lineIndex),
    );
    return { ...draft, recordedLineCount: Math.max(draft.recordedLineCount, lineIndexes.length) };
  }

  const drafts = unionBy(unsentDrafts.toReversed(), query.data?.items ?? [], (draft) => draft.id);
  return {
    drafts: drafts.filter((draft) => !finishedIds.includes(draft.id)).map(includeUnsentTakes),
    isLoading: !query.isFetched,
  };
}

export function useFinishedWorksQuery(): UseInfiniteQueryResult<WorkSummary[]> {
  return useEndpointPages(listWorksEndpoint, { query: { stage: 'finished' } }, { staleTime: 0 });
}

export function useWorkQuery(workId: string, isOnServer: boolean): UseQueryResult<Work> {
  return useEndpointQuery(
    getWorkEndpoint,
    { params: { id: workId } },
    {
      // A new work enters the cache when the server has accepted it.
      enabled: ({ state }) => isOnServer || state.data !== undefined,
      isPersisted: true,
      refetchInterval: ({ state }) =>
        state.data?.takes.some((take) => take.status === 'unscored')
          ? SCORING_POLL_INTERVAL_MS
          : false,
    },
  );
}

function getReportPollIntervalMs(work: WorkSummary | undefined): number | false {
  if (work?.status !== 'scoring') return false;
  return work.overall === null ? SCORING_POLL_INTERVAL_MS : MIX_POLL_INTERVAL_MS;
}

export function useReportQuery(workId: string, isFinishSent: boolean): UseQueryResult<Report> {
  return useEndpointQuery(
    getReportEndpoint,
    { params: { id: workId } },
    {
      enabled: isFinishSent,
      staleTime: 0,
      refetchInterval: ({ state }) => getReportPollIntervalMs(state.data?.work),
    },
  );
}

export function useRescoreTakeMutation(): EndpointMutation<typeof rescoreTakeEndpoint> {
  const account = useAccount();
  return useEndpointMutation(rescoreTakeEndpoint, {
    onSuccess: (take) => cacheTake(account, take),
  });
}

export function useDeleteWorkMutation(clipId: string): EndpointMutation<typeof deleteWorkEndpoint> {
  const account = useAccount();
  return useEndpointMutation(deleteWorkEndpoint, {
    async onSuccess(_response, { params: { id } }) {
      account.outbox.removeEvents(selectWorkEvents(account.outbox.store.getState(), id));
      await deleteWorkFiles(account, { id, clipId });
      // Best scores, rankings and progress all depend on the learner's works.
      void account.queryClient.invalidateQueries();
    },
  });
}
