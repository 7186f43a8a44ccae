import type { ImageSource } from 'expo-image';

import { removeSignature } from '@/data/mediaUrls';

import { useAccount } from './useAccount';

/** Returns the image source of a relative coverUrl, cached across changes of its signature. */
export function useCoverSource(coverUrl: string | null | undefined): ImageSource | null {
  const { api } = useAccount();
  return coverUrl ? { uri: api.resolveUrl(coverUrl), cacheKey: removeSignature(coverUrl) } : null;
}
