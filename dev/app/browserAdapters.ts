import type { AppServices } from '@/services/appServices';
import { showToast } from '@/services/toasts';

import { browserFileStore } from './browserFileStore';
import { browserReminderScheduler } from './browserReminderScheduler';

const TOKEN_KEY = 'dev/sessionToken';

/** Stand-ins for the native modules that the browser preview lacks. */
export const browserAdapters = {
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  fileStore: browserFileStore,
  reminderScheduler: browserReminderScheduler,
  openSystemSettings: async () =>
    showToast({ message: "In the preview, use the browser's site settings." }),
  async shareVideo(fileUri) {
    Object.assign(document.createElement('a'), {
      href: fileUri,
      download: 'cuebird-dub.mp4',
    }).click();
  },
} satisfies Partial<AppServices>;
