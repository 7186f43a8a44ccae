import type { ScreenDefinitions } from '../routes';

export type CommunityParams = {
  PublicWork: { workId: string };
};

export const communityScreens: ScreenDefinitions<CommunityParams> = {};
