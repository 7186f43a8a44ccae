import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import type { Billing } from './billing';
import { nativeFileStore, type FileStore } from './fileStore';
import { nativeReminderScheduler, type ReminderScheduler } from './reminderScheduler';
import { secureTokenStore, type TokenStore } from './tokenStore';

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  fetch(url: string, options: RequestInit): Promise<Pick<Response, 'status' | 'text'>>;
  tokenStore: TokenStore;
  fileStore: FileStore;
  reminderScheduler: ReminderScheduler;
  /** Null when purchases are not open. */
  billing: Billing | null;
  openSystemSettings(): Promise<void>;
  shareVideo(fileUri: string): Promise<void>;
  /** False where the expo-video patch is absent, as in Expo Go on iOS. */
  canRecordDuringVideoPlayback: boolean;
}

export function createNativeServices(apiUrl: string): AppServices {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    fetch: (url, options) => fetch(url, options),
    tokenStore: secureTokenStore,
    fileStore: nativeFileStore,
    reminderScheduler: nativeReminderScheduler,
    billing: null,
    openSystemSettings: openSettings,
    shareVideo: (fileUri) => shareAsync(fileUri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' }),
    canRecordDuringVideoPlayback: true,
  };
}
