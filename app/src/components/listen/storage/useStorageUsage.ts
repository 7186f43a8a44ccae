import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { getClipCacheDirectory } from '@/services/works/clipCache';

interface StorageUsage {
  clipByteCount: number;
  freeByteCount: number;
}

/** Measures again when episodeByteCount changes and when the screen regains focus. */
export function useStorageUsage(episodeByteCount: number): UseQueryResult<StorageUsage> {
  const account = useAccount();
  const { fileStore } = account.services;
  return useQuery({
    queryKey: ['storageUsage', episodeByteCount],
    queryFn: async () => ({
      clipByteCount: await fileStore.getDirectoryByteCount(getClipCacheDirectory(account)),
      freeByteCount: await fileStore.getFreeByteCount(),
    }),
    enabled: useIsScreenActive(),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
