import { getWorkEndpoint, listWorksEndpoint } from '@cuebird/domain/works/endpoints';
import type { Take, Work } from '@cuebird/domain/works/work';

import type { Account } from '@/services/account';

import { getQueryKey, invalidateEndpoints } from './endpointHooks';

async function updateCachedWork(
  { queryClient }: Account,
  workId: string,
  update: (work: Work | undefined) => Work | undefined,
): Promise<void> {
  const queryKey = getQueryKey(getWorkEndpoint, { params: { id: workId } });
  // A response that was requested before this change must not replace it.
  await queryClient.cancelQueries({ queryKey });
  if (!queryClient.setQueryData<Work>(queryKey, update))
    await queryClient.invalidateQueries({ queryKey });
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
