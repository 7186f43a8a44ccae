import type { ScreenDefinitions } from '../routes';

export type MeParams = {
  Paywall: { clipId?: string } | undefined;
  Settings: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export const meScreens: ScreenDefinitions<MeParams> = {};
