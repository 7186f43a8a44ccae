import type { Clip } from '@cuebird/domain/clips/clip';
import { getClipEndpoint } from '@cuebird/domain/clips/endpoints';
import type { UseQueryResult } from '@tanstack/react-query';

import { useEndpointQuery } from './endpointHooks';

export function useClipQuery(clipId: string): UseQueryResult<Clip> {
  return useEndpointQuery(getClipEndpoint, { params: { id: clipId } }, { isPersisted: true });
}
