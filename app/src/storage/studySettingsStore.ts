import { z } from 'zod';

import type { AccountStoreDefinition } from './accountStores';

const studySettingsSchema = z.object({
  isCardAutoplayOn: z.boolean(),
  isReminderOn: z.boolean(),
  reminderMinuteOfDay: z.int(),
});

export const studySettingsStore: AccountStoreDefinition<z.infer<typeof studySettingsSchema>> = {
  name: 'studySettings',
  schema: studySettingsSchema,
  initialState: { isCardAutoplayOn: true, isReminderOn: false, reminderMinuteOfDay: 19 * 60 },
};
