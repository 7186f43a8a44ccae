import { FRIEND_LINK_PATH } from '@cuebird/domain/community/learners';

import { CommunityItemScreen } from '@/components/community/CommunityItemScreen';
import type { CommunityItem } from '@/components/community/useOpenCommunityItem';
import { FriendsScreen } from '@/components/friends/FriendsScreen';

import type { ScreenDefinitions } from '../routes';

export type CommunityParams = {
  CommunityItem: CommunityItem;
  /** friendCode comes from a friend link. */
  Friends: { friendCode?: string } | undefined;
};

export const communityScreens: ScreenDefinitions<CommunityParams> = {
  CommunityItem: { component: CommunityItemScreen, path: 'community/:kind/:id' },
  Friends: { component: FriendsScreen, path: `${FRIEND_LINK_PATH}/:friendCode?` },
};
