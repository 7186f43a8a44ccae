import type { ClipKind } from '@cuebird/domain/clips/clip';

import { BrowseScreen } from '@/components/browse/BrowseScreen';
import { LikedClipsScreen } from '@/components/browse/LikedClipsScreen';
import { ClipDetailScreen } from '@/components/clips/ClipDetailScreen';
import { FeedScreen } from '@/components/feed/FeedScreen';
import { RecommendationScreen } from '@/components/home/RecommendationScreen';
import { SeriesScreen } from '@/components/series/SeriesScreen';

import type { ScreenDefinitions } from '../routes';

export type DiscoveryParams = {
  Browse: { kind?: ClipKind; focusesSearch?: boolean } | undefined;
  LikedClips: undefined;
  ClipDetail: { clipId: string; speaker?: string };
  Recommendation: undefined;
  Series: { seriesId: string };
  /** clipId is the clip to show first. */
  Feed: { clipId?: string } | undefined;
};

export const discoveryScreens: ScreenDefinitions<DiscoveryParams> = {
  Browse: {
    component: BrowseScreen,
    path: 'browse',
    parse: { focusesSearch: (value) => value === 'true' },
  },
  LikedClips: { component: LikedClipsScreen, path: 'liked' },
  ClipDetail: { component: ClipDetailScreen, path: 'clips/:clipId' },
  Recommendation: { component: RecommendationScreen, path: 'recommendation' },
  Series: { component: SeriesScreen, path: 'series/:seriesId' },
  Feed: { component: FeedScreen, path: 'feed' },
};
