import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { getClipMediaUri } from '@/services/works/clipCache';

/**
 * Caches a clip's video or backing track and gives the URI to play. It follows mediaUrl, because
 * a clip restored from the device can have an expired signature until it is fetched again.
 */
export function useClipMediaQuery(clipId: string, mediaUrl: string | null): UseQueryResult<string> {
  const account = useAccount();
  return useQuery({
    queryKey: ['clipMedia', clipId, mediaUrl],
    queryFn: mediaUrl ? () => getClipMediaUri(account, clipId, mediaUrl) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
}
