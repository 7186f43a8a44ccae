import { LegalScreen } from '@/components/legal/LegalScreen';
import { LicencesScreen } from '@/components/legal/LicencesScreen';
import { EditProfileScreen } from '@/components/me/EditProfileScreen';
import { SettingsScreen } from '@/components/me/SettingsScreen';
import { PaywallScreen } from '@/components/membership/PaywallScreen';

import type { ScreenDefinitions } from '../routes';

export type MeParams = {
  EditProfile: undefined;
  /** The locked clip or episode opens once the learner is a member. */
  Paywall: { clipId?: string; episodeId?: string } | undefined;
  Settings: undefined;
  Licences: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export const meScreens: ScreenDefinitions<MeParams> = {
  EditProfile: { component: EditProfileScreen, path: 'me/profile' },
  Settings: { component: SettingsScreen, path: 'settings' },
  Licences: { component: LicencesScreen, path: 'licences' },
  Legal: { component: LegalScreen, path: 'legal/:document' },
  Paywall: {
    component: PaywallScreen,
    path: 'membership',
    options: { animation: 'slide_from_bottom' },
  },
};
