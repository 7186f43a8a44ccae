import type { ScreenDefinitions } from '../routes';

export type ListenParams = {
  Player: { episodeId: string };
};

export const listenScreens: ScreenDefinitions<ListenParams> = {};
