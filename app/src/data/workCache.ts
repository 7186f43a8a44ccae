import type { Page } from '@cuebird/domain/api/pages';
import { getWorkEndpoint, listWorksEndpoint } from '@cuebird/domain/works/endpoints';
import {
  isUnfinished,
  selectCurrentTakes,
  workSummarySchema,
  type Take,
  type Work,
  type WorkSummary,
} from '@cuebird/domain/works/work';
import type { QueryKey } from '@tanstack/react-query';
import { orderBy, unionBy } from 'es-toolkit';

import type { Account } from '@/services/account';

import { getQueryKey, invalidateEndpoints } from './endpointHooks';

const MAX_DRAFT_COUNT = 100;

export const DRAFTS_REQUEST = { query: { stage: 'unfinished', limit: MAX_DRAFT_COUNT } } as const;

function getWorkQueryKey(workId: string): QueryKey {
  return getQueryKey(getWorkEndpoint, { params: { id: workId } });
}

export function getCachedWork({ queryClient }: Account, workId: string): Work | undefined {
  return queryClient.getQueryData<Work>(getWorkQueryKey(workId));
}

/** Keeps the list of drafts right when the connection is lost before it is fetched again. */
function updateCachedDrafts({ queryClient }: Account, work: Work): void {
  const draft = {
    ...workSummarySchema.parse(work),
    recordedLineCount: selectCurrentTakes(work.takes).size,
  };
  queryClient.setQueryData<Page<WorkSummary>>(
    getQueryKey(listWorksEndpoint, DRAFTS_REQUEST),
    (page) => {
      const drafts = unionBy([draft], page?.items ?? [], ({ id }) => id).filter(isUnfinished);
      return page && { ...page, items: orderBy(drafts, ['createdAt'], ['desc']) };
    },
  );
}

async function updateCachedWork(
  account: Account,
  workId: string,
  update: (work: Work | undefined) => Work | undefined,
): Promise<void> {
  const { queryClient } = account;
  const queryKey = getWorkQueryKey(workId);
  // A response that was requested before this change must not replace it.
  await queryClient.cancelQueries({ queryKey });
  const work = queryClient.setQueryData<Work>(queryKey, update);
  if (work) updateCachedDrafts(account, work);
  else await queryClient.invalidateQueries({ queryKey });
  void invalidateEndpoints(queryClient, [listWorksEndpoint]);
}

export function cacheWork(account: Account, work: Work): Promise<void> {
  return updateCachedWork(account, work.id, () => work);
}

export function cacheTake(account: Account, take: Take): Promise<void> {
  return updateCachedWork(account, take.workId, (work) => {
    if (!work) return undefined;
    const takesById = new Map([...work.takes, take].map((workTake) => [workTake.id, workTake]));
    return { ...work, takes: [...takesById.values()] };
  });
}
