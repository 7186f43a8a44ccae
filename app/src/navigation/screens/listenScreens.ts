import { channelThemeSchema, type ChannelTheme } from '@cuebird/domain/listen/episode';

import { ChannelScreen } from '@/components/listen/ChannelScreen';
import { PlayerScreen } from '@/components/listen/player/PlayerScreen';
import { StorageScreen } from '@/components/listen/storage/StorageScreen';

import type { ScreenDefinitions } from '../routes';

export type ListenParams = {
  Channel: { theme: ChannelTheme };
  /** With isAlreadyLoaded, opening the screen leaves a paused episode paused. */
  Player: { episodeId: string; isAlreadyLoaded?: boolean };
  Storage: undefined;
};

export const listenScreens: ScreenDefinitions<ListenParams> = {
  Channel: {
    component: ChannelScreen,
    path: 'listen/channels/:theme',
    parse: { theme: (value) => channelThemeSchema.catch('dailyLife').parse(value) },
  },
  Player: {
    component: PlayerScreen,
    path: 'listen/episodes/:episodeId',
    parse: { isAlreadyLoaded: () => false },
    // The swipe-back gesture of iOS would take drags from the scrubber.
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  Storage: { component: StorageScreen, path: 'storage' },
};
