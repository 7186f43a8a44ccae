import { EditProfileScreen } from '@/components/me/EditProfileScreen';
import { PaywallScreen } from '@/components/membership/PaywallScreen';

import type { ScreenDefinitions } from '../routes';

export type MeParams = {
  EditProfile: undefined;
  /** The locked clip or episode opens once the learner is a member. */
  Paywall: { clipId?: string; episodeId?: string } | undefined;
  Settings: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export const meScreens: ScreenDefinitions<MeParams> = {
  EditProfile: { component: EditProfileScreen, path: 'me/profile' },
  Paywall: {
    component: PaywallScreen,
    path: 'membership',
    options: { animation: 'slide_from_bottom' },
  },
};
