import type { ScreenDefinitions } from '../routes';

export type UploadParams = {
  CreationCenter: undefined;
  Moderation: undefined;
};

export const uploadScreens: ScreenDefinitions<UploadParams> = {};
