import { z } from 'zod';

import type { AccountStoreDefinition } from './accountStores';

const transferSchema = z.object({
  uploadId: z.string(),
  contentUrl: z.string(),
  /** FileStore paths, in the order in which they are sent. */
  files: z.array(z.object({ path: z.string(), sizeBytes: z.int() })),
  /** For display only: a transfer resumes from the offset that the server confirms. */
  sentBytes: z.number(),
  /** `waiting` retries by itself; `paused` waits for the creator. */
  status: z.enum(['sending', 'waiting', 'paused', 'fileMissing']),
});
export type Transfer = z.infer<typeof transferSchema>;

/** The uploads whose files this device has yet to send. */
export const uploadTransfersStore: AccountStoreDefinition<{ transfers: Transfer[] }> = {
  name: 'uploadTransfers',
  schema: z.object({ transfers: z.array(transferSchema) }),
  initialState: { transfers: [] },
};
