import type { ClipKind } from '@cuebird/domain/clips/clip';

import type { ScreenDefinitions } from '../routes';

export type DiscoveryParams = {
  Browse: { kind?: ClipKind } | undefined;
  ClipDetail: { clipId: string };
  Series: { seriesId: string };
  Feed: { clipId?: string } | undefined;
};

export const discoveryScreens: ScreenDefinitions<DiscoveryParams> = {};
