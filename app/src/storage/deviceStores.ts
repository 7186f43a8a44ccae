import { profileSchema } from '@cuebird/domain/accounts/profile';
import { z } from 'zod';
import { create } from 'zustand';

import { persistStore } from './persistStore';
import { readStoredTexts } from './storedValues';

const SETTINGS_KEY = 'device/settings';
const PROFILE_KEY = 'device/profile';

const settingsSchema = z.object({
  language: z.enum(['system', 'en', 'zh']),
  appearance: z.enum(['system', 'light', 'dark']),
});
export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = create<Settings>(() => ({
  language: 'system',
  appearance: 'system',
}));

const profileStateSchema = z.object({ profile: profileSchema.nullable() });

/** The profile of the signed-in account, kept so that the app opens offline. */
export const useProfileStore = create<z.infer<typeof profileStateSchema>>(() => ({
  profile: null,
}));

/** Loads the stores that belong to no account. Resolves to a function that stops their writes. */
export async function persistDeviceStores(): Promise<() => void> {
  const texts = await readStoredTexts('device/');
  const stopFunctions = [
    persistStore(
      useSettingsStore,
      SETTINGS_KEY,
      { schema: settingsSchema },
      texts.get(SETTINGS_KEY),
    ),
    persistStore(
      useProfileStore,
      PROFILE_KEY,
      { schema: profileStateSchema },
      texts.get(PROFILE_KEY),
    ),
  ];
  return () => stopFunctions.forEach((stopWrites) => stopWrites());
}
